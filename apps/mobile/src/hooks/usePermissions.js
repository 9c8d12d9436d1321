import { useDerivedState } from './useDerivedState';

/** Returns `{ notifications: 'granted'|'denied'|'undetermined', exactAlarms: boolean|null }`. */
export function usePermissions() {
  return useDerivedState(({ stores }) => stores.runtime.getState().permissions);
}
