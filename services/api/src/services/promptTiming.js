import { getExpiresAt } from '@nosenote/domain';
import { subMinutes } from 'date-fns/subMinutes';
import { findPrompt, markPromptOpened } from '../db/prompts.js';
import { HttpError, NotFoundError } from '../httpError.js';

const DUE_TOLERANCE_MINUTES = 2;

/** The prompt must be due both at the phone's `reportedAt` and at the server's `now`. */
function isDue(prompt, { reportedAt, now }) {
  const earliestStart = subMinutes(prompt.scheduledAt, DUE_TOLERANCE_MINUTES);
  return reportedAt >= earliestStart && now >= earliestStart;
}

export function assertStartedInTime(prompt, startedAt, now) {
  if (!isDue(prompt, { reportedAt: startedAt, now })) {
    const message = `Prompt ${prompt.id} is not due at startedAt ${startedAt.toISOString()} or at server time ${now.toISOString()}`;
    throw new HttpError(422, 'prompt_not_due', message);
  }
  const expiresAt = getExpiresAt(prompt.scheduledAt);
  if (startedAt >= expiresAt) {
    const message = `startedAt ${startedAt.toISOString()} is not before expiresAt ${expiresAt.toISOString()}`;
    throw new HttpError(422, 'prompt_expired', message);
  }
}

/** Records the first `openedAt`. One before the prompt is due or after it expires is ignored. */
export async function recordPromptOpening({ db, clock }, { id, participantId, openedAt }) {
  const prompt = await findPrompt(db, { id, participantId });
  if (!prompt) throw new NotFoundError('Prompt', id);
  if (!isDue(prompt, { reportedAt: openedAt, now: clock.getNow() })) return;
  if (openedAt < getExpiresAt(prompt.scheduledAt)) await markPromptOpened(db, id, openedAt);
}
