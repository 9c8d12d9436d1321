import { getCurrentLocalDate } from '../services/localTime';
import { getParticipant, getProgress } from '../services/studyState';
import { useDerivedState } from './useDerivedState';

function selectIsFirstPromptTomorrow({ stores, clock }) {
  const participant = getParticipant({ stores });
  const [firstPrompt] = stores.plan.getState().prompts;
  if (!participant || !firstPrompt || getProgress({ stores, clock }).completedCount > 0) {
    return false;
  }
  const { timeZone } = stores.runtime.getState();
  return firstPrompt.localDate > getCurrentLocalDate(participant, clock.getNowMs(), timeZone);
}

/** Returns whether the participant enrolled too late in the day to get a prompt. */
export function useIsFirstPromptTomorrow() {
  return useDerivedState(selectIsFirstPromptTomorrow);
}
