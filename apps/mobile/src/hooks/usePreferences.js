import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns `{ language, hasChosenLanguage, pendingSignIn }`. */
export function usePreferences() {
  return useStore(useServices().stores.preferences);
}
