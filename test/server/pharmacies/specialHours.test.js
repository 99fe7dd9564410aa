import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import { createTestStaff } from '../../support/factories/accounts.js';
import {
  createTestPharmacy,
  createTestSpecialHours,
} from '../../support/factories/pharmacies.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const PATH = '/staff/special-hours';
const SHORT_DAY = [{ open: '10:00', close: '16:00' }];

const server = await setUpTestServer();
const admin = await createTestStaff(server);

beforeEach(() => server.queryRows('TRUNCATE special_hours, staff_actions'));

function setSpecialHours(fields) {
  return admin.api.put(PATH, {
    pharmacyId: null,
    date: '2027-02-23',
    intervals: [],
    ...fields,
  });
}

async function getPublicSpecialHours({ id }) {
  const { body } = await server.api.get('/pharmacies');

  return body.items.find(item => item.id === id).specialHours;
}

test('applies chain-wide hours to a pharmacy added later', async () => {
  await setSpecialHours({ intervals: SHORT_DAY });

  const pharmacy = await createTestPharmacy(server);

  assert.deepEqual(await getPublicSpecialHours(pharmacy), [
    { date: '2027-02-23', intervals: SHORT_DAY },
  ]);
});

test("prefers a pharmacy's own hours to the chain's, for that pharmacy only", async () => {
  const pharmacy = await createTestPharmacy(server);
  const otherPharmacy = await createTestPharmacy(server);

  await setSpecialHours({ pharmacyId: pharmacy.id, intervals: SHORT_DAY });
  await setSpecialHours({ intervals: [] });

  assert.deepEqual(await getPublicSpecialHours(pharmacy), [
    { date: '2027-02-23', intervals: SHORT_DAY },
  ]);
  assert.deepEqual(await getPublicSpecialHours(otherPharmacy), [
    { date: '2027-02-23', intervals: [] },
  ]);
});

test('replaces the hours already set for the date', async () => {
  const { id } = (await setSpecialHours({ intervals: [] })).body;

  await setSpecialHours({ intervals: SHORT_DAY });

  assert.deepEqual((await admin.api.get(PATH)).body.items, [
    { id, pharmacyId: null, date: '2027-02-23', intervals: SHORT_DAY },
  ]);
});

test("keeps yesterday's hours, which may run past midnight, and drops older ones", async () => {
  const pharmacy = await createTestPharmacy(server);
  await createTestSpecialHours(server, { pharmacy, date: '2027-01-12' });
  await createTestSpecialHours(server, { pharmacy, date: '2027-01-13' });

  assert.deepEqual(await getPublicSpecialHours(pharmacy), [
    { date: '2027-01-13', intervals: [] },
  ]);
});

test('stores a closing time of 24:00 as 00:00', async () => {
  const { body } = await setSpecialHours({
    intervals: [{ open: '08:00', close: '24:00' }],
  });

  assert.deepEqual(body.intervals, [{ open: '08:00', close: '00:00' }]);
});

test('restores the usual hours on deletion', async () => {
  const pharmacy = await createTestPharmacy(server);
  const { id } = (await setSpecialHours()).body;

  await admin.api.delete(`${PATH}/${id}`);

  assert.deepEqual(await getPublicSpecialHours(pharmacy), []);
});

test('returns 404 for deleting unknown hours', async () => {
  assertApiError(
    await admin.api.delete(`${PATH}/999999`),
    404,
    'SPECIAL_HOURS_NOT_FOUND',
  );
});

test('records each change', async () => {
  const { id } = (await setSpecialHours()).body;
  await admin.api.delete(`${PATH}/${id}`);

  assert.deepEqual(
    await server.queryRows(
      'SELECT action, entity_id AS id FROM staff_actions ORDER BY action DESC',
    ),
    [
      { action: 'specialHours.set', id },
      { action: 'specialHours.delete', id },
    ],
  );
});

for (const [title, fields, status, code] of [
  [
    'an omitted pharmacyId',
    { pharmacyId: undefined },
    400,
    'VALIDATION_FAILED',
  ],
  ['an unknown pharmacy', { pharmacyId: '999999' }, 404, 'PHARMACY_NOT_FOUND'],
  [
    'a date that does not exist',
    { date: '2027-02-30' },
    400,
    'VALIDATION_FAILED',
  ],
  [
    'a past date',
    { date: '2027-01-13' },
    422,
    'SPECIAL_HOURS_DATE_OUT_OF_RANGE',
  ],
  [
    'a date years ahead',
    { date: '2072-01-13' },
    422,
    'SPECIAL_HOURS_DATE_OUT_OF_RANGE',
  ],
  [
    'a time that is not text',
    { intervals: [{ open: 8, close: '16:00' }] },
    400,
    'VALIDATION_FAILED',
  ],
  [
    'overlapping intervals',
    { intervals: [...SHORT_DAY, { open: '15:00', close: '18:00' }] },
    400,
    'VALIDATION_FAILED',
  ],
]) {
  test(`rejects ${title}`, async () => {
    assertApiError(await setSpecialHours(fields), status, code);
  });
}

for (const [method, path] of [
  ['GET', PATH],
  ['PUT', PATH],
  ['DELETE', `${PATH}/1`],
]) {
  test(`denies ${method} ${path} to a pharmacist`, async () => {
    const { api } = await createTestStaff(server, { role: 'pharmacist' });

    assertApiError(await api.sendRequest(method, path), 403, 'FORBIDDEN');
  });
}
