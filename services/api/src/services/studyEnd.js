import { getPromptState } from '@nosenote/domain';
import { lockParticipant, updateParticipant } from '../db/participants.js';
import { listPrompts, updatePrompts } from '../db/prompts.js';
import { publishPushMessage } from '../db/pushMessages.js';
import { NotFoundError } from '../httpError.js';
import { hasReachedDayLimit, listCountedPrompts } from './planner.js';

function isPromptPending(prompt, now) {
  return ['scheduled', 'open'].includes(getPromptState(prompt, now));
}

async function isPastLastPrompt(db, participant, now) {
  if (participant.status !== 'active') return false;
  const prompts = listCountedPrompts(await listPrompts(db, participant.id), now);
  return hasReachedDayLimit(prompts, now) && !prompts.some(prompt => isPromptPending(prompt, now));
}

async function markCompleted(trx, participantId, now) {
  await publishPushMessage(trx, participantId, { type: 'plan_refresh' });
  return updateParticipant(trx, participantId, { status: 'completed', completedAt: now });
}

/** Locks and returns the participant, first completing a study whose last active day is over. */
export async function lockParticipantWithCurrentStatus(trx, participantId, now) {
  const participant = await lockParticipant(trx, participantId);
  if (!participant) throw new NotFoundError('Participant', participantId);
  const isOver = await isPastLastPrompt(trx, participant, now);
  return isOver ? markCompleted(trx, participantId, now) : participant;
}

/** Returns `participant` with its current status. It takes a lock only if the status changes. */
export async function refreshStatus({ db, clock }, participant) {
  const now = clock.getNow();
  const isOver = await isPastLastPrompt(db, participant, now);
  if (!isOver) return participant;
  return db.transaction(trx => lockParticipantWithCurrentStatus(trx, participant.id, now));
}

/**
 * Ends the study after its final response. Later prompts are cancelled even if they have fallen
 * due, because an offline phone stopped showing them when the response was saved.
 */
export async function endStudyAtTargetCount(trx, participant, now) {
  const prompts = await listPrompts(trx, participant.id);
  const lastAnsweredIndex = prompts.findLastIndex(prompt => prompt.isAnswered);
  await updatePrompts(trx, prompts.slice(lastAnsweredIndex + 1), { cancelledAt: now });
  if (participant.status === 'active') await markCompleted(trx, participant.id, now);
}

async function markWithdrawn(trx, participantId, now) {
  const prompts = await listPrompts(trx, participantId);
  const pendingPrompts = prompts.filter(prompt => isPromptPending(prompt, now));
  await updatePrompts(trx, pendingPrompts, { cancelledAt: now });
  await publishPushMessage(trx, participantId, { type: 'plan_refresh' });
  return updateParticipant(trx, participantId, { status: 'withdrawn', withdrawnAt: now });
}

/** Idempotent: an ended study keeps its status, and a deletion request is never revoked. */
export function withdrawParticipant({ db, clock }, participantId, { deleteData }) {
  const now = clock.getNow();
  return db.transaction(async trx => {
    const previous = await lockParticipantWithCurrentStatus(trx, participantId, now);
    const hasEnded = previous.status === 'completed' || previous.status === 'withdrawn';
    const participant = hasEnded ? previous : await markWithdrawn(trx, participantId, now);
    if (!deleteData || participant.deletionRequestedAt) return participant;
    return updateParticipant(trx, participantId, { deletionRequestedAt: now });
  });
}
