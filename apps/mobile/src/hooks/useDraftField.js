import { useServices } from '../context/ServicesContext';
import { useDraft } from './useDraft';

/** Returns `[value, setValue]` for one field of the draft. Other fields cause no render. */
export function useDraftField(fieldName) {
  const { questionnaire } = useServices();
  const value = useDraft(draft => draft?.[fieldName]);
  return [value, newValue => questionnaire.updateDraft({ [fieldName]: newValue })];
}
