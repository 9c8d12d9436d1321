import { getExpiresAt } from '@nosenote/domain';
import { subMinutes } from 'date-fns/subMinutes';
import { findPrompt, markPromptOpened } from '../db/prompts.js';
import { HttpError, NotFoundError } from '../httpError.js';

const DUE_TOLERANCE_MINUTES = 2;

// The server's clock decides, because a phone with a slow clock reports a real tap as early.
function isDue(prompt, now) {
  return now >= subMinutes(prompt.scheduledAt, DUE_TOLERANCE_MINUTES);
}

export function assertStartedInTime(prompt, startedAt, now) {
  if (!isDue(prompt, now)) {
    const message = `Prompt ${prompt.id} is not due at ${now.toISOString()}`;
    throw new HttpError(422, 'prompt_not_due', message);
  }
  const expiresAt = getExpiresAt(prompt.scheduledAt);
  if (startedAt >= expiresAt) {
    const message = `startedAt ${startedAt.toISOString()} is not before expiresAt ${expiresAt.toISOString()}`;
    throw new HttpError(422, 'prompt_expired', message);
  }
}

/** Records the first opening. One that a response could not follow is ignored. */
export async function recordPromptOpening({ db, clock }, { id, participantId, openedAt }) {
  const prompt = await findPrompt(db, { id, participantId });
  if (!prompt) throw new NotFoundError('Prompt', id);
  if (isDue(prompt, clock.getNow()) && openedAt < getExpiresAt(prompt.scheduledAt)) {
    await markPromptOpened(db, id, openedAt);
  }
}
