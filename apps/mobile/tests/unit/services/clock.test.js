import { estimateClockOffsetMs } from '../../../src/services/clock';

test.each([
  ['a correct clock', { previousOffsetMs: 0, sentAtMs: 900, receivedAtMs: 1100 }, 0],
  ['a reply after a suspension', { previousOffsetMs: 0, sentAtMs: 900, receivedAtMs: 9e6 }, 0],
  ['a fast clock', { previousOffsetMs: 0, sentAtMs: 60_900, receivedAtMs: 61_100 }, 59_900],
  ['a slow clock', { previousOffsetMs: 0, sentAtMs: 100, receivedAtMs: 300 }, -700],
  [
    'a clock that was corrected',
    { previousOffsetMs: 60_000, sentAtMs: 900, receivedAtMs: 1100 },
    100,
  ],
])('estimates the offset of %s', (_description, sample, expectedOffsetMs) => {
  expect(estimateClockOffsetMs({ ...sample, serverMs: 1000 })).toBe(expectedOffsetMs);
});
