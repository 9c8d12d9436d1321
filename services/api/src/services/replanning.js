import { getPromptState, MAX_ACTIVE_DAYS } from '@nosenote/domain';
import { insertPrompts, listPrompts, updatePrompts } from '../db/prompts.js';
import { publishPushMessage } from '../db/pushMessages.js';
import { addLocalDays } from './localTime.js';
import { getFirstUnplannedDate, listActiveDates, planPrompts } from './planner.js';
import { MIN_PROMPT_GAP_MS } from './promptSampling.js';
import { getCurrentLocalDate } from './wakingWindows.js';

function listScheduledPrompts(prompts, now) {
  return prompts.filter(prompt => getPromptState(prompt, now) === 'scheduled');
}

async function replacePrompts(trx, participant, { obsoletePrompts, firstDate, now }) {
  await updatePrompts(trx, obsoletePrompts, { cancelledAt: now });
  const prompts = await listPrompts(trx, participant.id);
  await insertPrompts(trx, planPrompts({ participant, prompts, firstDate, now }));
  await publishPushMessage(trx, participant.id, { type: 'plan_refresh' });
}

/** Cancels the future prompts and fills the free slots in the new `participant.timeZone`. */
export async function replanForTimeZone(trx, participant, now) {
  const obsoletePrompts = listScheduledPrompts(await listPrompts(trx, participant.id), now);
  const firstDate = getCurrentLocalDate(participant, now);
  await replacePrompts(trx, participant, { obsoletePrompts, firstDate, now });
}

/** Re-plans the dates after the current one, and plans the current one if it has no plan yet. */
export async function replanForWakingHours(trx, participant, now) {
  const prompts = await listPrompts(trx, participant.id);
  const currentLocalDate = getCurrentLocalDate(participant, now);
  const obsoletePrompts = listScheduledPrompts(prompts, now).filter(
    prompt => prompt.localDate > currentLocalDate
  );
  const isCurrentDatePlanned = getFirstUnplannedDate(participant, prompts, now) > currentLocalDate;
  const firstDate = isCurrentDatePlanned ? addLocalDays(currentLocalDate, 1) : currentLocalDate;
  await replacePrompts(trx, participant, { obsoletePrompts, firstDate, now });
}

function listConflictingPrompts(restoredPrompt, prompts, now) {
  const excessDates = listActiveDates([...prompts, restoredPrompt], now).slice(MAX_ACTIVE_DAYS);
  return prompts.filter(({ localDate, slot, scheduledAt, openedAt, isAnswered }) => {
    if (isAnswered) return false;
    const isReplacement = localDate === restoredPrompt.localDate && slot === restoredPrompt.slot;
    const isTooClose = Math.abs(scheduledAt - restoredPrompt.scheduledAt) < MIN_PROMPT_GAP_MS;
    const isPastDayLimit = scheduledAt > now && excessDates.includes(localDate);
    return isReplacement || (isTooClose && !openedAt) || isPastDayLimit;
  });
}

/**
 * Reverses the cancellation of a prompt that the phone answered from an older plan. Unanswered
 * prompts that then break the one-per-slot rule, the minimum gap or the day limit are cancelled.
 */
export async function restorePrompt(trx, prompt, now) {
  const changes = { cancelledAt: null, fetchedAt: prompt.fetchedAt ?? now };
  const prompts = await listPrompts(trx, prompt.participantId);
  const conflictingPrompts = listConflictingPrompts({ ...prompt, ...changes }, prompts, now);
  await updatePrompts(trx, conflictingPrompts, { cancelledAt: now });
  await updatePrompts(trx, [prompt], changes);
  await publishPushMessage(trx, prompt.participantId, { type: 'plan_refresh' });
}
