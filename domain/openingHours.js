import {
  MOSCOW_UTC_OFFSET_MINUTES,
  MS_PER_DAY,
  MS_PER_MINUTE,
  getMoscowDate,
} from './moscowTime.js';

// A `minute` here counts minutes, and a `day` days, since 1970-01-01 00:00 Moscow time.

export const MINUTES_PER_DAY = 24 * 60;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const FULL_DAY_INTERVAL = { open: '00:00', close: '00:00' };

const CLOSING_SOON_MINUTES = 60;
const SEARCH_RANGE_DAYS = 31;
const EPOCH_WEEKDAY = 4;

function parseTimeOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts `{open, close}` to `{start, end}` minutes from midnight; `end` may fall on the next day. */
export function toMinuteRange({ open, close }) {
  const start = parseTimeOfDay(open);
  const end = parseTimeOfDay(close);

  return { start, end: end > start ? end : end + MINUTES_PER_DAY };
}

export function hasOverlappingRanges(ranges) {
  return [...ranges]
    .sort((left, right) => left.start - right.start)
    .some(
      (range, index, sortedRanges) =>
        index > 0 && range.start < sortedRanges[index - 1].end,
    );
}

export function hasKnownHours(pharmacy) {
  return pharmacy.is24h || pharmacy.hours !== null;
}

function toMinute(instant) {
  return (
    Math.floor(new Date(instant).getTime() / MS_PER_MINUTE) +
    MOSCOW_UTC_OFFSET_MINUTES
  );
}

function toInstant(minute) {
  return new Date((minute - MOSCOW_UTC_OFFSET_MINUTES) * MS_PER_MINUTE);
}

function toDay(minute) {
  return Math.floor(minute / MINUTES_PER_DAY);
}

function getWeekday(day) {
  return ((day + EPOCH_WEEKDAY - 1) % WEEKDAYS.length) + 1;
}

function findSpecialHours(pharmacy, day) {
  return pharmacy.specialHours.find(
    ({ date }) => Date.parse(date) === day * MS_PER_DAY,
  );
}

function listWeekdayIntervals(pharmacy, weekday) {
  return pharmacy.is24h
    ? [FULL_DAY_INTERVAL]
    : pharmacy.hours.filter(interval => interval.weekday === weekday);
}

function listDayIntervals(pharmacy, day) {
  const intervals =
    findSpecialHours(pharmacy, day)?.intervals ??
    listWeekdayIntervals(pharmacy, getWeekday(day));

  return intervals
    .map(({ open, close }) => ({ open, close }))
    .sort(
      (left, right) => parseTimeOfDay(left.open) - parseTimeOfDay(right.open),
    );
}

// An interval belongs to the day on which it opens, so a holiday does not cut
// short the overnight interval of the day before.
function listDayRanges(pharmacy, day) {
  const midnight = day * MINUTES_PER_DAY;

  return listDayIntervals(pharmacy, day)
    .map(toMinuteRange)
    .map(({ start, end }) => ({
      start: midnight + start,
      end: midnight + end,
    }));
}

function findOpenRange(pharmacy, minute) {
  const day = toDay(minute);
  const containsMinute = ({ start, end }) => start <= minute && minute < end;

  return (
    listDayRanges(pharmacy, day).find(containsMinute) ??
    listDayRanges(pharmacy, day - 1).find(containsMinute)
  );
}

/** Returns the first closed minute after `minute`, or null if it is over 24 hours away. */
function findClosingMinute(pharmacy, minute) {
  let candidateMinute = minute;

  while (candidateMinute - minute <= MINUTES_PER_DAY) {
    const range = findOpenRange(pharmacy, candidateMinute);
    if (!range) {
      return candidateMinute;
    }
    candidateMinute = range.end;
  }

  return null;
}

function findOpeningMinute(pharmacy, minute) {
  const today = toDay(minute);

  for (let day = today; day <= today + SEARCH_RANGE_DAYS; day += 1) {
    const range = listDayRanges(pharmacy, day).find(
      ({ start }) => start > minute,
    );
    if (range) {
      return range.start;
    }
  }

  return null;
}

function getOpenState(pharmacy, minute) {
  const closingMinute = findClosingMinute(pharmacy, minute);
  if (closingMinute === null) {
    return { status: 'open24h', isOpen: true, changesAt: null };
  }

  return {
    status:
      closingMinute - minute < CLOSING_SOON_MINUTES ? 'closingSoon' : 'open',
    isOpen: true,
    changesAt: toInstant(closingMinute),
  };
}

function getClosedState(pharmacy, minute) {
  const openingMinute = findOpeningMinute(pharmacy, minute);
  const todayRanges = listDayRanges(pharmacy, toDay(minute));
  const isBreak =
    todayRanges.some(({ end }) => end <= minute) &&
    todayRanges.some(({ start }) => start > minute);

  return {
    status: isBreak ? 'break' : 'closed',
    isOpen: false,
    changesAt: openingMinute === null ? null : toInstant(openingMinute),
  };
}

/** False when the hours are unknown. */
export function isOpenAt(pharmacy, instant) {
  return (
    hasKnownHours(pharmacy) &&
    findOpenRange(pharmacy, toMinute(instant)) !== undefined
  );
}

/** False when the hours are unknown. */
export function isClosedAt(pharmacy, instant) {
  return hasKnownHours(pharmacy) && !isOpenAt(pharmacy, instant);
}

/**
 * Returns `{status, isOpen, changesAt}`. `changesAt` is the closing time for
 * `open` and `closingSoon`, and the opening time for `break` and `closed`. It is
 * null for `unknown`, for `open24h` (no closing in the next 24 hours) and for
 * `closed` with no opening in SEARCH_RANGE_DAYS.
 */
export function getOpeningState(pharmacy, now) {
  if (!hasKnownHours(pharmacy)) {
    return { status: 'unknown', isOpen: false, changesAt: null };
  }

  const minute = toMinute(now);

  return findOpenRange(pharmacy, minute)
    ? getOpenState(pharmacy, minute)
    : getClosedState(pharmacy, minute);
}

/**
 * Returns `instant` as a Date unless the pharmacy is closed then; otherwise the
 * closing time before it, or null if there is none in SEARCH_RANGE_DAYS.
 */
export function getLastOpenTime(pharmacy, instant) {
  if (!isClosedAt(pharmacy, instant)) {
    return new Date(instant);
  }

  const minute = toMinute(instant);
  const closingMinutes = Array.from(
    { length: SEARCH_RANGE_DAYS + 1 },
    (_, dayOffset) => toDay(minute) - dayOffset,
  )
    .flatMap(day => listDayRanges(pharmacy, day))
    .map(({ end }) => end)
    .filter(end => end <= minute);

  return closingMinutes.length > 0
    ? toInstant(Math.max(...closingMinutes))
    : null;
}

/** Lists today and the next six days, Monday first, with special hours applied. The hours must be known. */
export function listWeekSchedule(pharmacy, now) {
  const today = toDay(toMinute(now));

  return WEEKDAYS.map((_, dayOffset) => today + dayOffset)
    .map(day => ({
      weekday: getWeekday(day),
      intervals: listDayIntervals(pharmacy, day),
      isToday: day === today,
      isSpecial: findSpecialHours(pharmacy, day) !== undefined,
    }))
    .sort((left, right) => left.weekday - right.weekday);
}

export function listUpcomingSpecialHours(pharmacy, now) {
  const today = getMoscowDate(now);

  return pharmacy.specialHours.filter(({ date }) => date >= today);
}
