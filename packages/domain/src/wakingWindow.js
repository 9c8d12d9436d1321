import { MAX_WAKING_HOURS, MIN_WAKING_HOURS, MINUTES_PER_HOUR } from './constants.js';

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Converts a wall-clock time "HH:mm" to minutes since midnight. */
export function parseClockTime(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}

function getMinutesBetween(startTime, endTime) {
  return (parseClockTime(endTime) - parseClockTime(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the window's wall-clock length. A `wakeEnd` before `wakeStart` is on the next day. */
export function getWakingWindowMinutes({ wakeStart, wakeEnd }) {
  return getMinutesBetween(wakeStart, wakeEnd);
}

export function isValidWakingWindow(wakingWindow) {
  const hours = getWakingWindowMinutes(wakingWindow) / MINUTES_PER_HOUR;
  return hours >= MIN_WAKING_HOURS && hours <= MAX_WAKING_HOURS;
}

/** Tests whether the wall-clock time "HH:mm" is in the window, whose end is exclusive. */
export function isWithinWakingWindow(clockTime, wakingWindow) {
  return (
    getMinutesBetween(wakingWindow.wakeStart, clockTime) < getWakingWindowMinutes(wakingWindow)
  );
}
