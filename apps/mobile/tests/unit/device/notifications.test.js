import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from '../../../src/device/notifications';

jest.mock('expo-notifications', () => require('../../support/expoNotificationsMock'));
jest.mock('react-native-permissions', () => ({ canScheduleExactAlarms: async () => false }));

const PROMPT_NOTIFICATION = {
  id: 'prompt-1',
  channel: 'prompts',
  title: 'Title',
  body: 'Body',
  data: { type: 'prompt', promptId: 'prompt-1' },
  triggerAtMs: 1_800_000_000_000,
};
const CHANNEL_NAMES = { promptChannelName: 'Prompts', messageChannelName: 'Messages' };

let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  notifications = createNotifications();
});

function getScheduledRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

test('schedules a prompt as a time-sensitive notification with a date trigger', async () => {
  await notifications.scheduleNotification(PROMPT_NOTIFICATION);

  expect(getScheduledRequest()).toEqual({
    identifier: 'prompt-1',
    content: {
      title: 'Title',
      body: 'Body',
      data: { type: 'prompt', promptId: 'prompt-1' },
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'prompts' },
  });
});

test('uses a channel-only trigger when triggerAtMs is null', async () => {
  await notifications.scheduleNotification({
    ...PROMPT_NOTIFICATION,
    channel: 'messages',
    triggerAtMs: null,
  });

  expect(getScheduledRequest().trigger).toEqual({ channelId: 'messages' });
});

test('does not make a message time-sensitive', async () => {
  await notifications.scheduleNotification({ ...PROMPT_NOTIFICATION, channel: 'messages' });

  expect(getScheduledRequest().content.interruptionLevel).toBe('active');
});

test('shows a notification that arrives in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test.each([
  ['cancelNotification', 'cancelScheduledNotificationAsync'],
  ['dismissNotification', 'dismissNotificationAsync'],
])('%s passes the id to %s', async (methodName, libraryFunctionName) => {
  await notifications[methodName]('prompt-1');

  expect(Notifications[libraryFunctionName]).toHaveBeenCalledWith('prompt-1');
});

test('lists the scheduled identifiers', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'prompt-1' }]);

  expect(await notifications.listScheduledIds()).toEqual(['prompt-1']);
});

test('lists only the presented notifications that the app created', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'prompt-1', content: { data: { type: 'prompt' } } } },
    { request: { identifier: 'group-summary', content: { data: {} } } },
  ]);

  expect(await notifications.listPresentedIds()).toEqual(['prompt-1']);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('requests permission for audible alerts', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await notifications.requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

if (Platform.OS === 'android') {
  test('creates the prompt channel with high importance', async () => {
    await notifications.configureChannels(CHANNEL_NAMES);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('prompts', {
      name: 'Prompts',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  });

  test('reports a blocked prompt channel as denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await notifications.getPermission()).toBe('denied');
  });

  test('reads the exact-alarm permission from react-native-permissions', async () => {
    expect(await notifications.canScheduleExactAlarms()).toBe(false);
  });
} else {
  test('creates no channel', async () => {
    await notifications.configureChannels(CHANNEL_NAMES);

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('reports the exact-alarm permission as null', async () => {
    expect(await notifications.canScheduleExactAlarms()).toBeNull();
  });
}
