import { MS_PER_MINUTE, MS_PER_SECOND } from '@nosenote/domain';
import { MutationObserver } from '@tanstack/react-query';
import {
  addQueueItem,
  listPendingItems,
  listQueueItems,
  removeQueueItems,
} from '../store/responseQueue';
import { StorageError } from '../store/storageError';
import { ignoreOperationalError, isOperationalError } from './errors';
import { createResponseUploader } from './responseUploader';
import { createSerialTask } from './serialTask';

const FIRST_RETRY_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

/** Returns the capped exponential delay before retry number `retryIndex`, counted from 0. */
export function getRetryDelayMs(retryIndex, error) {
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** retryIndex;
  const retryAfterMs = (error.retryAfterSeconds ?? 0) * MS_PER_SECOND;
  return Math.min(Math.max(backoffMs, retryAfterMs), MAX_RETRY_DELAY_MS);
}

export function createResponseSync({ device, stores, api, queryClient, onItemsSettled }) {
  const uploader = createResponseUploader({ device, stores, api });

  function countSettledItems() {
    return listQueueItems(stores).filter(item => item.syncState !== 'pending').length;
  }

  const flushTask = createSerialTask(async () => {
    const initialSettledCount = countSettledItems();
    try {
      await uploader.sendPendingItems();
    } finally {
      if (countSettledItems() > initialSettledCount) onItemsSettled();
    }
  });

  // The queue's only retry loop. react-query pauses it while the app is offline or in the background.
  const flushMutation = new MutationObserver(queryClient, {
    mutationFn: flushTask.joinOrStartRun,
    networkMode: 'offlineFirst',
    gcTime: Infinity,
    retry: (_retryIndex, error) => isOperationalError(error) && error.code !== 'session_changed',
    retryDelay: getRetryDelayMs,
  });

  /**
   * Attempts the pending items now, also during a backoff delay, and resolves after that attempt.
   * What is still pending is left to the mutation.
   */
  async function flushResponseQueue() {
    if (listPendingItems(stores).length === 0) return;
    const attempt = flushTask.requestRun();
    if (!flushMutation.getCurrentResult().isPending) {
      flushMutation.mutate().catch(ignoreOperationalError);
    }
    await attempt.catch(ignoreOperationalError);
  }

  /** Makes one attempt to send `item` from memory, and resolves to whether the item has settled. */
  async function sendUnsavedItem(item) {
    const isStillPending = ({ id, syncState }) => id === item.id && syncState === 'pending';
    await addQueueItem(stores, item, { isWriteOptional: true });
    await flushResponseQueue();
    if (!stores.responseQueue.getState().items.some(isStillPending)) return true;
    await removeQueueItems(stores, isStillPending);
    return false;
  }

  /** Resolves once `item` is on disk or, if the disk is full, once the API has received it. */
  async function saveResponse(item) {
    try {
      await addQueueItem(stores, item);
    } catch (error) {
      const isSent = error instanceof StorageError && (await sendUnsavedItem(item));
      if (!isSent) throw error;
    }
  }

  return { saveResponse, flushResponseQueue, waitUntilIdle: flushTask.waitUntilIdle };
}
