import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import { buildCourse, buildDoseEvent } from '../../support/calendarData.js';
import { createTestCustomer } from '../../support/factories/accounts.js';
import { syncTestCourses } from '../../support/factories/courses.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

test('a guest cannot sync', async () => {
  assertApiError(
    await server.api.post('/courses/sync', {}),
    401,
    'UNAUTHORIZED',
  );
});

for (const [title, body, expectedField] of [
  [
    'an empty title',
    { courses: [buildCourse({ title: '' })] },
    'courses.0.title',
  ],
  [
    'a NUL in the title',
    { courses: [buildCourse({ title: 'a\0b' })] },
    'courses.0.title',
  ],
  [
    'a duplicate time',
    { courses: [buildCourse({ timesOfDay: ['09:00', '09:00'] })] },
    'courses.0.timesOfDay',
  ],
  ['0 days', { courses: [buildCourse({ days: 0 })] }, 'courses.0.days'],
  ['366 days', { courses: [buildCourse({ days: 366 })] }, 'courses.0.days'],
  [
    'an unknown dose state',
    { doseEvents: [buildDoseEvent({ state: 'lost' })] },
    'doseEvents.0.state',
  ],
  [
    'a dose on 30 February',
    { doseEvents: [buildDoseEvent({ scheduledAt: '2027-02-30T09:00' })] },
    'doseEvents.0.scheduledAt',
  ],
  [
    'a dose time with an offset',
    { doseEvents: [buildDoseEvent({ scheduledAt: '2027-01-14T09:00Z' })] },
    'doseEvents.0.scheduledAt',
  ],
  ['21 courses', { courses: Array(21).fill(buildCourse()) }, 'courses'],
  [
    '501 dose events',
    { doseEvents: Array(501).fill(buildDoseEvent()) },
    'doseEvents',
  ],
  ['a malformed cursor', { cursor: '-1' }, 'cursor'],
]) {
  test(`rejects a sync with ${title}`, async () => {
    const customer = await createTestCustomer(server);

    const response = await customer.api.post('/courses/sync', body);

    assertApiError(response, 400, 'VALIDATION_FAILED');
    assert.equal(response.body.error.details.issues[0].field, expectedField);
  });
}

test('the largest valid batch fits the body limit', async () => {
  const customer = await createTestCustomer(server);
  const id = 'x'.repeat(128);
  const schedule = {
    dose: '№'.repeat(60),
    timesOfDay: Array.from({ length: 12 }, (_, index) => `${index + 10}:00`),
    startDate: '2027-01-01',
    days: 365,
  };
  const course = buildCourse({
    ...schedule,
    id,
    title: '№'.repeat(200),
    pastSchedules: Array(50).fill({
      ...schedule,
      replacedAt: '2027-01-13T12:00',
    }),
  });

  const { status } = await customer.api.post('/courses/sync', {
    courses: Array(20).fill(course),
    doseEvents: Array(500).fill(buildDoseEvent({ courseId: id })),
  });

  assert.equal(status, 200);
});

test('rejects the 1,001st course of an account', async () => {
  const customer = await createTestCustomer(server);
  await server.queryRows(
    `INSERT INTO courses (user_id, id, title, dose, times_of_day, start_date, days, past_schedules, updated_at)
     SELECT $1, number::text, 'Цинк', '', '{09:00}', '2027-01-01', 1, '[]', '2027-01-01'
     FROM generate_series(1, 999) AS number`,
    [customer.id],
  );
  await syncTestCourses(server, { customer, courses: [buildCourse()] });

  const response = await customer.api.post('/courses/sync', {
    courses: [buildCourse({ id: 'zinc' })],
  });

  assertApiError(response, 422, 'TOO_MANY_COURSES');
});

test('past the upload limit a customer can read but not write', async () => {
  const customer = await createTestCustomer(server);
  await syncTestCourses(server, { customer, courses: [buildCourse()] });
  await server.queryRows(
    "UPDATE rate_limits SET points = 1000 WHERE key LIKE 'courseUpload:%'",
  );

  const response = await customer.api.post('/courses/sync', {
    doseEvents: [buildDoseEvent()],
  });

  assertApiError(response, 429, 'RATE_LIMITED');
  assert.equal((await syncTestCourses(server, { customer })).courses.length, 1);
});
