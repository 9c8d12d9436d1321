import { formatMoney, MS_PER_MINUTE, parseClockTime } from '@nosenote/domain';

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' };
const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' };

/** Each `instant` parameter accepts a Date, an ISO 8601 string or epoch milliseconds. */
export function createFormatters({ language, timeZone }) {
  function formatNumber(value, options) {
    return new Intl.NumberFormat(language, options).format(value);
  }

  // timeZone is explicit because Hermes keeps the previous default zone after a zone change.
  function formatInstant(instant, options) {
    return new Intl.DateTimeFormat(language, { timeZone, ...options }).format(new Date(instant));
  }

  function formatClockTime(clockTime) {
    const msSinceMidnight = parseClockTime(clockTime) * MS_PER_MINUTE;
    return formatInstant(msSinceMidnight, { ...TIME_OPTIONS, timeZone: 'UTC' });
  }

  return {
    formatNumber,
    formatClockTime,
    formatMoney: (amount, currency) => formatMoney(amount, currency, language),
    formatPercent: fraction => formatNumber(fraction, { style: 'percent' }),
    formatTime: instant => formatInstant(instant, TIME_OPTIONS),
    formatDate: instant => formatInstant(instant, DATE_OPTIONS),
    formatDateTime: instant => formatInstant(instant, { ...DATE_OPTIONS, ...TIME_OPTIONS }),
  };
}
