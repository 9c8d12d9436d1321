import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { extractDigits, normalizeDigits } from './digits.js';

export { isSupportedCountry } from 'libphonenumber-js/min';

const INTERNATIONAL_PREFIX = '00';

function listCandidates(text) {
  const digits = extractDigits(text);
  const hasLeadingPlus = /^\D*\+/.test(normalizeDigits(text));
  const candidates = [hasLeadingPlus ? `+${digits}` : digits];
  if (digits.startsWith(INTERNATIONAL_PREFIX)) {
    // libphonenumber-js recognizes 00 only where it is the selected country's own prefix.
    candidates.unshift(`+${digits.slice(INTERNATIONAL_PREFIX.length)}`);
  }
  return candidates;
}

/**
 * Parses a typed or pasted phone number in any digit system. A national number is read as one of
 * `selectedCountryCode`. Returns `{ phoneE164, countryCode, nationalNumber }`, where `countryCode`
 * is the number's own country, or null if `text` is not a valid number of any country.
 */
export function parsePhoneNumber(text, selectedCountryCode) {
  for (const candidate of listCandidates(text)) {
    const phoneNumber = parsePhoneNumberFromString(candidate, selectedCountryCode);
    if (phoneNumber?.country && phoneNumber.isValid()) {
      return {
        phoneE164: phoneNumber.number,
        countryCode: phoneNumber.country,
        nationalNumber: phoneNumber.nationalNumber,
      };
    }
  }
  return null;
}
