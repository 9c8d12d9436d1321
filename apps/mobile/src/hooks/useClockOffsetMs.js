import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns the device clock minus the server clock. */
export function useClockOffsetMs() {
  return useStore(useServices().stores.plan, state => state.clockOffsetMs);
}
