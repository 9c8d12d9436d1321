import { getRetryDelayMs } from '../../../src/services/responseSync';

test.each([
  [0, 2000],
  [1, 4000],
  [7, 256_000],
  [8, 300_000],
  [5000, 300_000],
])('delays retry %i by %i ms', (retryIndex, expectedDelayMs) => {
  expect(getRetryDelayMs(retryIndex, { retryAfterSeconds: null })).toBe(expectedDelayMs);
});

test('honours a Retry-After that exceeds the backoff', () => {
  expect(getRetryDelayMs(0, { retryAfterSeconds: 60 })).toBe(60_000);
});
