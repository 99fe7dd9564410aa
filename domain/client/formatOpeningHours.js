import i18n from 'i18next';
import { FULL_DAY_INTERVAL } from '../openingHours.js';

export function formatClosingTime(time) {
  return time === '00:00' ? '24:00' : time;
}

function isFullDay({ open, close }) {
  return open === FULL_DAY_INTERVAL.open && close === FULL_DAY_INTERVAL.close;
}

function formatInterval({ open, close }) {
  return isFullDay({ open, close })
    ? i18n.t('pharmacies.hours.allDay')
    : `${open}–${formatClosingTime(close)}`;
}

/** One day's hours: `08:00–22:00`, `Круглосуточно` or `Выходной`. */
export function formatIntervals(intervals, separator = ', ') {
  return intervals.length > 0
    ? intervals.map(formatInterval).join(separator)
    : i18n.t('pharmacies.hours.dayOff');
}
