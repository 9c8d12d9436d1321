import { isPhotoQueued } from '../store/responseQueue';
import { buildQueueItem, createDraft } from './draft';
import { ignoreOperationalError, PromptExpiredError } from './errors';
import { canAnswerPrompts, listPrompts } from './studyState';

export function createQuestionnaireService({ device, stores, api, clock, notifications, sync }) {
  let activeSubmission = null;

  const getDraft = () => stores.questionnaire.getState().draft;
  const findPrompt = promptId => listPrompts({ stores, clock }).find(({ id }) => id === promptId);

  /** Keeps timestamps in order even if the device clock has been set back. */
  function getTimestampNotBefore(instant) {
    return new Date(Math.max(clock.getNowMs(), Date.parse(instant))).toISOString();
  }

  function deletePhotoIfUnused(fileName) {
    if (!fileName || fileName === getDraft()?.photoFileName) return;
    if (!isPhotoQueued(stores, fileName)) device.photoFiles.deleteFile(fileName);
  }

  function deleteOrphanPhotos() {
    device.photoFiles.listFileNames().forEach(deletePhotoIfUnused);
  }

  function updateQuestionnaire(changes) {
    const previousFileName = getDraft()?.photoFileName;
    stores.questionnaire.updateState(changes);
    // During a submission the photo belongs to a queue item that is not published yet.
    if (!activeSubmission) deletePhotoIfUnused(previousFileName);
  }

  function startDraft(prompt) {
    const openedAt = prompt.openedAt ?? getTimestampNotBefore(prompt.scheduledAt);
    const openedPrompt = { ...prompt, openedAt };
    updateQuestionnaire({ openedPrompt, draft: createDraft(openedPrompt) });
    api.openPrompt(prompt.id, { openedAt }).catch(ignoreOperationalError);
    notifications.scheduleNotifications();
  }

  /** Starts or resumes a draft. Returns `open`, `expired`, `answered` or `unavailable`. */
  function openPrompt(promptId, { isNotificationTap = false } = {}) {
    if (stores.plan.getState().answeredPromptIds.includes(promptId)) return 'answered';
    const prompt = findPrompt(promptId);
    if (prompt?.state === 'answered' || prompt?.state === 'expired') return prompt.state;
    if (!prompt || !canAnswerPrompts({ stores })) return 'unavailable';
    // A delivered notification shows that the prompt is due, regardless of the clock.
    if (prompt.state === 'scheduled' && !isNotificationTap) return 'unavailable';
    if (getDraft()?.promptId !== promptId) startDraft(prompt);
    return 'open';
  }

  function updateDraft(changes) {
    const draft = getDraft();
    if (draft) updateQuestionnaire({ draft: { ...draft, ...changes } });
  }

  async function attachPhoto(sourceUri) {
    const photoFileName = await device.photoFiles.savePhoto(sourceUri);
    updateDraft({ photoFileName, photoMissingReason: null });
    // The draft may have expired while the photo was being saved.
    deletePhotoIfUnused(photoFileName);
  }

  function skipPhoto(photoMissingReason) {
    updateDraft({ photoFileName: null, photoMissingReason });
  }

  /** `openedPrompt` is kept, so reopening the prompt does not restart its ten minutes. */
  function discardDraft() {
    updateQuestionnaire({ draft: null });
  }

  /** Discards a draft whose prompt has expired or has been answered. */
  function discardStaleDraft() {
    const draft = getDraft();
    if (draft && !activeSubmission && findPrompt(draft.promptId).state !== 'open') discardDraft();
  }

  async function enqueueDraft() {
    discardStaleDraft();
    const { draft, openedPrompt } = stores.questionnaire.getState();
    if (!draft) throw new PromptExpiredError();
    const item = buildQueueItem({
      id: device.createUuid(),
      participantId: stores.session.getState().participantId,
      prompt: openedPrompt,
      draft,
      language: stores.preferences.getState().language,
      submittedAt: getTimestampNotBefore(draft.startedAt),
    });
    await sync.saveResponse(item);
    discardDraft();
    sync.flushResponseQueue();
    return item.id;
  }

  /**
   * Resolves to the response's id once it is saved. Rejects with a StorageError, which leaves the
   * draft intact, or with a PromptExpiredError. Concurrent calls share one submission.
   */
  function submitDraft() {
    activeSubmission ??= enqueueDraft().finally(() => {
      activeSubmission = null;
      notifications.scheduleNotifications();
    });
    return activeSubmission;
  }

  return {
    openPrompt,
    updateDraft,
    attachPhoto,
    skipPhoto,
    submitDraft,
    discardDraft,
    discardStaleDraft,
    deleteOrphanPhotos,
  };
}
