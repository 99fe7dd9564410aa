import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { editCourse, markCourseDeleted } from '@calendula/domain/courses.js';
import { listDayDoses } from '@calendula/domain/doses.js';
import { getLocalDateTime } from '@calendula/domain/localTime.js';
import { addDays } from '@calendula/domain/moscowTime.js';
import {
  calculateSnoozeTimestamp,
  listDueReminders,
  planReminders,
} from '@calendula/domain/reminders.js';
import { assertProperty } from '../support/assertProperty.js';
import {
  buildCalendar,
  buildCourse,
  buildDoseEvent,
  buildYearLongCourses,
} from '../support/calendarData.js';

const NOW = new Date('2027-01-14T08:00:00+03:00');
const SNOOZE = {
  courseId: 'magne',
  scheduledAt: '2027-01-14T09:00',
  timestamp: Date.parse('2027-01-14T09:15:00+03:00'),
};
const SNOOZED_AT = new Date('2027-01-14T09:00:20+03:00');

beforeEach(() => {
  process.env.TZ = 'Europe/Moscow';
});

function listLocalTimes(reminders) {
  return reminders.map(({ timestamp }) =>
    getLocalDateTime(new Date(timestamp)),
  );
}

function listUtcTimes(reminders) {
  return reminders.map(({ timestamp }) => new Date(timestamp).toISOString());
}

function planCourses(courses, now = NOW) {
  return planReminders(buildCalendar({ courses }), now);
}

test('plans a reminder for each future dose', () => {
  assert.deepEqual(listLocalTimes(planCourses([buildCourse()])), [
    '2027-01-14T09:00',
    '2027-01-15T09:00',
    '2027-01-16T09:00',
  ]);
});

test('plans no reminder for the minute that has begun', () => {
  const reminders = planCourses(
    [buildCourse({ days: 1 })],
    new Date('2027-01-14T09:00:00+03:00'),
  );

  assert.deepEqual(reminders, []);
});

test('merges the doses of one minute', () => {
  const reminders = planCourses([
    buildCourse({ days: 1 }),
    buildCourse({ id: 'zinc', title: 'Цинк', days: 1 }),
  ]);

  assert.deepEqual(
    reminders.map(({ doses }) => doses.map(dose => dose.courseId)),
    [['magne', 'zinc']],
  );
});

test('plans the nearest 45 reminders of ten year-long courses', () => {
  const times = listLocalTimes(planCourses(buildYearLongCourses(10)));

  assert.deepEqual(
    [times.length, times[0], times.at(-1)],
    [45, '2027-01-14T08:01', '2027-01-15T08:05'],
  );
});

for (const [days, expectedIndex] of [
  [45, -1],
  [46, 44],
]) {
  test(`the truncation flag of a ${days}-dose course is at index ${expectedIndex}`, () => {
    const reminders = planCourses([buildCourse({ days })]);

    assert.equal(
      reminders.findIndex(reminder => reminder.isPlanTruncated),
      expectedIndex,
    );
  });
}

test('plans a course that starts in a year', () => {
  const reminders = planCourses([
    buildCourse({ startDate: '2028-01-14', days: 1 }),
  ]);

  assert.deepEqual(listLocalTimes(reminders), ['2028-01-14T09:00']);
});

for (const state of ['taken', 'skipped']) {
  test(`plans no reminder for a dose that is ${state} early`, () => {
    const reminders = planReminders(
      buildCalendar({ doseEvents: [buildDoseEvent({ state })] }),
      NOW,
    );

    assert.deepEqual(listLocalTimes(reminders), [
      '2027-01-15T09:00',
      '2027-01-16T09:00',
    ]);
  });
}

test('plans the new times of an edited course only', () => {
  const now = new Date('2027-01-15T08:00:00+03:00');
  const course = editCourse(buildCourse(), { timesOfDay: ['10:30'] }, now);

  assert.deepEqual(listLocalTimes(planCourses([course], now)), [
    '2027-01-15T10:30',
    '2027-01-16T10:30',
  ]);
});

test('plans nothing for a course that a device with a fast clock has deleted', () => {
  const course = markCourseDeleted(
    buildCourse(),
    new Date('2028-01-01T00:00:00Z'),
  );

  assert.deepEqual(planCourses([course]), []);
});

