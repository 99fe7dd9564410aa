import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@calendula/domain/moscowTime.js';
import { buildCourse, buildDoseEvent } from '../../support/calendarData.js';
import { deleteTestAccount } from '../../support/factories/accountDeletion.js';
import { createTestCustomer } from '../../support/factories/accounts.js';
import {
  createTestCourse,
  syncTestCourses,
} from '../../support/factories/courses.js';
import { createTestProduct } from '../../support/factories/products.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const EARLIER = '2027-01-14T09:00:00.000Z';
const LATER = '2027-01-14T10:00:00.000Z';
const SERVER_NOW = '2027-01-14T11:20:00.000Z';
const NEXT_YEAR = '2028-01-14T11:20:00.000Z';

const server = await setUpTestServer();

/** Returns a function that syncs for a new customer. */
async function createSyncClient() {
  const customer = await createTestCustomer(server);

  return body => syncTestCourses(server, { customer, ...body });
}

function buildDailyEvents(count, time) {
  return Array.from({ length: count }, (_, index) =>
    buildDoseEvent({ scheduledAt: `${addDays('2027-01-14', index)}T${time}` }),
  );
}

test('another device receives a course with its product and its dose events', async () => {
  const customer = await createTestCustomer(server);
  const product = await createTestProduct(server);
  const course = buildCourse({
    productId: product.id,
    pastSchedules: [
      {
        dose: '',
        timesOfDay: ['08:00'],
        startDate: '2027-01-13',
        days: 3,
        replacedAt: '2027-01-13T12:00',
      },
    ],
  });
  await syncTestCourses(server, {
    customer,
    courses: [course],
    doseEvents: [buildDoseEvent()],
  });

  const { courses, doseEvents } = await syncTestCourses(server, { customer });

  assert.deepEqual(courses, [
    {
      ...course,
      userId: customer.id,
      product: { form: 'Таблетки', images: [] },
    },
  ]);
  assert.deepEqual(doseEvents, [buildDoseEvent()]);
});

test('stores a course of an unknown product as free text', async () => {
  const sendSync = await createSyncClient();

  const { courses } = await sendSync({
    courses: [buildCourse({ productId: '999999' })],
  });

  assert.deepEqual([courses[0].productId, courses[0].product], [null, null]);
});

test('returns only the changes after the cursor', async () => {
  const sendSync = await createSyncClient();
  const { cursor } = await sendSync({ courses: [buildCourse()] });
  await sendSync({ doseEvents: [buildDoseEvent()] });

  const { courses, doseEvents } = await sendSync({ cursor });

  assert.deepEqual([courses.length, doseEvents.length], [0, 1]);
});

test('keeps the cursor when nothing has changed', async () => {
  const sendSync = await createSyncClient();
  const { cursor } = await sendSync({ courses: [buildCourse()] });

  assert.deepEqual(await sendSync({ cursor }), {
    cursor,
    hasMore: false,
    courses: [],
    doseEvents: [],
  });
});

test('returns the changes in pages of 1,000', async () => {
  const sendSync = await createSyncClient();
  await sendSync({
    courses: [buildCourse()],
    doseEvents: buildDailyEvents(500, '09:00'),
  });

  const firstPage = await sendSync({
    doseEvents: buildDailyEvents(500, '21:00'),
  });
  const secondPage = await sendSync({ cursor: firstPage.cursor });

  assert.deepEqual(
    [firstPage, secondPage].map(page => [
      page.courses.length,
      page.doseEvents.length,
      page.hasMore,
    ]),
    [
      [1, 999, true],
      [0, 1, false],
    ],
  );
});

for (const [title, stored, sent, expectedDose] of [
  [
    'a later edit replaces an earlier one',
    { updatedAt: EARLIER },
    { updatedAt: LATER },
    'sent',
  ],
  [
    'an earlier edit loses, and its sender receives the winner',
    { updatedAt: LATER },
    { updatedAt: EARLIER },
    'stored',
  ],
  [
    'a later edit does not restore a deleted course',
    { updatedAt: EARLIER, deletedAt: '2027-01-14T12:00' },
    { updatedAt: LATER },
    'stored',
  ],
  [
    'an earlier deletion wins against a later edit',
    { updatedAt: LATER },
    { updatedAt: EARLIER, deletedAt: '2027-01-14T12:00' },
    'sent',
  ],
  [
    'an edit dated next year does not block later edits',
    { updatedAt: NEXT_YEAR },
    { updatedAt: SERVER_NOW },
    'sent',
  ],
]) {
  test(title, async () => {
    const sendSync = await createSyncClient();
    const { cursor } = await sendSync({
      courses: [buildCourse({ ...stored, dose: 'stored' })],
    });

    const { courses } = await sendSync({
      cursor,
      courses: [buildCourse({ ...sent, dose: 'sent' })],
    });

    assert.deepEqual(
      courses.map(course => course.dose),
      [expectedDose],
    );
  });
}

