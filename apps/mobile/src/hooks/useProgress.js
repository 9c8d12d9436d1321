import { getProgress } from '../services/studyState';
import { useDerivedState } from './useDerivedState';

/** Returns `{ completedCount, isStudyEnded }`, counting the responses that are not sent yet. */
export function useProgress() {
  return useDerivedState(getProgress);
}
