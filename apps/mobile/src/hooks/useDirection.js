import { getTextDirection } from '@nosenote/domain';
import { useLanguage } from './useLanguage';

/** Returns the direction of the app's language. The native layout direction is always `ltr`. */
export function useDirection() {
  return getTextDirection(useLanguage());
}
