import { getPromptDeadline, getPromptState } from '@nosenote/domain';
import { updateParticipant } from '../db/participants.js';
import { listPrompts, updatePrompts } from '../db/prompts.js';
import { publishPushMessage } from '../db/pushMessages.js';
import { lockExistingParticipant } from './participantGuards.js';
import { hasReachedDayLimit, listCountedPrompts } from './planner.js';

export function isPromptPending(prompt, now) {
  return ['scheduled', 'open'].includes(getPromptState(prompt, now));
}

/** Returns the last prompt of an active participant's last active day once it is over, or null. */
async function findEndedLastPrompt(db, participant, now) {
  if (participant.status !== 'active') return null;
  const prompts = listCountedPrompts(await listPrompts(db, participant.id), now);
  const hasPendingPrompt = prompts.some(prompt => isPromptPending(prompt, now));
  return hasReachedDayLimit(prompts, now) && !hasPendingPrompt ? prompts.at(-1) : null;
}

/** The server can learn of the end days later, so `completedAt` is taken from `lastPrompt`. */
async function markCompleted(trx, participantId, lastPrompt) {
  const completedAt = lastPrompt.isAnswered
    ? trx.ref('lastResponseAt')
    : getPromptDeadline(lastPrompt);
  await publishPushMessage(trx, participantId, { type: 'plan_refresh' });
  return updateParticipant(trx, participantId, { status: 'completed', completedAt });
}

/** Locks and returns the participant, first completing a study whose last active day is over. */
export async function lockParticipantWithCurrentStatus(trx, participantId, now) {
  const participant = await lockExistingParticipant(trx, participantId);
  const lastPrompt = await findEndedLastPrompt(trx, participant, now);
  return lastPrompt ? markCompleted(trx, participantId, lastPrompt) : participant;
}

/** Returns `participant` with its current status. It takes a lock only if the status changes. */
export async function refreshStatus({ db, clock }, participant) {
  const now = clock.getNow();
  const lastPrompt = await findEndedLastPrompt(db, participant, now);
  if (!lastPrompt) return participant;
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
  if (participant.status === 'active') {
    await markCompleted(trx, participant.id, prompts[lastAnsweredIndex]);
  }
}
