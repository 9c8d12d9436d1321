import { openSettings } from 'react-native-permissions';

export { canScheduleExactAlarms } from 'react-native-permissions';

export function openExactAlarmSettings() {
  return openSettings('alarms');
}
