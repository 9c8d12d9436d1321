import { isWithinWakingWindow, MS_PER_DAY, MS_PER_MINUTE, parseClockTime } from '@nosenote/domain';
import { getLocalTime } from './localTime';
import { getParticipant, getProgress, listRemainingPrompts } from './studyState';

export const REMINDER_IDS = ['reminder-1', 'reminder-2', 'reminder-3'];

// Two hours keep a reminder inside the waking window across a daylight saving change.
const REMINDER_MINUTES_AFTER_WAKE_START = 120;

/** Lists the remaining prompts, without those that a zone change moved out of the waking hours. */
export function listNotifiablePrompts({ stores, clock }) {
  const prompts = listRemainingPrompts({ stores, clock });
  const timeZone = clock.getTimeZone();
  if (timeZone === stores.plan.getState().reportedTimeZone) return prompts;
  return prompts.filter(prompt => {
    const { clockTime } = getLocalTime(Date.parse(prompt.scheduledAt), timeZone);
    return isWithinWakingWindow(clockTime, getParticipant({ stores }));
  });
}

/** Lists the daily reminders `{ id, dueAtMs }` that follow the last planned prompt. */
export function listReminders({ stores, clock }) {
  const participant = getParticipant({ stores });
  const { prompts, isFinalPlan } = stores.plan.getState();
  const { isStudyEnded } = getProgress({ stores, clock });
  if (participant?.status !== 'active' || isFinalPlan || isStudyEnded) return [];

  const lastPrompt = prompts[prompts.length - 1];
  const planEndMs = lastPrompt ? Date.parse(lastPrompt.expiresAt) : clock.getNowMs();
  const planEndMinutes = parseClockTime(getLocalTime(planEndMs, clock.getTimeZone()).clockTime);
  const reminderMinutes = parseClockTime(participant.wakeStart) + REMINDER_MINUTES_AFTER_WAKE_START;
  const delayMs = ((reminderMinutes - planEndMinutes) * MS_PER_MINUTE + MS_PER_DAY) % MS_PER_DAY;
  return REMINDER_IDS.map((id, dayIndex) => ({
    id,
    dueAtMs: planEndMs + delayMs + dayIndex * MS_PER_DAY,
  }));
}
