import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns `selectValue(draft)`. The draft is null unless a questionnaire is in progress. */
export function useDraft(selectValue = draft => draft) {
  return useStore(useServices().stores.questionnaire, state => selectValue(state.draft));
}
