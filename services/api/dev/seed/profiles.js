import { BASE_AWARD_RESPONSE_COUNT } from '@nosenote/domain';
import { PARTICIPANT_LOGINS } from '../logins.js';

const IPHONE_REPORT = {
  platform: 'ios',
  osVersion: '18.5',
  model: 'iPhone 15',
  appVersion: '1.0.0',
  notificationsAllowed: true,
  exactAlarmsAllowed: null,
  clockOffsetSeconds: 0,
};
const ANDROID_REPORT = {
  ...IPHONE_REPORT,
  platform: 'android',
  osVersion: '15',
  model: 'Pixel 8',
  exactAlarmsAllowed: true,
};

const SITES = [
  { countryCode: 'US', phonePrefix: '+1202555015', language: 'en', timeZone: 'America/New_York' },
  { countryCode: 'GB', phonePrefix: '+44740012345', language: 'en', timeZone: 'Europe/London' },
  { countryCode: 'DE', phonePrefix: '+491522881738', language: 'de', timeZone: 'Europe/Berlin' },
  { countryCode: 'JP', phonePrefix: '+81901234567', language: 'ja', timeZone: 'Asia/Tokyo' },
  { countryCode: 'IN', phonePrefix: '+91812345678', language: 'hi', timeZone: 'Asia/Calcutta' },
  {
    countryCode: 'BR',
    phonePrefix: '+551196123456',
    language: 'pt',
    timeZone: 'America/Sao_Paulo',
  },
  { countryCode: 'EG', phonePrefix: '+20100123456', language: 'ar', timeZone: 'Africa/Cairo' },
];

const HISTORIES = [
  { responseCount: 40, missedCount: 5, idleDayCount: 6, deviceReport: IPHONE_REPORT },
  { responseCount: 27, missedCount: 8, idleDayCount: 0, deviceReport: ANDROID_REPORT },
  { responseCount: 11, missedCount: 2, idleDayCount: 0, deviceReport: IPHONE_REPORT },
  {
    responseCount: 6,
    missedCount: 9,
    idleDayCount: 3,
    deviceReport: { ...ANDROID_REPORT, exactAlarmsAllowed: false },
  },
  {
    responseCount: 40,
    missedCount: 11,
    idleDayCount: 1,
    deviceReport: ANDROID_REPORT,
    paymentChoice: 'donate',
  },
  { responseCount: 34, missedCount: 4, idleDayCount: 0, deviceReport: IPHONE_REPORT },
  {
    responseCount: 9,
    missedCount: 6,
    idleDayCount: 10,
    deviceReport: ANDROID_REPORT,
    isWithdrawn: true,
  },
  { responseCount: 17, missedCount: 5, idleDayCount: 0, deviceReport: ANDROID_REPORT },
];
const COHORT_SIZE = 28;

/** Lists the participants of PARTICIPANT_LOGINS, in this computer's time zone. */
export function listLoginProfiles() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return PARTICIPANT_LOGINS.map(({ phoneE164, responseCount }) => {
    const hasEarnedBase = responseCount >= BASE_AWARD_RESPONSE_COUNT;
    const payoutEmail = hasEarnedBase ? `login${responseCount}@nosenote.example` : null;
    return {
      fields: { phoneE164, countryCode: 'US', language: 'en', timeZone, payoutEmail },
      responseCount,
      missedCount: Math.floor(responseCount / 6),
      idleDayCount: 0,
      deviceReport: IPHONE_REPORT,
    };
  });
}

/** Lists a cohort that gives every page of the console something to show. */
export function listCohortProfiles() {
  return Array.from({ length: COHORT_SIZE }, (_, index) => {
    const { phonePrefix, ...site } = SITES[index % SITES.length];
    const { paymentChoice, ...history } = HISTORIES[index % HISTORIES.length];
    const phoneE164 = `${phonePrefix}${Math.floor(index / SITES.length)}`;
    const payoutEmail = `participant${index}@nosenote.example`;
    return { ...history, fields: { ...site, phoneE164, paymentChoice, payoutEmail } };
  });
}
