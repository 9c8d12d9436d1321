const LOCALE = 'en-GB';
const SHORT_ID_LENGTH = 8;

export const MISSING_VALUE = '–';

const countryNames = new Intl.DisplayNames(LOCALE, { type: 'region' });
const currencyNames = new Intl.DisplayNames(LOCALE, { type: 'currency' });
const languageNames = new Intl.DisplayNames(LOCALE, { type: 'language' });

export function formatCountry(countryCode) {
  return countryNames.of(countryCode);
}

export function formatCurrency(currency) {
  return `${currency} – ${currencyNames.of(currency)}`;
}

export function formatLanguage(language) {
  return languageNames.of(language);
}

export function formatShortId(id) {
  return id.slice(0, SHORT_ID_LENGTH);
}

export function formatNumber(value) {
  return value.toLocaleString(LOCALE);
}

export function formatPercent(share) {
  return share === null ? MISSING_VALUE : share.toLocaleString(LOCALE, { style: 'percent' });
}

/** Shows the currency's code, because several currencies share a symbol. */
export function formatMoney(amount, currency) {
  return amount.toLocaleString(LOCALE, { style: 'currency', currency, currencyDisplay: 'code' });
}

/** Formats an instant in the browser's time zone. */
export function formatDateTime(instant) {
  if (!instant) return MISSING_VALUE;
  return new Date(instant).toLocaleString(LOCALE, { dateStyle: 'medium', timeStyle: 'short' });
}

/** Formats a calendar date "YYYY-MM-DD", which the browser's time zone must not shift. */
export function formatLocalDate(localDate) {
  return new Date(localDate).toLocaleDateString(LOCALE, {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
}
