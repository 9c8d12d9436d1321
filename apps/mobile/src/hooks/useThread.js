import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from '../services/queryKeys';
import { useThreads } from './useThreads';

/** Queries a thread's messages, and marks the thread as read once its last reply is displayed. */
export function useThread(threadId) {
  const { api, queryClient } = useServices();
  const isFocused = useIsFocused();
  const thread = useThreads().data?.find(({ id }) => id === threadId);
  const queryKey = queryKeys.getMessagesKey(threadId);
  const messagesQuery = useQuery({ queryKey, queryFn: () => api.getMessages(threadId) });

  // After a failure the thread stays unread until it is opened again.
  const { mutate: markThreadRead } = useMutation({
    mutationFn: () => api.markThreadRead(threadId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.threads }),
  });
  const unreadReplyId = thread?.unread ? thread.lastTeamMessageId : null;
  const isUnreadReplyVisible =
    isFocused && messagesQuery.data?.some(({ id }) => id === unreadReplyId);
  useEffect(() => {
    if (isUnreadReplyVisible) markThreadRead();
  }, [isUnreadReplyVisible, unreadReplyId, markThreadRead]);

  async function postMessage(requestBody) {
    const message = await api.sendMessage(threadId, requestBody);
    const cachedMessages = queryClient.getQueryData(queryKey);
    if (cachedMessages && !cachedMessages.some(({ id }) => id === message.id)) {
      queryClient.setQueryData(queryKey, [...cachedMessages, message]);
    }
    queryClient.invalidateQueries({ queryKey });
    return message;
  }

  return { thread, messagesQuery, postMessage };
}
