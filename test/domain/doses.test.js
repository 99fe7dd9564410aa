import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listUnsyncedDoseEvents } from '@calendula/domain/doseLog.js';
import {
  getDayStatus,
  getDoseStatus,
  listDayDoses,
  listNextDoses,
} from '@calendula/domain/doses.js';
import { parseLocalDateTime } from '@calendula/domain/localTime.js';
import {
  buildCalendar,
  buildCourse,
  buildDoseEvent,
} from '../support/calendarData.js';

function describeDoses(doses) {
  return doses.map(({ scheduledAt, courseId }) => `${scheduledAt} ${courseId}`);
}

test('a three-day course has a dose on each of its days and on no other', () => {
  const doseCounts = [13, 14, 15, 16, 17].map(
    day => listDayDoses(buildCalendar(), `2027-01-${day}`).length,
  );

  assert.deepEqual(doseCounts, [0, 1, 1, 1, 0]);
});

test('a 365-day course counts 29 February', () => {
  const calendar = buildCalendar({
    courses: [buildCourse({ startDate: '2028-01-01', days: 365 })],
  });

  assert.equal(listDayDoses(calendar, '2028-12-30').length, 1);
  assert.equal(listDayDoses(calendar, '2028-12-31').length, 0);
});

test("orders a day's doses by time, then by title", () => {
  const calendar = buildCalendar({
    courses: [
      buildCourse({ timesOfDay: ['08:00', '09:00'] }),
      buildCourse({ id: 'aquadetrim', title: 'Аквадетрим' }),
    ],
  });

  assert.deepEqual(describeDoses(listDayDoses(calendar, '2027-01-14')), [
    '2027-01-14T08:00 magne',
    '2027-01-14T09:00 aquadetrim',
    '2027-01-14T09:00 magne',
  ]);
});

for (const [time, expected] of [
  ['08:59', 'upcoming'],
  ['09:00', 'due'],
  ['09:59', 'due'],
  ['10:00', 'overdue'],
]) {
  test(`a pending 09:00 dose is ${expected} at ${time}`, () => {
    const dose = { scheduledAt: '2027-01-14T09:00', state: 'pending' };

    assert.equal(
      getDoseStatus(dose, parseLocalDateTime(`2027-01-14T${time}`)),
      expected,
    );
  });
}

for (const [stateByTime, expected] of [
  [{}, 'empty'],
  [{ '21:00': 'pending' }, 'pending'],
  [{ '09:00': 'taken', '21:00': 'pending' }, 'partial'],
  [{ '09:00': 'pending', '21:00': 'taken' }, 'overdue'],
  [{ '09:00': 'skipped', '21:00': 'taken' }, 'skipped'],
  [{ '09:00': 'taken', '21:00': 'taken' }, 'taken'],
]) {
  test(`a day with ${JSON.stringify(stateByTime)} is ${expected} at noon`, () => {
    const doses = Object.entries(stateByTime).map(([time, state]) => ({
      scheduledAt: `2027-01-14T${time}`,
      state,
    }));

    assert.equal(
      getDayStatus(doses, parseLocalDateTime('2027-01-14T12:00')),
      expected,
    );
  });
}

for (const [title, now, doseEvents, expected] of [
  ['is the due one', '2027-01-14T09:30', [], ['2027-01-14T09:00 magne']],
  [
    'follows an overdue one',
    '2027-01-14T10:00',
    [],
    ['2027-01-15T09:00 magne'],
  ],
  [
    'follows one taken early',
    '2027-01-14T08:00',
    [buildDoseEvent()],
    ['2027-01-15T09:00 magne'],
  ],
  ['is absent after the course', '2027-01-16T10:00', [], []],
]) {
  test(`the next dose ${title}`, () => {
    const doses = listNextDoses(
      buildCalendar({ doseEvents }),
      parseLocalDateTime(now),
    );

    assert.deepEqual(describeDoses(doses), expected);
  });
}

test('lists at most maxCount unsynced dose events', () => {
  const { doseLog } = buildCalendar({
    doseEvents: [
      buildDoseEvent({ isSynced: true }),
      buildDoseEvent({ scheduledAt: '2027-01-15T09:00', state: 'skipped' }),
      buildDoseEvent({ scheduledAt: '2027-01-16T09:00' }),
    ],
  });

  assert.deepEqual(listUnsyncedDoseEvents(doseLog, 1), [
    {
      courseId: 'magne',
      scheduledAt: '2027-01-15T09:00',
      state: 'skipped',
      updatedAt: '2027-01-10T12:00:00.000Z',
      isSynced: false,
    },
  ]);
});
