import { DATE_FORMAT, MS_PER_MINUTE, addMilliseconds } from './moscowTime.js';

// A local date-time is `YYYY-MM-DDTHH:mm` with no offset, so it names the same wall-clock
// time in every time zone. Such strings sort chronologically.
const LOCAL_DATE_TIME_LENGTH = 16;

const CLOCK_FORMAT = { day: 'numeric', hour: 'numeric', minute: 'numeric' };
// Every quarter of an hour from UTC-12 to UTC+14.
const UTC_OFFSETS_MINUTES = Array.from(
  { length: 105 },
  (_, index) => -12 * 60 + index * 15,
);

// The device's UTC offset minus the one that Date uses.
let offsetCorrectionMinutes = 0;

/**
 * Makes this module follow a change of the device's time zone. In Hermes, Date keeps the zone
 * in which the process started, and only a new Intl formatter has the present one:
 * https://github.com/facebook/hermes/issues/1751
 */
export function refreshTimeZone(now) {
  const clockText = new Intl.DateTimeFormat('en-US', CLOCK_FORMAT).format(now);
  const utcFormatter = new Intl.DateTimeFormat('en-US', {
    ...CLOCK_FORMAT,
    timeZone: 'UTC',
  });
  const dateOffsetMinutes = -now.getTimezoneOffset();

  // The texts are compared, not parsed, because their layout differs between platforms.
  const deviceOffsetMinutes = [dateOffsetMinutes, ...UTC_OFFSETS_MINUTES].find(
    offsetMinutes =>
      utcFormatter.format(addMinutes(now, offsetMinutes)) === clockText,
  );
  offsetCorrectionMinutes =
    (deviceOffsetMinutes ?? dateOffsetMinutes) - dateOffsetMinutes;
}

function addMinutes(instant, minutes) {
  return addMilliseconds(instant, minutes * MS_PER_MINUTE);
}

/** Formats `instant` at `utcOffsetMinutes`, by default in the time zone of the device. */
export function getLocalDateTime(
  instant,
  utcOffsetMinutes = offsetCorrectionMinutes - instant.getTimezoneOffset(),
) {
  return addMinutes(instant, utcOffsetMinutes)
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

  return addMinutes(
    new Date(year, month - 1, day, hour, minute),
    -offsetCorrectionMinutes,
  );
}
