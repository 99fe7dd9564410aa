import assert from 'node:assert/strict';
import { test } from 'node:test';
import { courseFieldsSchema } from '@calendula/domain/schemas/courses.js';
import { buildCourse } from '../support/calendarData.js';

const THIRTEEN_TIMES = Array.from(
  { length: 13 },
  (_, index) => `${index + 10}:00`,
);

for (const [title, fields, expectedMessage] of [
  ['a blank title', { title: '  ' }, 'required'],
  ['a title of 201 characters', { title: 'я'.repeat(201) }, 'tooLong'],
  ['a duplicate time', { timesOfDay: ['09:00', '09:00'] }, 'duplicateTime'],
  ['no time', { timesOfDay: [] }, 'timeRequired'],
  ['13 times', { timesOfDay: THIRTEEN_TIMES }, 'tooManyTimes'],
  ['the time 24:00', { timesOfDay: ['24:00'] }, 'invalidTime'],
  ['0 days', { days: 0 }, 'invalidCourseDays'],
  ['366 days', { days: 366 }, 'invalidCourseDays'],
  ['1.5 days', { days: 1.5 }, 'invalidCourseDays'],
  ['30 February', { startDate: '2027-02-30' }, 'invalidDate'],
]) {
  test(`rejects a course with ${title}`, () => {
    const { error } = courseFieldsSchema.safeParse(buildCourse(fields));

    assert.equal(error.issues[0].message, expectedMessage);
  });
}

for (const days of [1, 365]) {
  test(`accepts a course of ${days} days`, () => {
    assert.equal(courseFieldsSchema.parse(buildCourse({ days })).days, days);
  });
}

test('sorts the times of a course', () => {
  const { timesOfDay } = courseFieldsSchema.parse(
    buildCourse({ timesOfDay: ['21:00', '09:00'] }),
  );

  assert.deepEqual(timesOfDay, ['09:00', '21:00']);
});
