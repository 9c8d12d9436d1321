import { addLocalDays, convertToLocalTime, resolveLocalTime } from './localTime.js';

function getWakingWindow(participant, localDate) {
  const { wakeStart, wakeEnd } =
    participant.previousWakingWindows.find(({ lastLocalDate }) => localDate <= lastLocalDate) ??
    participant;
  return { wakeStart, wakeEnd };
}

/** Returns `{ startsAt, endsAt }` of the window that starts on `localDate`, in the current zone. */
export function resolveWakingWindow(participant, localDate) {
  const { wakeStart, wakeEnd } = getWakingWindow(participant, localDate);
  const endDate = wakeEnd < wakeStart ? addLocalDays(localDate, 1) : localDate;
  return {
    startsAt: resolveLocalTime(localDate, wakeStart, participant.timeZone),
    endsAt: resolveLocalTime(endDate, wakeEnd, participant.timeZone),
  };
}

/** Returns the calendar date at `now`, or the start date of a running overnight window. */
export function getCurrentLocalDate(participant, now) {
  const { localDate } = convertToLocalTime(now, participant.timeZone);
  const previousDate = addLocalDays(localDate, -1);
  return now < resolveWakingWindow(participant, previousDate).endsAt ? previousDate : localDate;
}

/**
 * Returns the `previousWakingWindows` to store with new waking hours. Every date up to the current
 * one then keeps its window, also if it is planned or re-planned later.
 */
export function buildPreviousWakingWindows(participant, now) {
  const currentLocalDate = getCurrentLocalDate(participant, now);
  return [
    ...participant.previousWakingWindows.filter(
      ({ lastLocalDate }) => lastLocalDate < currentLocalDate
    ),
    { lastLocalDate: currentLocalDate, ...getWakingWindow(participant, currentLocalDate) },
  ];
}
