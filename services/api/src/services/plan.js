import { getExpiresAt, getPromptState, getSubmitDeadline } from '@nosenote/domain';
import { insertPrompts, listPrompts, updatePrompts } from '../db/prompts.js';
import {
  getFirstUnplannedDate,
  getPlanHorizon,
  hasReachedDayLimit,
  listCountedPrompts,
  planPrompts,
} from './planner.js';
import { lockParticipantWithCurrentStatus } from './studyEnd.js';
import { getCurrentLocalDate } from './wakingWindows.js';

/** Plans the dates that the horizon has reached, and returns all non-cancelled prompts. */
async function extendPlan(trx, participant, now) {
  const prompts = await listPrompts(trx, participant.id);
  if (participant.status !== 'active') return prompts;
  const firstDate = getFirstUnplannedDate(participant, prompts, now);
  const newPrompts = planPrompts({ participant, prompts, firstDate, now });
  if (newPrompts.length === 0) return prompts;
  await insertPrompts(trx, newPrompts);
  return listPrompts(trx, participant.id);
}

/** The server may not know that a prompt was opened, so this assumes the latest opening. */
function canStillBeSubmitted(prompt, now) {
  return now < getSubmitDeadline(getExpiresAt(prompt.scheduledAt));
}

function isFinalPlan(participant, prompts, now) {
  if (participant.status !== 'active') return participant.status !== 'onboarding';
  return hasReachedDayLimit(prompts, now) && prompts.at(-1).scheduledAt <= getPlanHorizon(now);
}

function buildPlan(participant, prompts, now) {
  const currentLocalDate = participant.wakeStart ? getCurrentLocalDate(participant, now) : null;
  return {
    timeZone: participant.timeZone,
    currentLocalDate,
    prompts: prompts
      .filter(prompt => prompt.localDate >= currentLocalDate || canStillBeSubmitted(prompt, now))
      .filter(prompt => prompt.scheduledAt <= getPlanHorizon(now))
      .map(prompt => ({
        ...prompt,
        expiresAt: getExpiresAt(prompt.scheduledAt),
        state: getPromptState(prompt, now),
      })),
    answeredPromptIds: prompts.filter(prompt => prompt.isAnswered).map(prompt => prompt.id),
    isFinalPlan: isFinalPlan(participant, prompts, now),
  };
}

/** Returns the current day's prompts and those up to the horizon, and marks them as fetched. */
export function fetchPlan({ db, clock }, participantId) {
  const now = clock.getNow();
  return db.transaction(async trx => {
    const participant = await lockParticipantWithCurrentStatus(trx, participantId, now);
    const prompts = listCountedPrompts(await extendPlan(trx, participant, now), now);
    const plan = buildPlan(participant, prompts, now);
    const unfetchedPrompts = plan.prompts.filter(prompt => !prompt.fetchedAt);
    await updatePrompts(trx, unfetchedPrompts, { fetchedAt: now });
    return plan;
  });
}
