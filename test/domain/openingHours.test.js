import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  getLastOpenTime,
  getOpeningState,
  isClosedAt,
  isOpenAt,
  listUpcomingSpecialHours,
  listWeekSchedule,
} from '@calendula/domain/openingHours.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const WORKDAYS = [1, 2, 3, 4, 5];

// 2027-01-11 is a Monday.
function parseMoscowTime(text) {
  return new Date(`2027-${text.replace(' ', 'T')}+03:00`);
}

function createHours(weekdays, open, close) {
  return weekdays.map(weekday => ({ weekday, open, close }));
}

function createPharmacy(fields) {
  return { is24h: false, hours: [], specialHours: [], ...fields };
}

function testStates(title, fields, cases) {
  describe(title, () => {
    for (const [caseTitle, time, status, changeTime] of cases) {
      test(caseTitle, () => {
        const state = getOpeningState(
          createPharmacy(fields),
          parseMoscowTime(time),
        );

        assert.equal(state.status, status);
        assert.deepEqual(
          state.changesAt,
          changeTime && parseMoscowTime(changeTime),
        );
      });
    }
  });
}

testStates(
  'open on workdays',
  { hours: createHours(WORKDAYS, '08:00', '22:00') },
  [
    [
      'is closed just before opening',
      '01-11 07:59:59',
      'closed',
      '01-11 08:00',
    ],
    ['is open at the opening minute', '01-11 08:00', 'open', '01-11 22:00'],
    ['is open an hour before closing', '01-11 21:00', 'open', '01-11 22:00'],
    ['warns in the last hour', '01-11 21:01', 'closingSoon', '01-11 22:00'],
    ['is open to the end', '01-11 21:59:59', 'closingSoon', '01-11 22:00'],
    ['is closed at the closing minute', '01-11 22:00', 'closed', '01-12 08:00'],
    ['skips the closed weekend', '01-15 22:00', 'closed', '01-18 08:00'],
  ],
);

testStates(
  'with a lunch break',
  {
    hours: [
      ...createHours(WORKDAYS, '14:00', '20:00'),
      ...createHours(WORKDAYS, '09:00', '13:00'),
    ],
  },
  [
    ['is on a break between intervals', '01-11 13:00', 'break', '01-11 14:00'],
    ['reopens after the break', '01-11 14:00', 'open', '01-11 20:00'],
    ['is not on a break at dawn', '01-11 06:00', 'closed', '01-11 09:00'],
  ],
);

testStates(
  'open overnight on Sunday',
  { hours: createHours([7], '20:00', '02:00') },
  [
    ['closes on Monday', '01-17 23:30', 'open', '01-18 02:00'],
    ['is open at midnight', '01-18 00:00', 'open', '01-18 02:00'],
    ['then opens next Sunday', '01-18 02:00', 'closed', '01-24 20:00'],
    ['is closed early on Sunday', '01-17 01:00', 'closed', '01-17 20:00'],
  ],
);

testStates(
  'with intervals that meet at midnight',
  {
    hours: [
      ...createHours([1], '08:00', '00:00'),
      ...createHours([2], '00:00', '06:00'),
    ],
  },
  [['does not close at midnight', '01-11 23:50', 'open', '01-12 06:00']],
);

testStates(
  'on a holiday after an overnight day',
  {
    hours: createHours(EVERY_DAY, '09:00', '03:00'),
    specialHours: [{ date: '2027-01-07', intervals: [] }],
  },
  [
    ['finishes the night before', '01-07 01:00', 'open', '01-07 03:00'],
    ['stays closed for the holiday', '01-07 12:00', 'closed', '01-08 09:00'],
    ['is closed the night after', '01-08 01:00', 'closed', '01-08 09:00'],
  ],
);

testStates(
  'open 24 hours except on a holiday',
  {
    is24h: true,
    specialHours: [
      { date: '2027-01-07', intervals: [{ open: '10:00', close: '16:00' }] },
    ],
  },
  [
    ['has no change on a usual day', '01-11 23:59', 'open24h', null],
    ['closes when the holiday starts', '01-06 15:00', 'open', '01-07 00:00'],
    ['keeps the holiday hours', '01-07 09:00', 'closed', '01-07 10:00'],
  ],
);

testStates('with no interval', { hours: [] }, [
  ['is closed with no opening time', '01-11 12:00', 'closed', null],
]);

test('unknown hours are neither open nor closed', () => {
  const pharmacy = createPharmacy({ hours: null });
  const now = parseMoscowTime('01-11 12:00');

  assert.equal(getOpeningState(pharmacy, now).status, 'unknown');
  assert.equal(isOpenAt(pharmacy, now), false);
  assert.equal(isClosedAt(pharmacy, now), false);
});

for (const [timeZone, localHour] of [
  ['America/Los_Angeles', 21],
  ['Asia/Vladivostok', 15],
]) {
  test(`uses Moscow time on a device in ${timeZone}`, context => {
    const { timeZone: originalZone } = Intl.DateTimeFormat().resolvedOptions();
    context.after(() => {
      process.env.TZ = originalZone;
    });
    process.env.TZ = timeZone;
    const pharmacy = createPharmacy({
      hours: createHours([1], '08:00', '22:00'),
    });
    const now = new Date('2027-01-11T05:00:00Z');

    assert.equal(now.getHours(), localHour);
    assert.deepEqual(getOpeningState(pharmacy, now), {
      status: 'open',
      isOpen: true,
      changesAt: new Date('2027-01-11T19:00:00Z'),
    });
  });
}

describe('getLastOpenTime', () => {
  const workdayHours = createHours(WORKDAYS, '08:00', '22:00');

  for (const [title, hours, time, expectedTime] of [
    ['keeps an open time', workdayHours, '01-11 12:00', '01-11 12:00'],
    [
      'moves Sunday to Friday night',
      workdayHours,
      '01-17 12:00',
      '01-15 22:00',
    ],
    [
      'finds a closing after midnight',
      createHours([7], '20:00', '02:00'),
      '01-18 12:00',
      '01-18 02:00',
    ],
    ['keeps the time for unknown hours', null, '01-17 03:00', '01-17 03:00'],
    ['is null for a pharmacy that never opens', [], '01-17 03:00', null],
  ]) {
    test(title, () => {
      assert.deepEqual(
        getLastOpenTime(createPharmacy({ hours }), parseMoscowTime(time)),
        expectedTime && parseMoscowTime(expectedTime),
      );
    });
  }
});

test("the week schedule on Sunday shows the coming Monday's holiday", () => {
  const pharmacy = createPharmacy({
    hours: createHours(EVERY_DAY, '08:00', '22:00'),
    specialHours: [{ date: '2027-01-18', intervals: [] }],
  });

  const schedule = listWeekSchedule(pharmacy, parseMoscowTime('01-17 12:00'));

  assert.deepEqual(schedule[0], {
    weekday: 1,
    intervals: [],
    isToday: false,
    isSpecial: true,
  });
  assert.deepEqual(schedule[6], {
    weekday: 7,
    intervals: [{ open: '08:00', close: '22:00' }],
    isToday: true,
    isSpecial: false,
  });
});

test('upcoming special hours start from the Moscow date', () => {
  const pharmacy = createPharmacy({
    specialHours: [
      { date: '2027-01-06', intervals: [] },
      { date: '2027-01-07', intervals: [] },
    ],
  });

  assert.deepEqual(
    listUpcomingSpecialHours(pharmacy, parseMoscowTime('01-07 00:30')),
    [{ date: '2027-01-07', intervals: [] }],
  );
});
