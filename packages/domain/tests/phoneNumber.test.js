import fc from 'fast-check';
import { extractDigits, parsePhoneNumber } from '../src/index.js';

const SEED = 20270107;
const SEPARATORS = [
  '',
  ' ',
  '-',
  '.',
  '(',
  ')',
  '\u00a0',
  '\u202f',
  '\u2011',
  '\u200e',
  '\u200f',
  '\u202a',
  '\u2069',
];
const PHONE_NUMBERS = [
  '+972501234567',
  '+4915123456789',
  '+12025550123',
  '+819012345678',
  '+5511961234567',
];

function listDigitSets() {
  const digits = [];
  for (let codePoint = 0; codePoint <= 0x1ffff; codePoint += 1) {
    const character = String.fromCodePoint(codePoint);
    if (/\p{Nd}/u.test(character)) digits.push(character);
  }
  return digits.join('').match(/.{10}/gu);
}

function convertDigits(text, digitSet) {
  return text.replace(/\d/g, digit => [...digitSet][digit]);
}

test.each([
  ['+٩٧٢ ٥٠ ١٢٣ ٤٥٦٧', 'US', '+972501234567'],
  ['＋９７２５０１２３４５６７', 'US', '+972501234567'],
  ['00972 50-123-4567', 'US', '+972501234567'],
  ['00972 50-123-4567', 'JP', '+972501234567'],
  ['0011 972 50 123 4567', 'AU', '+972501234567'],
  ['011 972 50 123 4567', 'US', '+972501234567'],
  ['050-123-4567', 'IL', '+972501234567'],
  ['(+49) 0151 23456789', 'US', '+4915123456789'],
  ['+49 (0)151 23456789', 'US', '+4915123456789'],
  ['tel:+1-202-555-0123', 'DE', '+12025550123'],
  ['(202) 555-0123', 'US', '+12025550123'],
  ['९८७६५ ४३२१०', 'IN', '+919876543210'],
])('parses %s with %s selected as %s', (text, countryCode, expected) => {
  expect(parsePhoneNumber(text, countryCode).phoneE164).toBe(expected);
});

test('returns the country of the number instead of the selected country', () => {
  expect(parsePhoneNumber('416 555 0123', 'US').countryCode).toBe('CA');
});

test.each(['', 'abc', '+', '12', '+999123456789', '+80012345678'])(
  'returns null for "%s"',
  text => {
    expect(parsePhoneNumber(text, 'US')).toBeNull();
  }
);

test('parses a number with random separators in every Unicode digit set', () => {
  const digitSets = listDigitSets();
  const separatorLists = fc.array(fc.constantFrom(...SEPARATORS), { minLength: 16, maxLength: 16 });
  expect(digitSets.length).toBeGreaterThan(60);

  for (const digitSet of digitSets) {
    const property = fc.property(
      fc.constantFrom(...PHONE_NUMBERS),
      fc.constantFrom('+', '＋', '00'),
      separatorLists,
      (phoneE164, prefix, separators) => {
        const parts = [prefix, ...phoneE164.slice(1)];
        const text = parts.map((part, index) => separators[index] + part).join('');

        expect(parsePhoneNumber(convertDigits(text, digitSet), 'GB').phoneE164).toBe(phoneE164);
      }
    );
    fc.assert(property, { seed: SEED, numRuns: 20 });
  }
});

test('extracts the digits of every decimal numbering system of Intl', () => {
  for (const numberingSystem of Intl.supportedValuesOf('numberingSystem')) {
    const text = (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false });
    if (!/^\p{Nd}+$/u.test(text)) continue;

    expect(extractDigits(text)).toBe('1234567890');
  }
});
