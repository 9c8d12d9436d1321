import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns false while reachability is not known yet. */
export function useIsOffline() {
  return useStore(useServices().stores.runtime, state => state.isOffline);
}
