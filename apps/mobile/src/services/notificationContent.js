import { OPEN_WINDOW_MINUTES } from '@nosenote/domain';

export const TEST_NOTIFICATION_ID = 'test';
export const SESSION_END_NOTIFICATION_ID = 'session-end';

export function getReplyNotificationId(threadId) {
  return `reply-${threadId}`;
}

export function buildPromptNotification(i18n, promptId) {
  return {
    id: promptId,
    channel: 'prompts',
    title: i18n.t('notifications.prompt.title'),
    body: i18n.t('notifications.prompt.body', { count: OPEN_WINDOW_MINUTES }),
    data: { type: 'prompt', promptId },
  };
}

export function buildReminderNotification(i18n, id) {
  return {
    id,
    channel: 'messages',
    title: i18n.t('notifications.reminder.title'),
    body: i18n.t('notifications.reminder.body'),
    data: { type: 'reminder' },
  };
}

/** The reply's text is left out, because a notification can be read on the lock screen. */
export function buildReplyNotification(i18n, threadId) {
  return {
    id: getReplyNotificationId(threadId),
    channel: 'messages',
    title: i18n.t('notifications.reply.title'),
    body: i18n.t('notifications.reply.body'),
    data: { type: 'contact_reply', threadId },
  };
}

export function buildSessionEndNotification(i18n, signOutReason) {
  return {
    id: SESSION_END_NOTIFICATION_ID,
    channel: 'messages',
    title: i18n.t(`setup.signOutReason.${signOutReason}.title`),
    body: i18n.t(`setup.signOutReason.${signOutReason}.body`),
    data: { type: 'session_end' },
  };
}

/** It uses the prompts' channel, so that it is delivered exactly as a prompt would be. */
export function buildTestNotification(i18n) {
  return {
    id: TEST_NOTIFICATION_ID,
    channel: 'prompts',
    title: i18n.t('notifications.test.title'),
    body: i18n.t('notifications.test.body'),
    data: { type: 'test' },
  };
}
