import { LANGUAGES } from '@nosenote/domain';
import { listCountries, searchCountries } from '../../../src/utils/countries';

test.each(LANGUAGES)('has a name in %s for every country', language => {
  expect(listCountries(language).filter(country => !country.name)).toEqual([]);
});

test('sorts accented names with their base letter', () => {
  const names = listCountries('de').map(country => country.name);

  expect(names.slice(0, 2)).toEqual(['Afghanistan', 'Ägypten']);
});

test.each([
  ['de', 'osterreich', 'AT'],
  ['fr', 'etats unis', 'US'],
  ['en', "cote d'ivoire", 'CI'],
  ['tr', 'ISRAIL', 'IL'],
  ['tr', 'misir', 'EG'],
  ['ar', 'المانيا', 'DE'],
  ['ja', '日本', 'JP'],
  ['hi', 'भारत', 'IN'],
  ['ru', 'Brazil', 'BR'],
  ['en', 'turkey', 'TR'],
  ['en', 'india', 'IN'],
  ['en', '+972', 'IL'],
  ['en', '0049', 'DE'],
  ['ar', '٢٠', 'EG'],
])('finds in %s for "%s" first %s', (language, query, expectedCountryCode) => {
  const [firstMatch] = searchCountries(listCountries(language), query);

  expect(firstMatch.countryCode).toBe(expectedCountryCode);
});

test('returns every country for an empty query', () => {
  const countries = listCountries('en');

  expect(searchCountries(countries, ' ')).toEqual(countries);
});

test('returns no country for an unknown name', () => {
  expect(searchCountries(listCountries('en'), 'Atlantis')).toEqual([]);
});
