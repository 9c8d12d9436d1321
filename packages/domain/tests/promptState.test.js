import { getPromptState } from '../src/index.js';

function buildInstant(time) {
  return `2027-02-01T${time}Z`;
}

test.each([
  ['scheduled', '09:59:59', {}],
  ['open', '10:00:00', {}],
  ['open', '10:14:59', {}],
  ['expired', '10:15:00', {}],
  ['open', '10:23:59', { openedAt: buildInstant('10:14:00') }],
  ['expired', '10:24:00', { openedAt: buildInstant('10:14:00') }],
  ['expired', '10:11:00', { openedAt: buildInstant('10:01:00') }],
  ['cancelled', '10:05:00', { cancelledAt: buildInstant('09:00:00') }],
  ['answered', '12:00:00', { isAnswered: true }],
])('a 10:00 prompt is %s at %s with %j', (expected, time, fields) => {
  const prompt = { scheduledAt: buildInstant('10:00:00'), ...fields };

  expect(getPromptState(prompt, buildInstant(time))).toBe(expected);
});
