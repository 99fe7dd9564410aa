import moment from 'moment';

export const DATE_FORMAT = 'YYYY-MM-DD';
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

// Moscow has no daylight saving time, so a fixed offset replaces a time zone database.
export const MOSCOW_UTC_OFFSET_MINUTES = 180;

/** Returns `instant` (a Date or an ISO 8601 time) as a moment in Moscow time. */
export function toMoscowMoment(instant) {
  return moment.utc(instant).utcOffset(MOSCOW_UTC_OFFSET_MINUTES);
}

/** Returns the Moscow calendar date of `instant` as `YYYY-MM-DD`. */
export function getMoscowDate(instant) {
  return formatUtcDate(
    new Date(instant).getTime() + MOSCOW_UTC_OFFSET_MINUTES * MS_PER_MINUTE,
  );
}

/** Adds `dayCount` to a `YYYY-MM-DD` date. */
export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Counts the days from one `YYYY-MM-DD` date to another. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function addMilliseconds(instant, durationMs) {
  return new Date(instant.getTime() + durationMs);
}

function formatUtcDate(timestampMs) {
  return new Date(timestampMs).toISOString().slice(0, DATE_FORMAT.length);
}
