import { getOpenPrompt, listTodayPrompts } from '../services/studyState';
import { useDerivedState } from './useDerivedState';

function selectPrompts(services) {
  return { todayPrompts: listTodayPrompts(services), openPrompt: getOpenPrompt(services) };
}

/** The component renders again when a prompt changes state, not each second. */
export function usePrompts() {
  return useDerivedState(selectPrompts);
}
