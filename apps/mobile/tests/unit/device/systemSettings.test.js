import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';
import { systemSettings } from '../../../src/device/systemSettings';

jest.mock('expo-linking');
jest.mock('react-native-permissions', () => ({ openSettings: jest.fn() }));

test("opens the app's page in the system settings", async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledWith();
});

if (Platform.OS === 'android') {
  test('opens the exact-alarm page', async () => {
    await systemSettings.openExactAlarmSettings();

    expect(Permissions.openSettings).toHaveBeenCalledWith('alarms');
  });

  test('opens the battery optimization list', async () => {
    await systemSettings.openBatterySettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'
    );
  });
}
