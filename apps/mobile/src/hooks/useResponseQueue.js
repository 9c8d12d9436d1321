import { listPendingItems, listQueueItems } from '../store/responseQueue';
import { useDerivedState } from './useDerivedState';

function selectResponseQueue({ stores }) {
  const failedItems = listQueueItems(stores)
    .filter(item => item.syncState === 'failed')
    .map(({ id, submittedAt, errorCode }) => ({ id, submittedAt, errorCode }));
  return { pendingCount: listPendingItems(stores).length, failedItems };
}

export function useResponseQueue() {
  return useDerivedState(selectResponseQueue);
}
