import { MAX_ACTIVE_DAYS, PLAN_HORIZON_HOURS } from '@nosenote/domain';
import { addHours } from 'date-fns/addHours';
import { addLocalDays, convertToLocalTime } from './localTime.js';
import { drawPromptTimes, MIN_PROMPT_GAP_MS } from './promptSampling.js';
import { getCurrentLocalDate, resolveWakingWindow } from './wakingWindows.js';

// Each `prompts` parameter holds all non-cancelled prompts of one participant.

function listLocalDates(prompts) {
  return [...new Set(prompts.map(prompt => prompt.localDate))].sort();
}

export function getPlanHorizon(now) {
  return addHours(now, PLAN_HORIZON_HOURS);
}

/** Removes the prompts that fell due without being fetched, which count for nothing. */
export function listCountedPrompts(prompts, now) {
  return prompts.filter(prompt => prompt.fetchedAt || prompt.scheduledAt > now);
}

/** Lists the dates that are active days or are planned to become one, in ascending order. */
export function listActiveDates(prompts, now) {
  return listLocalDates(listCountedPrompts(prompts, now));
}

export function hasReachedDayLimit(prompts, now) {
  return listActiveDates(prompts, now).length >= MAX_ACTIVE_DAYS;
}

/** Returns the first date to plan. A slot that was dropped from a planned date stays empty. */
export function getFirstUnplannedDate(participant, prompts, now) {
  const currentLocalDate = getCurrentLocalDate(participant, now);
  const lastPlannedDate = listLocalDates(prompts).findLast(date => date >= currentLocalDate);
  return lastPlannedDate ? addLocalDays(lastPlannedDate, 1) : currentLocalDate;
}

function canAddPrompt(prompts, { localDate, slot, scheduledAt }, now) {
  const isSlotFree = !prompts.some(other => other.localDate === localDate && other.slot === slot);
  const isAfterGap = prompts.every(other => scheduledAt - other.scheduledAt >= MIN_PROMPT_GAP_MS);
  const isWithinDayLimit =
    !hasReachedDayLimit(prompts, now) || listActiveDates(prompts, now).includes(localDate);
  return scheduledAt > now && isSlotFree && isAfterGap && isWithinDayLimit;
}

/** Draws the prompt rows of all slots of `localDate`. */
export function drawDayPrompts(participant, localDate, getRandom) {
  const { id: participantId, timeZone } = participant;
  const times = drawPromptTimes(resolveWakingWindow(participant, localDate), getRandom);
  return times.map((scheduledAt, index) => ({
    participantId,
    localDate,
    slot: index + 1,
    timeZone,
    scheduledAt,
    scheduledLocalTime: convertToLocalTime(scheduledAt, timeZone).localTime,
  }));
}

/** Returns new prompt rows for the free slots of each date from `firstDate` to the plan horizon. */
export function planPrompts({ participant, prompts, firstDate, now, getRandom = Math.random }) {
  const { localDate: lastDate } = convertToLocalTime(getPlanHorizon(now), participant.timeZone);
  const newPrompts = [];
  for (let localDate = firstDate; localDate <= lastDate; localDate = addLocalDays(localDate, 1)) {
    for (const prompt of drawDayPrompts(participant, localDate, getRandom)) {
      if (canAddPrompt([...prompts, ...newPrompts], prompt, now)) newPrompts.push(prompt);
    }
  }
  return newPrompts;
}
