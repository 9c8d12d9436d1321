import { findCountry } from '../db/countries.js';
import { insertParticipant } from '../db/participants.js';
import { HttpError } from '../httpError.js';

export async function requireOpenCountry(db, countryCode) {
  const country = await findCountry(db, countryCode);
  if (!country?.open) {
    throw new HttpError(403, 'country_not_recruiting', `Country ${countryCode} is not recruiting`);
  }
  return country;
}

/**
 * Creates the participant with a copy of the country's amounts. The consent statement shows that
 * copy, so a later change to the country cannot alter what the participant accepted.
 */
export async function enrolParticipant(db, fields) {
  const { currency, baseAmount, bonusAmount } = await requireOpenCountry(db, fields.countryCode);
  return insertParticipant(db, { ...fields, currency, baseAmount, bonusAmount });
}
