import { lockParticipant } from '../db/participants.js';
import { HttpError, NotFoundError } from '../httpError.js';

export function requireEligibility(participant) {
  if (!participant.eligibilityConfirmed) {
    throw new HttpError(403, 'eligibility_required', 'eligibilityConfirmed must be set first');
  }
}

export function requireConsent(participant) {
  if (!participant.consentedAt) {
    throw new HttpError(403, 'consent_required', 'consentVersion must be set first');
  }
}

export function requireNoDeletionRequest({ deletionRequestedAt }) {
  if (deletionRequestedAt) {
    const message = `Deletion was requested at ${deletionRequestedAt.toISOString()}`;
    throw new HttpError(410, 'data_deleted', message);
  }
}

/** An account can be deleted during setup, after a concurrent request was authenticated. */
export async function lockExistingParticipant(trx, participantId) {
  const participant = await lockParticipant(trx, participantId);
  if (!participant) throw new NotFoundError('Participant', participantId);
  return participant;
}
