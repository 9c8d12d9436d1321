import { RATING_SCALES } from '@nosenote/domain';

/** Every step in page order. A draft's `stepIndex` is an index into this list. */
export const QUESTIONNAIRE_STEPS = ['smell', 'description', 'ratings', 'place', 'photo', 'review'];

const SMELL_DETAIL_STEPS = ['description', 'ratings'];

const COMPLETION_PREDICATES = {
  smell: draft => draft.smelledSomething !== null,
  description: draft => draft.description.trim() !== '',
  ratings: draft => RATING_SCALES.every(scale => draft[scale] !== null),
  place: draft => draft.placeType !== null && draft.indoor !== null,
  photo: draft => draft.photoFileName !== null || draft.photoMissingReason !== null,
  review: () => false,
};

export function listApplicableSteps({ smelledSomething }) {
  if (smelledSomething !== false) return QUESTIONNAIRE_STEPS;
  return QUESTIONNAIRE_STEPS.filter(step => !SMELL_DETAIL_STEPS.includes(step));
}

export function isStepComplete(step, draft) {
  return COMPLETION_PREDICATES[step](draft);
}

/** Returns the first applicable step that lacks an answer, or `review` if none does. */
export function findFirstIncompleteStep(draft) {
  return listApplicableSteps(draft).find(step => !isStepComplete(step, draft));
}
