const NOTHING_REPORT = {
  smelledSomething: false,
  description: null,
  categories: [],
  pleasantness: null,
  intensity: null,
  familiarity: null,
};

export function createDraft(openedPrompt) {
  return {
    promptId: openedPrompt.id,
    startedAt: openedPrompt.openedAt,
    stepIndex: 0,
    smelledSomething: null,
    description: '',
    categories: [],
    pleasantness: null,
    intensity: null,
    familiarity: null,
    placeType: null,
    indoor: null,
    photoFileName: null,
    photoMissingReason: null,
  };
}

/** A draft keeps its ratings after a change to "nothing", but the response must not have them. */
function buildSmellReport(draft) {
  if (!draft.smelledSomething) return NOTHING_REPORT;
  const { categories, pleasantness, intensity, familiarity } = draft;
  // PostgreSQL cannot store NUL, so a pasted one would make the API reject the whole response.
  const description = draft.description.replaceAll('\0', '').trim();
  return { smelledSomething: true, description, categories, pleasantness, intensity, familiarity };
}

export function buildQueueItem({ id, participantId, prompt, draft, language, submittedAt }) {
  const { placeType, indoor, startedAt, photoFileName, photoMissingReason } = draft;
  return {
    id,
    participantId,
    promptId: prompt.id,
    localDate: prompt.localDate,
    slot: prompt.slot,
    submittedAt,
    syncState: 'pending',
    errorCode: null,
    answers: { ...buildSmellReport(draft), placeType, indoor, language, startedAt },
    photoFileName,
    photoKey: null,
    photoMissingReason,
  };
}
