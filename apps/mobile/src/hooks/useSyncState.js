import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns `pending`, `synced` or `failed`, or undefined if `responseId` is not in the queue. */
export function useSyncState(responseId) {
  return useStore(
    useServices().stores.responseQueue,
    state => state.items.find(item => item.id === responseId)?.syncState
  );
}
