import { isValidWakingWindow, isWithinWakingWindow } from '../src/index.js';

test.each([
  ['08:00', '16:00', true],
  ['08:00', '15:59', false],
  ['08:00', '02:00', true],
  ['08:00', '02:01', false],
  ['08:00', '08:00', false],
])('validity of the window %s–%s is %s', (wakeStart, wakeEnd, expected) => {
  expect(isValidWakingWindow({ wakeStart, wakeEnd })).toBe(expected);
});

test.each([
  ['09:59', false],
  ['10:00', true],
  ['00:00', true],
  ['01:59', true],
  ['02:00', false],
])('membership of %s in the window 10:00–02:00 is %s', (clockTime, expected) => {
  expect(isWithinWakingWindow(clockTime, { wakeStart: '10:00', wakeEnd: '02:00' })).toBe(expected);
});
