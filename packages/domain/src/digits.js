const DIGIT_PATTERN = /\p{Nd}/u;
const DIGIT_SET_SIZE = 10;

/**
 * Unicode encodes each digit set as ten consecutive code points from 0 to 9. Some sets are
 * adjacent, so the value is the offset from the start of the run, modulo 10.
 */
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let runStart = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return (codePoint - runStart) % DIGIT_SET_SIZE;
}

/** Applies NFKC to `text` and replaces each Unicode decimal digit with its ASCII equivalent. */
export function normalizeDigits(text) {
  return text.normalize('NFKC').replace(/\p{Nd}/gu, getDigitValue);
}

/** Returns only the digits of `text`, in ASCII, with leading zeros preserved. */
export function extractDigits(text) {
  return normalizeDigits(text).replace(/\D/g, '');
}
