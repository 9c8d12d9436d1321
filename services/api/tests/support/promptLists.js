import { MS_PER_MINUTE } from '@nosenote/domain';

/** Returns "HH:mm" through Intl, independently of the planner's own conversion. */
export function getClockTime(instant, timeZone) {
  return new Date(instant).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}

export function getSmallestGapMinutes(prompts) {
  const timesMs = prompts.map(prompt => new Date(prompt.scheduledAt).getTime());
  const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
  return Math.min(...gapsMs) / MS_PER_MINUTE;
}

export function listPromptsOnDate(prompts, localDate) {
  return prompts.filter(prompt => prompt.localDate === localDate);
}

export function listPromptsInState(prompts, state) {
  return prompts.filter(prompt => prompt.state === state);
}

export function listIds(prompts) {
  return prompts.map(prompt => prompt.id);
}

export function listSlots(prompts) {
  return prompts.map(prompt => prompt.slot);
}
