import { countCurrencyDecimals, normalizeDigits } from '@nosenote/domain';

const AMOUNT_PATTERN = /^\d+(?:\.(?<decimals>\d+))?$/;

function normalizeAmount(text) {
  return normalizeDigits(text)
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/[,٫]/g, '.');
}

function parseAmount(text) {
  return Number(normalizeAmount(text));
}

/**
 * Returns true, or the reason why `text` is not an amount of `currency`. A comma is a decimal
 * mark, so "3,000" yen is rejected for its decimals instead of being read as 3 or as 3000.
 */
export function validateAmount(text, { currency }) {
  const match = normalizeAmount(text).match(AMOUNT_PATTERN);
  if (!match) return 'Enter a number such as 20 or 12.50, without symbols or thousands separators.';
  if (parseAmount(text) === 0) return 'Enter an amount above 0.';
  if (!currency) return true;

  const { decimals = '' } = match.groups;
  const decimalCount = countCurrencyDecimals(currency);
  if (decimals.length <= decimalCount) return true;
  return `${currency} has ${decimalCount || 'no'} decimal places. Leave out thousands separators.`;
}

/** Converts the validated form fields of a payment to the API's. */
export function parsePayment({ currency, baseAmount, bonusAmount }) {
  return { currency, baseAmount: parseAmount(baseAmount), bonusAmount: parseAmount(bonusAmount) };
}
