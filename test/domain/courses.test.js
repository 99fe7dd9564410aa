import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  editCourse,
  getCourseProgress,
  getNextUpdatedAt,
  markCourseDeleted,
} from '@calendula/domain/courses.js';
import { listDayDoses } from '@calendula/domain/doses.js';
import { parseLocalDateTime } from '@calendula/domain/localTime.js';
import { addDays } from '@calendula/domain/moscowTime.js';
import { assertProperty } from '../support/assertProperty.js';
import {
  buildCalendar,
  buildCourse,
  buildDoseEvent,
} from '../support/calendarData.js';

const DATES = Array.from({ length: 14 }, (_, index) =>
  addDays('2027-01-10', index),
);
const TIMES = ['00:00', '09:00', '09:01', '15:00', '23:59'];
const SECOND_DAY_NOON = parseLocalDateTime('2027-01-15T12:00');

function describeDoses(course, doseEvents) {
  const calendar = buildCalendar({ courses: [course], doseEvents });

  return DATES.flatMap(date => listDayDoses(calendar, date)).map(
    ({ scheduledAt, amount, state }) => `${scheduledAt} ${amount} ${state}`,
  );
}

test('an edit keeps the past doses with their amounts and states', () => {
  const course = editCourse(
    buildCourse(),
    { timesOfDay: ['10:00', '20:00'], dose: '1 таблетка' },
    SECOND_DAY_NOON,
  );

  assert.deepEqual(describeDoses(course, [buildDoseEvent()]), [
    '2027-01-14T09:00 2 таблетки taken',
    '2027-01-15T09:00 2 таблетки pending',
    '2027-01-15T20:00 1 таблетка pending',
    '2027-01-16T10:00 1 таблетка pending',
    '2027-01-16T20:00 1 таблетка pending',
  ]);
});

test('a deletion removes the future doses only', () => {
  const course = markCourseDeleted(buildCourse(), SECOND_DAY_NOON);

  assert.deepEqual(describeDoses(course, [buildDoseEvent()]), [
    '2027-01-14T09:00 2 таблетки taken',
    '2027-01-15T09:00 2 таблетки pending',
  ]);
});

test('a dose that was taken early outlives the deletion of its course', () => {
  const course = markCourseDeleted(
    buildCourse(),
    parseLocalDateTime('2027-01-14T08:00'),
  );

  assert.deepEqual(describeDoses(course, [buildDoseEvent()]), [
    '2027-01-14T09:00 2 таблетки taken',
  ]);
});

test('a change of the title alone adds no past schedule', () => {
  const course = editCourse(
    buildCourse(),
    { title: 'Магний' },
    SECOND_DAY_NOON,
  );

  assert.deepEqual(course.pastSchedules, []);
});

test('a course that has not begun can be moved into the past', () => {
  const course = editCourse(
    buildCourse({ startDate: '2027-01-20' }),
    { startDate: '2027-01-14', days: 1 },
    SECOND_DAY_NOON,
  );

  assert.deepEqual(describeDoses(course), [
    '2027-01-14T09:00 2 таблетки pending',
  ]);
});

test('an edit takes effect after an earlier one made with a clock a year ahead', () => {
  const skewedCourse = editCourse(
    buildCourse(),
    { timesOfDay: ['10:00'] },
    parseLocalDateTime('2028-01-15T12:00'),
  );

  const course = editCourse(
    skewedCourse,
    { timesOfDay: ['11:00'] },
    SECOND_DAY_NOON,
  );

  assert.equal(
    describeDoses(course).at(-1),
    '2027-01-16T11:00 2 таблетки pending',
  );
});

test('a course keeps its last 50 past schedules', () => {
  let course = buildCourse();
  for (let days = 101; days <= 160; days += 1) {
    course = editCourse(course, { days }, SECOND_DAY_NOON);
  }

  assert.equal(course.pastSchedules.length, 50);
  assert.equal(course.pastSchedules[0].days, 110);
});

test('a change made with a slow clock is later than the version that it replaces', () => {
  const updatedAt = getNextUpdatedAt(
    { updatedAt: '2027-01-14T10:00:00.000Z' },
    new Date('2020-01-01T00:00:00Z'),
  );

  assert.equal(updatedAt, '2027-01-14T10:00:00.001Z');
});

for (const [today, expected] of [
  ['2027-01-13', { status: 'upcoming', dayNumber: 0 }],
  ['2027-01-14', { status: 'active', dayNumber: 1 }],
  ['2027-01-16', { status: 'active', dayNumber: 3 }],
  ['2027-01-17', { status: 'finished', dayNumber: 3 }],
]) {
  test(`a three-day course from 2027-01-14 is ${expected.status} on ${today}`, () => {
    assert.deepEqual(getCourseProgress(buildCourse(), today), expected);
  });
}

test('each edit in a sequence keeps the past and replaces the future', () => {
  const editArbitrary = fc
    .record({
      date: fc.constantFrom(...DATES.slice(5, 10)),
      time: fc.constantFrom(...TIMES),
      schedule: fc.record({
        dose: fc.constantFrom('1', '2'),
        timesOfDay: fc.subarray(TIMES, { minLength: 1 }),
        startDate: fc.constantFrom(...DATES),
        days: fc.integer({ min: 1, max: 10 }),
      }),
    })
    .map(({ date, time, schedule }) => ({
      editedAt: `${date}T${time}`,
      schedule,
    }));

  assertProperty(
    fc.array(editArbitrary, { minLength: 1, maxLength: 4 }),
    edits => {
      let course = buildCourse();

      for (const { editedAt, schedule } of edits.toSorted((first, second) =>
        first.editedAt.localeCompare(second.editedAt),
      )) {
        const isPast = text => text.slice(0, editedAt.length) <= editedAt;
        const expected = [
          ...describeDoses(course).filter(isPast),
          ...describeDoses(buildCourse(schedule)).filter(text => !isPast(text)),
        ];

        course = editCourse(course, schedule, parseLocalDateTime(editedAt));

        assert.deepEqual(describeDoses(course), expected);
      }
    },
  );
});
