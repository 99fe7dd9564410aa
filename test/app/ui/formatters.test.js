import {
  formatDayMonth,
  formatDeadline,
  formatRelativeDateTime,
  formatRelativeDay,
} from '@calendula/domain/client/formatDate.js';
import i18n from '../../../src/i18n';
import { formatDistance } from '../../../src/utils/formatDistance';
import { getPackType } from '../../../src/utils/getPackType';

const NOW = new Date('2027-01-14T11:20:00Z');

afterEach(() => i18n.changeLanguage('ru'));

test('formats a calendar date with the month in the genitive case', () => {
  expect(formatDayMonth('2027-01-24')).toBe('24\u00A0января');
});

test('formats a deadline with the weekday in the genitive case', () => {
  expect(formatDeadline('2027-01-16T08:40:00Z')).toBe(
    'субботы, 16\u00A0января, 11:40',
  );
});

test('formats dates in English after a language change', async () => {
  await i18n.changeLanguage('en');

  expect(formatDeadline('2027-01-16T08:40:00Z')).toBe(
    'Saturday, 16\u00A0January, 11:40',
  );
});

test.each([
  ['2027-01-13T20:59:00Z', 'Вчера, 23:59'],
  ['2027-01-13T21:00:00Z', 'Сегодня, 00:00'],
  ['2027-01-14T21:00:00Z', 'Завтра, 00:00'],
  ['2027-01-15T21:00:00Z', '16\u00A0января, 00:00'],
])('formats %s by the Moscow calendar as %s', (instant, expected) => {
  expect(formatRelativeDateTime(instant, NOW)).toBe(expected);
});

test('includes the year of a date in another year', () => {
  expect(formatRelativeDay('2026-12-20', NOW)).toBe('20\u00A0декабря 2026');
});

test.each([
  [0, '10\u00A0м'],
  [304, '300\u00A0м'],
  [996, '1\u00A0км'],
  [1120, '1,1\u00A0км'],
])('formats %d meters as %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});

test.each([
  ['ТАБЛЕТКИ, ПОКРЫТЫЕ ОБОЛОЧКОЙ', 'box'],
  ['РАСТВОР ДЛЯ ИНЪЕКЦИЙ', 'ampoules'],
  ['РАСТВОР ДЛЯ ПРИЕМА ВНУТРЬ', 'bottle'],
  ['ЛИОФИЛИЗАТ ДЛЯ ПРИГОТОВЛЕНИЯ РАСТВОРА ДЛЯ ИНЪЕКЦИЙ', 'vial'],
  ['Крем', 'tube'],
  [null, 'box'],
])('draws the form %s as %s', (form, expected) => {
  expect(getPackType(form)).toBe(expected);
});
