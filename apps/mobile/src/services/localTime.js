import { MS_PER_MINUTE, parseClockTime } from '@nosenote/domain';

const formattersByTimeZone = new Map();

// Hermes's local Date methods keep the zone that the app started in, so the zone is explicit.
function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/** Returns `{ date: 'YYYY-MM-DD', clockTime: 'HH:mm' }` for `instantMs` in `timeZone`. */
export function getLocalTime(instantMs, timeZone) {
  const [day, month, year, hour, minute] = getFormatter(timeZone).format(instantMs).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, clockTime: `${hour}:${minute}` };
}

/** Returns the study's `localDate` at `nowMs`. An overnight window keeps its start date. */
export function getCurrentLocalDate({ wakeStart, wakeEnd }, nowMs, timeZone) {
  const dayStartMinutes = wakeEnd < wakeStart ? parseClockTime(wakeEnd) : 0;
  return getLocalTime(nowMs - dayStartMinutes * MS_PER_MINUTE, timeZone).date;
}
