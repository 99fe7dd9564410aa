import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseOpeningHours } from '@calendula/domain/openingHoursText.js';
import { pharmacySchema } from '@calendula/domain/schemas/pharmacies.js';
import fc from 'fast-check';
import { assertProperty } from '../support/assertProperty.js';

const DAY_NAMES = ['Пн', 'Вт', 'Ср', 'Чт', 'Пт', 'Сб', 'Вс'];

/** Formats hours as `12345 08:00-20:00; 6 10:00-18:00`: the weekdays of each interval. */
function summarizeHours(hours) {
  const weekdaysByInterval = {};
  for (const { weekday, open, close } of hours) {
    (weekdaysByInterval[`${open}-${close}`] ??= []).push(weekday);
  }

  return Object.entries(weekdaysByInterval)
    .map(([interval, weekdays]) => `${weekdays.join('')} ${interval}`)
    .join('; ');
}

for (const [text, expectedSummary] of [
  [
    'Пн-Пт 08:00-21:00; Сб 10:00-18:00; Вс выходной',
    '12345 08:00-21:00; 6 10:00-18:00',
  ],
  ['ПН-ЧТ 07.15-19.00.ПТ-11.00-17.00.', '1234 07:15-19:00; 5 11:00-17:00'],
  ['Вт-Пт 07.00-23.00; Суб. Вс. - выходной', '2345 07:00-23:00'],
  ['ср 7:45 – 16:00\nчт 9:00 — 15:00', '3 07:45-16:00; 4 09:00-15:00'],
  ['пн-сб 7-30-21-45', '123456 07:30-21:45'],
  ['пн-ср 11.00-17-30', '123 11:00-17:30'],
  ['пн-чт с 7 до 23. пт.- вс. вых.', '1234 07:00-23:00'],
  ['Ежедневно с 8:00 до 24:00', '1234567 08:00-00:00'],
  ['8-22 без выходных', '1234567 08:00-22:00'],
  ['09:00-21:00', '1234567 09:00-21:00'],
  ['с 9 до 21 без перерыва и выходных', '1234567 09:00-21:00'],
  ['будни 8-20, выходные 10-18', '12345 08:00-20:00; 67 10:00-18:00'],
  ['по будням 8-20, выходные: сб, вс', '12345 08:00-20:00'],
  [
    'с понедельника по пятницу с 9 до 18 ч., суббота и воскресенье — выходные дни',
    '12345 09:00-18:00',
  ],
  ['пн, ср, пт 9-18', '135 09:00-18:00'],
  ['пн-ср-пт 9-18', '135 09:00-18:00'],
  ['пн 07-10-07-10', '1 07:10-07:10'],
  ['пт-пн 20:00-08:00', '1567 20:00-08:00'],
  ['пн-пт круглосуточно, сб 9-18', '12345 00:00-00:00; 6 09:00-18:00'],
  ['9-21, вс выходной', '123456 09:00-21:00'],
  ['ежедневно, кроме воскресенья, 9-20', '123456 09:00-20:00'],
  ['8-20 пн-пт; 10-18 сб', '12345 08:00-20:00; 6 10:00-18:00'],
  ['пн 9-13, 14-19', '1 09:00-13:00; 1 14:00-19:00'],
  [
    'пн 9-18, обед 13-14; сб 10-16',
    '1 09:00-13:00; 1 14:00-18:00; 6 10:00-16:00',
  ],
  [
    'пн 9-18; сб 10-16 (перерыв с 13 до 14)',
    '1 09:00-18:00; 6 10:00-13:00; 6 14:00-16:00',
  ],
  [
    'пн 9-18, сб 9-16, обед 13-14',
    '16 09:00-13:00; 1 14:00-18:00; 6 14:00-16:00',
  ],
  ['вс 20:00-08:00, перерыв 02:00-03:00', '1 03:00-08:00; 7 20:00-02:00'],
  ['\u0063б \u0063 10 до 15', '6 10:00-15:00'],
]) {
  test(`reads ${JSON.stringify(text)}`, () => {
    const { hours, is24h } = parseOpeningHours(text);

    assert.equal(is24h, false);
    assert.equal(summarizeHours(hours), expectedSummary);
  });
}

