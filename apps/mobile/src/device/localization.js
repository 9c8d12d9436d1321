import { getCalendars, getLocales } from 'expo-localization';

// A phone that knows only its offset reports "GMT+03:00" on Android and "GMT+0300" on iOS.
const OFFSET_ZONE_PATTERN = /^GMT([+-])(\d\d):?(\d\d)$/;
// These zones have no daylight saving time. Other fractional offsets have no such zone.
const ZONES_BY_FRACTIONAL_OFFSET = {
  '-09:30': 'Pacific/Marquesas',
  '+03:30': 'Asia/Tehran',
  '+04:30': 'Asia/Kabul',
  '+05:30': 'Asia/Kolkata',
  '+05:45': 'Asia/Kathmandu',
  '+06:30': 'Asia/Yangon',
  '+08:45': 'Australia/Eucla',
  '+09:30': 'Australia/Darwin',
};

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
  const [, sign, hours, minutes] = offsetMatch;
  // IANA's fixed-offset zones have whole hours only, and the opposite sign.
  const wholeHourZone = `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`;
  return ZONES_BY_FRACTIONAL_OFFSET[`${sign}${hours}:${minutes}`] ?? wholeHourZone;
}
