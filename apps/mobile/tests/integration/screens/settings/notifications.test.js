import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../support/renderApp';
import { openSettingsRow } from '../../../support/settingsSteps';

const openNotificationSettings = deviceState => openSettingsRow(/^Notifications/, deviceState);

test('delivers a test notification', async () => {
  const { device } = await openNotificationSettings();

  await pressButton('Send a test notification');
  await screen.findByText(/in a few seconds/);
  device.controls.advanceClock(10_000);

  expect(device.controls.getState().presentedNotifications).toMatchObject([
    { data: { type: 'test' } },
  ]);
});

test('requests an undetermined permission', async () => {
  await openNotificationSettings({ notificationPermission: 'undetermined' });

  await pressButton('Allow notifications');

  expect(await screen.findByText('Notifications are on')).toBeOnTheScreen();
});

test.each([
  ['app', { notificationPermission: 'denied' }, 'Open phone settings'],
  ['exactAlarms', { platform: 'android', exactAlarmsAllowed: false }, 'Open phone settings'],
  ['battery', { platform: 'android' }, 'Open battery settings'],
])('opens the %s system settings for %j', async (expectedPage, deviceState, buttonName) => {
  const { device } = await openNotificationSettings(deviceState);

  await pressButton(buttonName);

  expect(device.controls.getState().openedSettings).toEqual([expectedPage]);
});

test('omits the battery advice on iOS', async () => {
  await openNotificationSettings({ platform: 'ios' });

  await screen.findByText('Notifications are on');

  expect(screen.queryByText('Battery restrictions')).toBeNull();
});
