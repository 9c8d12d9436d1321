import { getParticipant } from '../services/studyState';
import { useDerivedState } from './useDerivedState';

/** Returns the stored participant, or null. An unsent withdrawal makes its status `withdrawn`. */
export function useParticipant() {
  return useDerivedState(getParticipant);
}
