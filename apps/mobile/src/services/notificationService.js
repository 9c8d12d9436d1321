import { MS_PER_SECOND } from '@nosenote/domain';
import {
  buildReplyNotification,
  buildSessionEndNotification,
  buildTestNotification,
  getReplyNotificationId,
} from './notificationContent';
import { createNotificationScheduler } from './notificationScheduler';
import { createNotificationSystem, ignoreNotificationError } from './notificationSystem';

const TEST_NOTIFICATION_DELAY_MS = 5 * MS_PER_SECOND;

export function createNotificationService({ device, stores, clock, i18n }) {
  const system = createNotificationSystem(device.notifications);
  const scheduler = createNotificationScheduler({ device, system, stores, clock, i18n });

  /** Creates Android's channels, or renames them in the current language. */
  function configureChannels() {
    return system.configureChannels({
      promptChannelName: i18n.t('notifications.channels.prompts'),
      messageChannelName: i18n.t('notifications.channels.messages'),
    });
  }

  async function refreshPermissions() {
    const [notifications, exactAlarms] = await Promise.all([
      system.getPermission(),
      system.canScheduleExactAlarms(),
    ]);
    stores.runtime.setState({ permissions: { notifications, exactAlarms } });
  }

  /** Shows the system's permission dialog and resolves to the resulting permission. */
  async function requestPermission() {
    await system.requestPermission();
    await refreshPermissions();
    await scheduler.requestRun();
    return stores.runtime.getState().permissions.notifications;
  }

  function sendTestNotification() {
    const triggerAtMs = device.clock.getNowMs() + TEST_NOTIFICATION_DELAY_MS;
    return system.scheduleNotification({ ...buildTestNotification(i18n), triggerAtMs });
  }

  function announceReply(threadId) {
    const notification = buildReplyNotification(i18n, threadId);
    return system.scheduleNotification({ ...notification, triggerAtMs: null });
  }

  function announceSessionEnd(signOutReason) {
    const notification = buildSessionEndNotification(i18n, signOutReason);
    return system
      .scheduleNotification({ ...notification, triggerAtMs: null })
      .catch(ignoreNotificationError);
  }

  return {
    configureChannels: () => configureChannels().catch(ignoreNotificationError),
    refreshPermissions: () => refreshPermissions().catch(ignoreNotificationError),
    requestPermission,
    sendTestNotification,
    announceReply,
    announceSessionEnd,
    dismissReply: threadId => system.dismissNotification(getReplyNotificationId(threadId)),
    scheduleNotifications: scheduler.requestRun,
    waitUntilIdle: scheduler.waitUntilIdle,
  };
}
