import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from './exactAlarms';
import { subscribeToTaps } from './notificationTaps';

const PROMPT_CHANNEL_ID = 'prompts';
const MESSAGE_CHANNEL_ID = 'messages';

// Android shows no banner unless `shouldPlaySound` is true.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function configureChannels({ promptChannelName, messageChannelName }) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PROMPT_CHANNEL_ID, {
    name: promptChannelName,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(MESSAGE_CHANNEL_ID, {
    name: messageChannelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getIsPromptChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(PROMPT_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission() {
  // Android 13+ reports the status 'denied' before the first request, so `canAskAgain` decides.
  const { granted, canAskAgain, status } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // On Android `granted` is the runtime permission alone, and `status` includes the app's switch.
  if (status === 'denied') return 'denied';
  return (await getIsPromptChannelBlocked()) ? 'denied' : 'granted';
}

async function requestPermission() {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

function buildTrigger(channelId, triggerAtMs) {
  if (triggerAtMs === null) return { channelId };
  return { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAtMs };
}

async function scheduleNotification({ id, channel, title, body, data, triggerAtMs }) {
  const interruptionLevel = channel === PROMPT_CHANNEL_ID ? 'timeSensitive' : 'active';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true, interruptionLevel },
    trigger: buildTrigger(channel, triggerAtMs),
  });
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(request => request.identifier);
}

async function listPresentedIds() {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  // Android also lists its own group summary, and dismissing that can dismiss the whole group.
  return notifications
    .filter(({ request }) => request.content.data?.type)
    .map(({ request }) => request.identifier);
}

export function createNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    configureChannels,
    getPermission,
    requestPermission,
    canScheduleExactAlarms,
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    listScheduledIds,
    listPresentedIds,
    dismissNotification: Notifications.dismissNotificationAsync,
    subscribeToTaps,
  };
}
