import { ignoreNotificationError } from './notificationSystem';
import { queryKeys } from './queryKeys';
import { createSerialTask } from './serialTask';

export function createContactService({ stores, api, queryClient, notifications }) {
  function invalidateMessages(threadId) {
    queryClient.invalidateQueries({ queryKey: queryKeys.getMessagesKey(threadId) });
  }

  /** A push message, a launch and the background task all find a reply here, so it notifies once. */
  async function announceNewReply({ id, lastTeamMessageId }) {
    const { announcedMessageIds } = stores.contact.getState();
    if (announcedMessageIds.includes(lastTeamMessageId)) return;
    if (stores.runtime.getState().permissions.notifications === 'granted') {
      await notifications.announceReply(id);
    }
    await stores.contact.updateState({
      announcedMessageIds: [...announcedMessageIds, lastTeamMessageId],
    });
    invalidateMessages(id);
  }

  function updateReplyNotification(thread) {
    return thread.unread ? announceNewReply(thread) : notifications.dismissReply(thread.id);
  }

  const fetchTask = createSerialTask(async () => {
    const threads = await api.getThreads();
    queryClient.setQueryData(queryKeys.threads, threads);
    await stores.contact.updateState({ threads });
    // Read from the store, which is empty if the participant signed out during the write.
    for (const thread of stores.contact.getState().threads ?? []) {
      await updateReplyNotification(thread).catch(ignoreNotificationError);
    }
    return threads;
  });

  return { fetchThreads: fetchTask.requestRun, invalidateMessages };
}
