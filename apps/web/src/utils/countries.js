import { formatCountry } from './formatters.js';

/** Sorts objects that have a country `code` by the country's name. */
export function sortCountries(countries) {
  return countries.toSorted((first, second) =>
    formatCountry(first.code).localeCompare(formatCountry(second.code), 'en')
  );
}
