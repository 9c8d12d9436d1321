import { getCalendars, getLocales } from 'expo-localization';

// A phone that knows only its offset reports "GMT+03:00" on Android and "GMT+0300" on iOS.
const OFFSET_ZONE_PATTERN = /^GMT([+-])(\d\d):?\d\d$/;

export function getPreferredLanguages() {
  return getLocales().map(locale => locale.languageCode);
}

export function getRegionCode() {
  return getLocales()[0].regionCode;
}

/** Returns the current IANA time zone. Hermes's `Date` keeps the zone that the app started in. */
export function getTimeZone() {
  const { timeZone } = getCalendars()[0];
  const offsetMatch = timeZone.match(OFFSET_ZONE_PATTERN);
  if (!offsetMatch) return timeZone;
  // IANA's fixed-offset zones have whole hours only, and the opposite sign.
  const [, sign, hours] = offsetMatch;
  return `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`;
}
