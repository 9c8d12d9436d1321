import { countCurrencyDecimals, formatMoney } from '../src/money.js';

test.each([
  [20, '20\u00a0€'],
  [7.5, '7,50\u00a0€'],
])('formats the amount %d as %s', (amount, expectedText) => {
  expect(formatMoney(amount, 'EUR', 'de')).toBe(expectedText);
});

test.each([
  ['USD', 'US$'],
  ['GBP', 'UK£'],
  ['JPY', 'JP¥'],
])('ends the %s symbol with a left-to-right mark in Arabic', (currency, symbol) => {
  expect(formatMoney(20, currency, 'ar')).toContain(`${symbol}\u200e`);
});

test.each([
  ['JPY', 0],
  ['EUR', 2],
  ['KWD', 3],
])('counts the decimals of %s as %d', (currency, expectedCount) => {
  expect(countCurrencyDecimals(currency)).toBe(expectedCount);
});
