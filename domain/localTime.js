import { DATE_FORMAT, MS_PER_MINUTE } from './moscowTime.js';

// A local date-time is `YYYY-MM-DDTHH:mm` with no offset, so it names the same wall-clock
// time in every time zone. Such strings sort chronologically.
const LOCAL_DATE_TIME_LENGTH = 16;

/** Formats `instant` at `utcOffsetMinutes`, by default in the time zone of the device. */
export function getLocalDateTime(
  instant,
  utcOffsetMinutes = -instant.getTimezoneOffset(),
) {
  return new Date(instant.getTime() + utcOffsetMinutes * MS_PER_MINUTE)
    .toISOString()
    .slice(0, LOCAL_DATE_TIME_LENGTH);
}

export function getLocalDate(instant) {
  return getDatePart(getLocalDateTime(instant));
}

export function getDatePart(localDateTime) {
  return localDateTime.slice(0, DATE_FORMAT.length);
}

export function getTimePart(localDateTime) {
  return localDateTime.slice(DATE_FORMAT.length + 1);
}

export function joinDateTime(date, time) {
  return `${date}T${time}`;
}

/** Returns the Date at which the clock of the device shows `localDateTime`. */
export function parseLocalDateTime(localDateTime) {
  const [year, month, day, hour, minute] = localDateTime
    .split(/\D/)
    .map(Number);

  return new Date(year, month - 1, day, hour, minute);
}
