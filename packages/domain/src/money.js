import { getTextDirection } from './languages.js';

const LATIN_CURRENCY_SYMBOL = /[A-Z]+[$£¥]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Formats `amount`, in major units of `currency`, and omits the decimals of a whole amount. */
export function formatMoney(amount, currency, language) {
  const fractionOptions = Number.isInteger(amount) && {
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  };
  const options = { style: 'currency', currency, ...fractionOptions };
  const text = new Intl.NumberFormat(language, options).format(amount);
  if (getTextDirection(language) === 'ltr') return text;
  // Without the mark, right-to-left text displays "US$" as "$US".
  return text.replace(LATIN_CURRENCY_SYMBOL, symbol => `${symbol}${LEFT_TO_RIGHT_MARK}`);
}

export function countCurrencyDecimals(currency) {
  const numberFormat = new Intl.NumberFormat('en', { style: 'currency', currency });
  return numberFormat.resolvedOptions().maximumFractionDigits;
}
