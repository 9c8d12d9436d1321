import { MS_PER_SECOND } from '@nosenote/domain';
import {
  buildPromptNotification,
  buildReminderNotification,
  getReplyNotificationId,
  TEST_NOTIFICATION_ID,
} from './notificationContent';
import { listNotifiablePrompts, listReminders, REMINDER_IDS } from './notificationPlan';
import { createSerialTask } from './serialTask';
import { getParticipant, listRemainingPrompts } from './studyState';

// A trigger that has passed when the system receives it is rejected by iOS and dropped by Android.
const MIN_LEAD_TIME_MS = 2 * MS_PER_SECOND;

/** Creates the serial task that makes the system's notifications match the stored state. */
export function createNotificationScheduler({ device, stores, clock, i18n }) {
  const { notifications } = device;

  function listExpectedNotifications() {
    const promptNotifications = listNotifiablePrompts({ stores, clock })
      .filter(prompt => !prompt.openedAt)
      .map(prompt => ({
        ...buildPromptNotification(i18n, prompt.id),
        triggerAtMs: clock.convertToDeviceMs(Date.parse(prompt.scheduledAt)),
      }));
    const reminderNotifications = listReminders({ stores, clock }).map(reminder => ({
      ...buildReminderNotification(i18n, reminder.id),
      triggerAtMs: clock.convertToDeviceMs(reminder.dueAtMs),
    }));
    return [...promptNotifications, ...reminderNotifications];
  }

  function listRelevantPresentedIds() {
    if (!getParticipant({ stores })) return [];
    const unreadThreads = stores.contact.getState().threads?.filter(thread => thread.unread) ?? [];
    return [
      TEST_NOTIFICATION_ID,
      ...listRemainingPrompts({ stores, clock }).map(prompt => prompt.id),
      ...unreadThreads.map(thread => getReplyNotificationId(thread.id)),
      ...(device.appState.getIsActive() ? [] : REMINDER_IDS),
    ];
  }

  async function cancelObsoleteNotifications() {
    const scheduledIds = await notifications.listScheduledIds();
    const expectedIds = listExpectedNotifications().map(notification => notification.id);
    if (getParticipant({ stores })) expectedIds.push(TEST_NOTIFICATION_ID);
    const obsoleteIds = scheduledIds.filter(id => !expectedIds.includes(id));
    await Promise.all(obsoleteIds.map(id => notifications.cancel(id)));
  }

  // Android still lists an alarm that it has deleted, so every notification is scheduled again.
  async function scheduleFutureNotifications() {
    const earliestTriggerMs = device.clock.getNowMs() + MIN_LEAD_TIME_MS;
    const futureNotifications = listExpectedNotifications().filter(
      notification => notification.triggerAtMs >= earliestTriggerMs
    );
    // A rejected notification must not affect the others. The next run schedules it again.
    await Promise.allSettled(
      futureNotifications.map(notification => notifications.schedule(notification))
    );
  }

  async function dismissStaleNotifications() {
    const presentedIds = await notifications.listPresentedIds();
    const relevantIds = listRelevantPresentedIds();
    const staleIds = presentedIds.filter(id => !relevantIds.includes(id));
    await Promise.all(staleIds.map(id => notifications.dismiss(id)));
  }

  return createSerialTask(async () => {
    await scheduleFutureNotifications();
    await cancelObsoleteNotifications();
    await dismissStaleNotifications();
  });
}
