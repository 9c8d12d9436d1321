import { getCalendars, getLocales } from 'expo-localization';
import {
  getPreferredLanguages,
  getRegionCode,
  getTimeZone,
} from '../../../src/device/localization';

jest.mock('expo-localization');

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageCode: 'pt', regionCode: 'BR' },
    { languageCode: 'en', regionCode: 'US' },
  ]);
});

test('returns the language codes in order of preference', () => {
  expect(getPreferredLanguages()).toEqual(['pt', 'en']);
});

test('returns the region of the first locale', () => {
  expect(getRegionCode()).toBe('BR');
});

test.each([
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['GMT', 'GMT'],
  ['GMT+03:00', 'Etc/GMT-3'],
  ['GMT-1000', 'Etc/GMT+10'],
  ['GMT+05:30', 'Asia/Kolkata'],
  ['GMT+0545', 'Asia/Kathmandu'],
  ['GMT-09:30', 'Pacific/Marquesas'],
  ['GMT-03:30', 'Etc/GMT+3'],
])('reports the system zone %s as %s', (timeZone, expectedTimeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(getTimeZone()).toBe(expectedTimeZone);
});
