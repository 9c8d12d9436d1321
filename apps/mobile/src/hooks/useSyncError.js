import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns the error of the last plan sync, or null if it succeeded. */
export function useSyncError() {
  return useStore(useServices().stores.runtime, state => state.syncError);
}