for (const [title, storedAt, sentAt, expectedState] of [
  ['a later mark replaces an earlier one', EARLIER, LATER, 'skipped'],
  [
    'an earlier mark loses, and its sender receives the winner',
    LATER,
    EARLIER,
    'taken',
  ],
  [
    'a mark dated next year does not block later marks',
    NEXT_YEAR,
    SERVER_NOW,
    'skipped',
  ],
]) {
  test(title, async () => {
    const sendSync = await createSyncClient();
    const { cursor } = await sendSync({
      courses: [buildCourse()],
      doseEvents: [buildDoseEvent({ state: 'taken', updatedAt: storedAt })],
    });

    const { doseEvents } = await sendSync({
      cursor,
      doseEvents: [buildDoseEvent({ state: 'skipped', updatedAt: sentAt })],
    });

    assert.deepEqual(
      doseEvents.map(event => event.state),
      [expectedState],
    );
  });
}

test('lowers a future deletedAt to the present time of the easternmost zone', async () => {
  const sendSync = await createSyncClient();

  const { courses } = await sendSync({
    courses: [buildCourse({ deletedAt: '2028-01-14T14:20' })],
  });

  assert.equal(courses[0].deletedAt, '2027-01-15T01:20');
});

test('takes the later of two versions in one request', async () => {
  const sendSync = await createSyncClient();

  const { courses, doseEvents } = await sendSync({
    courses: [buildCourse({ days: 9, updatedAt: LATER }), buildCourse()],
    doseEvents: [
      buildDoseEvent(),
      buildDoseEvent({ state: 'skipped', updatedAt: LATER }),
    ],
  });

  assert.deepEqual(
    courses.map(course => course.days),
    [9],
  );
  assert.deepEqual(
    doseEvents.map(event => event.state),
    ['skipped'],
  );
});

test('devices that sync concurrently each receive every change', async () => {
  const sendSync = await createSyncClient();
  const events = buildDailyEvents(12, '09:00');

  const firstPages = await runConcurrently(12, index =>
    sendSync({ courses: [buildCourse()], doseEvents: [events[index]] }),
  );

  for (const firstPage of firstPages) {
    const secondPage = await sendSync({ cursor: firstPage.cursor });

    assert.equal(
      firstPage.doseEvents.length + secondPage.doseEvents.length,
      12,
    );
  }
});

test("a customer can neither read nor mark another customer's course", async () => {
  const [sendOwnerSync, sendOtherSync] = await runConcurrently(
    2,
    createSyncClient,
  );
  await sendOwnerSync({ courses: [buildCourse()] });

  const { courses, doseEvents } = await sendOtherSync({
    doseEvents: [buildDoseEvent()],
  });

  assert.deepEqual([courses, doseEvents], [[], []]);
  assert.deepEqual((await sendOwnerSync()).doseEvents, []);
});

test("a course with the id of another customer's course leaves that one unchanged", async () => {
  const [sendOwnerSync, sendOtherSync] = await runConcurrently(
    2,
    createSyncClient,
  );
  await sendOwnerSync({ courses: [buildCourse()] });

  await sendOtherSync({
    courses: [buildCourse({ title: 'Цинк', updatedAt: LATER })],
  });

  assert.equal((await sendOwnerSync()).courses[0].title, 'Магне B6');
});

test('account deletion erases the courses and the dose events', async () => {
  const customer = await createTestCustomer(server);
  await createTestCourse(server, { customer });

  await deleteTestAccount(server, { customer });

  const rows = await server.queryRows(
    `SELECT id FROM courses WHERE user_id = $1
     UNION ALL
     SELECT course_id FROM dose_events WHERE user_id = $1`,
    [customer.id],
  );
  assert.deepEqual(rows, []);
});
