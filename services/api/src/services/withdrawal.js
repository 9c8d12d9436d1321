import { TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { updateParticipant } from '../db/participants.js';
import { listPrompts, updatePrompts } from '../db/prompts.js';
import { publishPushMessage } from '../db/pushMessages.js';
import { isPromptPending, lockParticipantWithCurrentStatus } from './studyEnd.js';

/**
 * Clamps the time at which the phone reports that it stopped its prompts. A phone neither answers
 * nor fetches a prompt while it holds a withdrawal, so the latest of those is the lower bound.
 */
function clampStopTime(reportedAt, { participant, prompts, now }) {
  const activityTimes = [participant.lastResponseAt, ...prompts.map(prompt => prompt.fetchedAt)];
  return min([now, max([reportedAt, ...activityTimes.filter(Boolean)])]);
}

function hasStudyEndedBy({ status, completedCount, completedAt }, instant) {
  if (status !== 'completed') return status === 'withdrawn';
  // The day limit can pass on the server while the withdrawal waits on an offline phone.
  return completedCount === TARGET_RESPONSE_COUNT || completedAt <= instant;
}

/**
 * The reported time decides which prompts are cancelled instead of missed. The stored
 * `withdrawnAt` is the arrival, so that a wrong device clock cannot get a queued response refused.
 */
async function markWithdrawnUnlessEnded(trx, participant, { reportedAt, now }) {
  const prompts = await listPrompts(trx, participant.id);
  const stoppedAt = clampStopTime(reportedAt, { participant, prompts, now });
  if (hasStudyEndedBy(participant, stoppedAt)) return participant;

  const pendingPrompts = prompts.filter(prompt => isPromptPending(prompt, stoppedAt));
  await updatePrompts(trx, pendingPrompts, { cancelledAt: now });
  await publishPushMessage(trx, participant.id, { type: 'plan_refresh' });
  const changes = { status: 'withdrawn', withdrawnAt: now, completedAt: null };
  return updateParticipant(trx, participant.id, changes);
}

/** Idempotent: an ended study keeps its status, and a deletion request is never revoked. */
export function withdrawParticipant({ db, clock }, participantId, { deleteData, withdrawnAt }) {
  const now = clock.getNow();
  const reportedAt = withdrawnAt ?? now;
  return db.transaction(async trx => {
    const previous = await lockParticipantWithCurrentStatus(trx, participantId, now);
    const participant = await markWithdrawnUnlessEnded(trx, previous, { reportedAt, now });
    if (!deleteData || participant.deletionRequestedAt) return participant;
    return updateParticipant(trx, participantId, { deletionRequestedAt: now });
  });
}
