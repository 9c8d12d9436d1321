import { DEFAULT_LANGUAGE, extractDigits } from '@nosenote/domain';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';
import { listCountryNames } from './countryNames';

// Letters that are typed interchangeably but have no common Unicode decomposition.
const LETTER_EQUIVALENTS = { ı: 'i', ß: 'ss', ة: 'ه', ى: 'ي' };

/** Removes case, accents, spaces and punctuation. */
function normalizeSearchText(text) {
  const letters = text.normalize('NFKD').toLowerCase().replace(/\P{L}/gu, '');
  return [...letters].map(letter => LETTER_EQUIVALENTS[letter] ?? letter).join('');
}

export function getCountry(countryCode, language) {
  const names = listCountryNames(countryCode, language);
  const englishNames = listCountryNames(countryCode, DEFAULT_LANGUAGE);
  return {
    countryCode,
    name: names[0],
    callingCode: getCountryCallingCode(countryCode),
    searchTerms: [...names, ...englishNames].map(normalizeSearchText),
  };
}

/** Lists every country that has a calling code, in the alphabetical order of `language`. */
export function listCountries(language) {
  const collator = new Intl.Collator(language);
  return getCountries()
    .map(countryCode => getCountry(countryCode, language))
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** Filters by calling code if `query` has digits, otherwise by name with prefix matches first. */
export function searchCountries(countries, query) {
  const digits = extractDigits(query).replace(/^0+/, '');
  if (digits) return countries.filter(country => country.callingCode.startsWith(digits));

  const text = normalizeSearchText(query);
  const prefixMatches = countries.filter(({ searchTerms }) =>
    searchTerms.some(term => term.startsWith(text))
  );
  const substringMatches = countries.filter(({ searchTerms }) =>
    searchTerms.some(term => term.includes(text))
  );
  return [...new Set([...prefixMatches, ...substringMatches])];
}