for (const text of [
  'круглосуточно',
  'Круглосуточно, без выходных',
  'ежедневно 00:00-24:00',
  '24 часа',
  '24/7',
]) {
  test(`reads "${text}" as open 24 hours`, () => {
    assert.deepEqual(parseOpeningHours(text), { hours: [], is24h: true });
  });
}

for (const [text, error] of [
  ['', 'text states no opening hours'],
  ['без выходных', 'text states no opening hours'],
  ['вс выходной', 'text states no opening hours'],
  ['уточняйте', 'unrecognized text "уточняйте"'],
  ['пн-пт 9-18, летом до 20', 'unrecognized text "летом до 20"'],
  ['ежедневно 9-21, вс 10-18', 'conflicting hours for weekday 7'],
  ['пн-пт 9-18, сб', 'no hours follow "сб"'],
  ['9-21, сб 10-18', 'ambiguous days for a time range'],
  ['9-18 пн-пт, вс выходной', 'ambiguous days for a time range'],
  ['пн 09:00-25:00', 'invalid time range "09:00-25:00"'],
  ['пн 09:60-18:00', 'invalid time range "09:60-18:00"'],
  ['пн 8-20-21', 'ambiguous time range "8-20-21"'],
  ['пн с 9 до 6', 'ambiguous time range "9 до 6"'],
  ['пн 9-15, 14-19', 'time ranges of one day overlap'],
  ['пн 9-12, обед 13-14', '"обед 13-14" is outside the opening hours'],
  ['пн 9-18, вт 9-17, обед 13-14, ср 9-16', 'ambiguous days for "обед 13-14"'],
  ['пн-пт 9-18 без выходных', 'the hours contradict "без выходных"'],
]) {
  test(`reports "${text}" instead of guessing`, () => {
    assert.deepEqual(parseOpeningHours(text), { error });
  });
}

test('refuses text over 1,000 characters', () => {
  assert.deepEqual(parseOpeningHours('пн '.repeat(400)), {
    error: 'text has 1200 characters; the limit is 1000',
  });
});

test('reads back any week written day by day', () => {
  const timeArbitrary = fc
    .nat(1439)
    .map(minute => new Date(minute * 60_000).toISOString().slice(11, 16));
  const hoursArbitrary = fc.uniqueArray(
    fc.record(
      {
        weekday: fc.integer({ min: 1, max: 7 }),
        open: timeArbitrary,
        close: timeArbitrary,
      },
      { noNullPrototype: true },
    ),
    { selector: ({ weekday }) => weekday, minLength: 1 },
  );

  assertProperty(
    hoursArbitrary,
    fc.constantFrom('; ', '. ', ', ', '\n', ' '),
    fc.constantFrom(':', '.', '-'),
    (hours, daySeparator, minuteSeparator) => {
      const text = hours
        .map(
          ({ weekday, open, close }) =>
            `${DAY_NAMES[weekday - 1]} ${open}-${close}`,
        )
        .join(daySeparator)
        .replaceAll(':', minuteSeparator);

      assert.deepEqual(
        parseOpeningHours(text).hours,
        hours.toSorted((left, right) => left.weekday - right.weekday),
      );
    },
  );
});

test('returns valid hours or an error for any sequence of known words', () => {
  const wordArbitrary = fc.constantFrom(
    ...'пн|сб-вс|будни|ежедневно|9-18|22:00-06:00|обед 13-14|выходной|выходные|кроме|круглосуточно|без выходных|,|;|7'.split(
      '|',
    ),
  );

  assertProperty(fc.array(wordArbitrary, { maxLength: 6 }), words => {
    const { hours, error } = parseOpeningHours(words.join(' '));

    assert.equal(
      pharmacySchema.shape.hours.safeParse(hours).success,
      error === undefined,
    );
  });
});
