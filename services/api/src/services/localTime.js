import { tzOffset } from '@date-fns/tz';
import { MS_PER_DAY, MS_PER_MINUTE } from '@nosenote/domain';

// A local date is a "YYYY-MM-DD" string. All arithmetic is in UTC, because TZDate resolves an
// ambiguous local time differently under different server time zones.

function getOffsetMs(timeZone, instantMs) {
  return tzOffset(timeZone, new Date(instantMs)) * MS_PER_MINUTE;
}

function formatWallClock(wallClockMs) {
  const [localDate, localTime] = new Date(wallClockMs).toISOString().split(/[T.]/);
  return { localDate, localTime };
}

export function addLocalDays(localDate, dayCount) {
  return formatWallClock(Date.parse(localDate) + dayCount * MS_PER_DAY).localDate;
}

/** Returns `{ localDate, localTime }` ("HH:mm:ss") for the Date `instant` in `timeZone`. */
export function convertToLocalTime(instant, timeZone) {
  return formatWallClock(instant.getTime() + getOffsetMs(timeZone, instant.getTime()));
}

/**
 * Returns the instant of `clockTime` ("HH:mm") on `localDate` in `timeZone`. An ambiguous time
 * takes the earlier instant, and a nonexistent one moves forward by the length of the gap.
 */
export function resolveLocalTime(localDate, clockTime, timeZone) {
  const wallClockMs = Date.parse(`${localDate}T${clockTime}Z`);
  const candidatesMs = [wallClockMs - MS_PER_DAY, wallClockMs + MS_PER_DAY].map(
    nearbyMs => wallClockMs - getOffsetMs(timeZone, nearbyMs)
  );
  const exactMs = candidatesMs.find(
    candidateMs => candidateMs + getOffsetMs(timeZone, candidateMs) === wallClockMs
  );
  return new Date(exactMs ?? candidatesMs[0]);
}
