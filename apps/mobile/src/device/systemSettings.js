import { openSettings, sendIntent } from 'expo-linking';
import { openExactAlarmSettings } from './exactAlarms';

export const systemSettings = {
  openAppSettings: () => openSettings(),
  openExactAlarmSettings,
  // Android only. The direct request for an exemption needs a permission that Google Play restricts.
  openBatterySettings: () => sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
};