test('09:00 stays 09:00 after a flight', () => {
  const course = buildCourse({ startDate: '2027-01-15', days: 1 });

  const moscowTimes = listUtcTimes(planCourses([course]));
  process.env.TZ = 'Asia/Vladivostok';
  const vladivostokTimes = listUtcTimes(planCourses([course]));

  assert.deepEqual(moscowTimes, ['2027-01-15T06:00:00.000Z']);
  assert.deepEqual(vladivostokTimes, ['2027-01-14T23:00:00.000Z']);
});

for (const [title, startDate, expected] of [
  [
    'skips',
    '2027-03-28',
    ['2027-03-28T01:30:00.000Z', '2027-03-29T00:30:00.000Z'],
  ],
  [
    'repeats',
    '2027-10-31',
    ['2027-10-31T00:30:00.000Z', '2027-11-01T01:30:00.000Z'],
  ],
]) {
  test(`reminds once of a time that daylight saving ${title}`, () => {
    process.env.TZ = 'Europe/Berlin';

    const reminders = planCourses([
      buildCourse({ startDate, days: 2, timesOfDay: ['02:30'] }),
    ]);

    assert.deepEqual(listUtcTimes(reminders), expected);
  });
}

test('a snooze ends on the minute, 15 minutes later', () => {
  assert.equal(
    calculateSnoozeTimestamp(SNOOZED_AT),
    Date.parse('2027-01-14T09:15:00+03:00'),
  );
});

test('merges a snoozed dose with the doses of its new minute', () => {
  const calendar = buildCalendar({
    courses: [
      buildCourse(),
      buildCourse({ id: 'zinc', timesOfDay: ['09:15'] }),
    ],
    snoozes: [SNOOZE],
  });

  const [{ doses }] = planReminders(calendar, SNOOZED_AT);

  assert.deepEqual(
    doses.map(dose => dose.scheduledAt),
    ['2027-01-14T09:00', '2027-01-14T09:15'],
  );
});

test('drops the snooze of a dose that has been taken', () => {
  const calendar = buildCalendar({
    doseEvents: [buildDoseEvent()],
    snoozes: [SNOOZE],
  });

  assert.equal(
    listLocalTimes(planReminders(calendar, SNOOZED_AT))[0],
    '2027-01-15T09:00',
  );
});

test('drops the snooze of a deleted course', () => {
  const calendar = buildCalendar({
    courses: [markCourseDeleted(buildCourse(), SNOOZED_AT)],
    snoozes: [SNOOZE],
  });

  assert.deepEqual(planReminders(calendar, SNOOZED_AT), []);
});

test("yesterday's pending dose is still due after midnight", () => {
  const reminders = listDueReminders(
    buildCalendar(),
    new Date('2027-01-16T00:05:00+03:00'),
  );

  assert.deepEqual(listLocalTimes(reminders), ['2027-01-15T09:00']);
});

test('the plan holds every dose of the first 45 future minutes', () => {
  const dates = Array.from({ length: 40 }, (_, index) =>
    addDays('2027-01-10', index),
  );
  const scheduleArbitrary = fc.record({
    timesOfDay: fc.subarray(['00:00', '08:00', '08:01', '15:00', '23:59'], {
      minLength: 1,
    }),
    startDate: fc.constantFrom(...dates.slice(0, 10)),
    days: fc.integer({ min: 1, max: 30 }),
  });
  const describeDose = ({ scheduledAt, courseId }) =>
    `${scheduledAt} ${courseId}`;

  assertProperty(fc.array(scheduleArbitrary, { maxLength: 3 }), schedules => {
    const courses = schedules.map((schedule, index) =>
      buildCourse({ ...schedule, id: `course-${index}` }),
    );
    const futureDoses = dates
      .flatMap(date => listDayDoses(buildCalendar({ courses }), date))
      .filter(dose => dose.scheduledAt > '2027-01-14T08:00');
    const minutes = [
      ...new Set(futureDoses.map(dose => dose.scheduledAt)),
    ].slice(0, 45);

    assert.deepEqual(
      planCourses(courses).flatMap(({ doses }) => doses.map(describeDose)),
      futureDoses
        .filter(dose => minutes.includes(dose.scheduledAt))
        .map(describeDose),
    );
  });
});
