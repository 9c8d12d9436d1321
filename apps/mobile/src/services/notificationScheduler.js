import { MS_PER_SECOND } from '@nosenote/domain';
import {
  buildPromptNotification,
  buildReminderNotification,
  getReplyNotificationId,
  SESSION_END_NOTIFICATION_ID,
  TEST_NOTIFICATION_ID,
} from './notificationContent';
import { listNotifiablePrompts, listReminders, REMINDER_IDS } from './notificationPlan';
import { ignoreNotificationError } from './notificationSystem';
import { createSerialTask } from './serialTask';
import { getParticipant, listRemainingPrompts } from './studyState';

// A trigger that has passed when the system receives it is rejected by iOS and dropped by Android.
const MIN_LEAD_TIME_MS = 2 * MS_PER_SECOND;

/** Creates the serial task that makes the system's notifications match the stored state. */
export function createNotificationScheduler({ device, system, stores, clock, i18n }) {
  const getAcceptedIds = () => stores.plan.getState().acceptedNotificationIds;

  function isDue({ triggerAtMs }) {
    return triggerAtMs < device.clock.getNowMs() + MIN_LEAD_TIME_MS;
  }

  function listPromptNotifications() {
    return listNotifiablePrompts({ stores, clock })
      .filter(prompt => !prompt.openedAt)
      .map(prompt => ({
        ...buildPromptNotification(i18n, prompt.id),
        triggerAtMs: clock.convertToDeviceMs(Date.parse(prompt.scheduledAt)),
      }));
  }

  function listExpectedNotifications() {
    const reminderNotifications = listReminders({ stores, clock }).map(reminder => ({
      ...buildReminderNotification(i18n, reminder.id),
      triggerAtMs: clock.convertToDeviceMs(reminder.dueAtMs),
    }));
    return [...listPromptNotifications(), ...reminderNotifications];
  }

  function listRelevantPresentedIds() {
    const isActive = device.appState.getIsActive();
    if (!getParticipant({ stores })) return isActive ? [] : [SESSION_END_NOTIFICATION_ID];
    const unreadThreads = stores.contact.getState().threads?.filter(thread => thread.unread) ?? [];
    return [
      TEST_NOTIFICATION_ID,
      ...listRemainingPrompts({ stores, clock }).map(prompt => prompt.id),
      ...unreadThreads.map(thread => getReplyNotificationId(thread.id)),
      ...(isActive ? [] : REMINDER_IDS),
    ];
  }

  /** Passes `notifications` to the system and records the ids of those that it accepts. */
  async function submitNotifications(notifications) {
    const results = await Promise.allSettled(notifications.map(system.scheduleNotification));
    const newIds = notifications
      .filter((_notification, index) => results[index].status === 'fulfilled')
      .map(notification => notification.id)
      .filter(id => !getAcceptedIds().includes(id));
    if (newIds.length === 0) return;
    await stores.plan.updateState({ acceptedNotificationIds: [...getAcceptedIds(), ...newIds] });
  }

  // Android still lists an alarm that it has deleted, so every notification is scheduled again.
  function scheduleFutureNotifications() {
    const notifications = listExpectedNotifications();
    return submitNotifications(notifications.filter(notification => !isDue(notification)));
  }

  /**
   * Presents a due prompt whose alarm is late, was deleted or was never set. An accepted id that is
   * neither scheduled nor presented is that of a notification which the participant has dismissed.
   */
  async function presentUndeliveredPrompts() {
    const dueNotifications = listPromptNotifications().filter(isDue);
    if (dueNotifications.length === 0) return;
    const scheduledIds = await system.listScheduledIds();
    const presentedIds = await system.listPresentedIds();
    const undeliveredNotifications = dueNotifications
      .filter(({ id }) => !presentedIds.includes(id))
      .filter(({ id }) => scheduledIds.includes(id) || !getAcceptedIds().includes(id));
    for (const notification of undeliveredNotifications) {
      await system.cancelNotification(notification.id);
      await submitNotifications([{ ...notification, triggerAtMs: null }]);
    }
  }

  async function cancelObsoleteNotifications() {
    const scheduledIds = await system.listScheduledIds();
    const expectedIds = listExpectedNotifications().map(notification => notification.id);
    if (getParticipant({ stores })) expectedIds.push(TEST_NOTIFICATION_ID);
    const obsoleteIds = scheduledIds.filter(id => !expectedIds.includes(id));
    await Promise.all(obsoleteIds.map(system.cancelNotification));
  }

  async function dismissStaleNotifications() {
    const presentedIds = await system.listPresentedIds();
    const relevantIds = listRelevantPresentedIds();
    const staleIds = presentedIds.filter(id => !relevantIds.includes(id));
    await Promise.all(staleIds.map(system.dismissNotification));
  }

  return createSerialTask(async () => {
    await scheduleFutureNotifications();
    await presentUndeliveredPrompts().catch(ignoreNotificationError);
    await cancelObsoleteNotifications().catch(ignoreNotificationError);
    await dismissStaleNotifications().catch(ignoreNotificationError);
  });
}
