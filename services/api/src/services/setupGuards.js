import { HttpError } from '../httpError.js';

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
