import i18n from 'i18next';
import {
  countDaysBetween,
  getMoscowDate,
  toMoscowMoment,
} from '../moscowTime.js';

// Each `instant` is a Date, an ISO 8601 time or a YYYY-MM-DD date. Output is in Moscow time.

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'common.date.yesterday'],
  [0, 'common.date.today'],
  [1, 'common.date.tomorrow'],
]);

/** `11:05` */
export function formatTime(instant) {
  return toMoscowMoment(instant).format('HH:mm');
}

/** `24 января`, with a no-break space. */
export function formatDayMonth(instant) {
  return toMoscowMoment(instant).format('D\u00A0MMMM');
}

/** `24 января 2027` */
export function formatFullDate(instant) {
  return toMoscowMoment(instant).format('D\u00A0MMMM YYYY');
}

/** `16 января, 11:40` */
export function formatDateTime(instant) {
  return `${formatDayMonth(instant)}, ${formatTime(instant)}`;
}

/** `субботы, 16 января, 11:40`: the Russian weekday is in the genitive case, to follow «до». */
export function formatDeadline(instant) {
  const weekday = toMoscowMoment(instant).isoWeekday();
  const weekdayName = i18n.t(`common.date.deadlineWeekdays.${weekday}`);

  return `${weekdayName}, ${formatDateTime(instant)}`;
}

/** `Вчера`, `Сегодня`, `Завтра` or the date, with its year if that differs from the year of `now`. */
export function formatRelativeDay(instant, now) {
  const dayOffset = countDaysBetween(
    getMoscowDate(now),
    getMoscowDate(instant),
  );
  if (RELATIVE_DAY_KEYS.has(dayOffset)) {
    return i18n.t(RELATIVE_DAY_KEYS.get(dayOffset));
  }

  const isCurrentYear =
    toMoscowMoment(instant).year() === toMoscowMoment(now).year();

  return isCurrentYear ? formatDayMonth(instant) : formatFullDate(instant);
}

/** `Сегодня, 11:05` */
export function formatRelativeDateTime(instant, now) {
  return `${formatRelativeDay(instant, now)}, ${formatTime(instant)}`;
}
