import { TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { lockParticipant } from '../db/participants.js';
import { findPrompt } from '../db/prompts.js';
import { findSubmissionState, insertResponse } from '../db/responses.js';
import { DeviceMovedError, HttpError, NotFoundError, PhotoNotFoundError } from '../httpError.js';
import { requireNoDeletionRequest } from './participantGuards.js';
import { assertStartedInTime } from './promptTiming.js';
import { restorePrompt } from './replanning.js';
import { endStudyAtTargetCount } from './studyEnd.js';

function assertStudyWasRunning({ completedCount, withdrawnAt }, startedAt) {
  if (completedCount >= TARGET_RESPONSE_COUNT) {
    throw new HttpError(409, 'study_ended', `completedCount is already ${completedCount}`);
  }
  if (withdrawnAt && startedAt > withdrawnAt) {
    const message = `startedAt ${startedAt.toISOString()} is after the withdrawal at ${withdrawnAt.toISOString()}`;
    throw new HttpError(409, 'study_ended', message);
  }
}

function assertResponseIsAcceptable(response, state, { movedAt }) {
  const { id, promptId, photoKey, startedAt, receivedAt } = response;
  requireNoDeletionRequest(state);
  if (movedAt && startedAt > movedAt) throw new DeviceMovedError(movedAt);
  if (state.responseOwnerId) throw new NotFoundError('Response', id);
  if (!state.scheduledAt) throw new NotFoundError('Prompt', promptId);
  if (state.isSlotAnswered) {
    const message = `The slot of prompt ${promptId} has another response`;
    throw new HttpError(409, 'prompt_already_answered', message);
  }
  assertStudyWasRunning(state, startedAt);
  assertStartedInTime({ id: promptId, scheduledAt: state.scheduledAt }, startedAt, receivedAt);
  if (photoKey && !state.hasPhoto) throw new PhotoNotFoundError(photoKey);
}

/** Returns the submission state, with `isReplay`, or throws if `response` must be rejected. */
async function checkResponse(db, response, session) {
  const state = await findSubmissionState(db, response);
  if (!state) throw new NotFoundError('Participant', response.participantId);
  const isReplay = state.responseOwnerId === response.participantId;
  if (!isReplay) assertResponseIsAcceptable(response, state, session);
  return { ...state, isReplay };
}

async function acceptResponseWithLock(trx, response, session) {
  const { participantId, promptId, receivedAt } = response;
  const participant = await lockParticipant(trx, participantId);
  const state = await checkResponse(trx, response, session);
  if (state.isReplay) return { isReplay: true, completedCount: state.completedCount };

  if (!state.isPromptAnswerable) {
    await restorePrompt(trx, await findPrompt(trx, { id: promptId, participantId }), receivedAt);
  }
  await insertResponse(trx, response, state.rowVersion);
  const completedCount = state.completedCount + 1;
  if (completedCount === TARGET_RESPONSE_COUNT) {
    await endStudyAtTargetCount(trx, participant, receivedAt);
  }
  return { isReplay: false, completedCount };
}

/**
 * Stores `response` at most once and returns `{ isReplay, completedCount }`. The common case takes
 * two statements under optimistic concurrency control. A response that changes the plan, or that
 * conflicts with a concurrent write, is checked again under the participant's lock.
 */
export async function acceptResponse({ db }, response, session) {
  const state = await checkResponse(db, response, session);
  if (state.isReplay) return { isReplay: true, completedCount: state.completedCount };

  const completedCount = state.completedCount + 1;
  const isPlanUnchanged = state.isPromptAnswerable && completedCount < TARGET_RESPONSE_COUNT;
  if (isPlanUnchanged && (await insertResponse(db, response, state.rowVersion))) {
    return { isReplay: false, completedCount };
  }
  return db.transaction(trx => acceptResponseWithLock(trx, response, session));
}
