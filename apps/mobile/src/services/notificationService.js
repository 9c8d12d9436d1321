import { MS_PER_SECOND } from '@nosenote/domain';
import {
  buildReplyNotification,
  buildTestNotification,
  getReplyNotificationId,
} from './notificationContent';
import { createNotificationScheduler } from './notificationScheduler';

const TEST_NOTIFICATION_DELAY_MS = 5 * MS_PER_SECOND;

export function createNotificationService({ device, stores, clock, i18n }) {
  const scheduler = createNotificationScheduler({ device, stores, clock, i18n });

  /** Creates Android's channels, or renames them in the current language. */
  function configureChannels() {
    return device.notifications.configureChannels({
      promptChannelName: i18n.t('notifications.channels.prompts'),
      messageChannelName: i18n.t('notifications.channels.messages'),
    });
  }

  async function refreshPermissions() {
    const [notifications, exactAlarms] = await Promise.all([
      device.notifications.getPermission(),
      device.notifications.canScheduleExactAlarms(),
    ]);
    stores.runtime.setState({ permissions: { notifications, exactAlarms } });
  }

  /** Shows the system's permission dialog and resolves to the resulting permission. */
  async function requestPermission() {
    await device.notifications.requestPermission();
    await refreshPermissions();
    await scheduler.run();
    return stores.runtime.getState().permissions.notifications;
  }

  function sendTestNotification() {
    const triggerAtMs = device.clock.getNowMs() + TEST_NOTIFICATION_DELAY_MS;
    return device.notifications.schedule({ ...buildTestNotification(i18n), triggerAtMs });
  }

  function announceReply(threadId) {
    const notification = buildReplyNotification(i18n, threadId);
    return device.notifications.schedule({ ...notification, triggerAtMs: null });
  }

  return {
    configureChannels,
    refreshPermissions,
    requestPermission,
    sendTestNotification,
    announceReply,
    dismissReply: threadId => device.notifications.dismiss(getReplyNotificationId(threadId)),
    scheduleNotifications: scheduler.run,
    waitUntilIdle: scheduler.waitUntilIdle,
  };
}
