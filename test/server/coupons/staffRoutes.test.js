import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, countStatuses } from '../../support/assertions.js';
import {
  createTestCustomer,
  createTestStaff,
} from '../../support/factories/accounts.js';
import { createTestCoupon } from '../../support/factories/loyalty.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();
const admin = await createTestStaff(server);

function postCoupon(fields) {
  return admin.api.post('/staff/coupons', {
    code: 'NEW',
    title: 'Скидка',
    discountType: 'percent',
    value: 10,
    validUntil: '2027-01-31',
    ...fields,
  });
}

test('creates a general coupon with no minimum by default', async () => {
  const { status, body } = await postCoupon({ code: ' лето-5 ' });

  assert.deepEqual(
    [status, body.code, body.minTotalKopecks, body.personal, body.listed],
    [201, 'ЛЕТО-5', 0, false, true],
  );
});

test('rejects a code that differs from another only in case', async () => {
  await postCoupon({ code: 'TAKEN' });

  assertApiError(await postCoupon({ code: 'taken' }), 409, 'COUPON_CODE_TAKEN');
});

test('rejects a personal coupon for an unknown card', async () => {
  assertApiError(
    await postCoupon({ cardBarcode: '2401739058269' }),
    404,
    'CARD_NOT_FOUND',
  );
});

for (const fields of [
  { code: ' ' },
  { code: 'A/B' },
  { title: '' },
  { value: 0 },
  { value: 101 },
  { discountType: 'gift' },
  { minTotalKopecks: -1 },
  { validUntil: '31.01.2027' },
  { cardBarcode: '' },
]) {
  test(`rejects a coupon with ${JSON.stringify(fields)}`, async () => {
    assertApiError(await postCoupon(fields), 400, 'VALIDATION_FAILED');
  });
}

test('pages the coupons that match a query, newest first', async () => {
  for (const code of ['PAGE-B', 'PAGE-A', 'OTHER', 'PAGE-C']) {
    await createTestCoupon(server, { code });
  }

  const path = '/staff/coupons?query=page&limit=2';
  const { body: firstPage } = await admin.api.get(path);
  const { body: lastPage } = await admin.api.get(
    `${path}&cursor=${firstPage.nextCursor}`,
  );

  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(({ code }) => code),
    ['PAGE-C', 'PAGE-A', 'PAGE-B'],
  );
});

test('counts the orders that use a coupon', async () => {
  const { customer, cart } = await createPickupFixture(server);
  const { code } = await createTestCoupon(server);
  await createTestOrder(server, {
    customer,
    cart: { ...cart, couponCode: code },
  });

  const { body } = await admin.api.get(`/staff/coupons?query=${code}`);

  assert.equal(body.items[0].redemptionCount, 1);
});

test('changes only the given fields', async () => {
  const coupon = await createTestCoupon(server, {
    customer: await createTestCustomer(server),
    minTotalKopecks: 500,
    listed: false,
  });

  const { body } = await admin.api.patch(`/staff/coupons/${coupon.code}`, {
    validUntil: '2027-03-01',
  });

  assert.deepEqual(body, { ...coupon, validUntil: '2027-03-01' });
});

test('rejects a change of type that makes the stored value over 100%', async () => {
  const { code } = await createTestCoupon(server, {
    discountType: 'fixed',
    value: 30_000,
  });

  assertApiError(
    await admin.api.patch(`/staff/coupons/${code}`, {
      discountType: 'percent',
    }),
    400,
    'VALIDATION_FAILED',
  );
});

test('keeps the discount of an order whose coupon is deleted', async () => {
  const { customer, cart } = await createPickupFixture(server);
  await createTestCoupon(server, { code: 'ОСЕНЬ' });
  const order = await createTestOrder(server, {
    customer,
    cart: { ...cart, couponCode: 'ОСЕНЬ' },
  });

  const { status } = await admin.api.delete('/staff/coupons/осень');

  const { body } = await customer.api.get(`/orders/${order.id}`);
  assert.deepEqual(
    [status, body.couponCode, body.discountKopecks],
    [200, 'ОСЕНЬ', 5000],
  );
});

test('returns 404 for a deleted coupon', async () => {
  const { code } = await createTestCoupon(server);
  await admin.api.delete(`/staff/coupons/${code}`);

  assertApiError(
    await admin.api.patch(`/staff/coupons/${code}`, {}),
    404,
    'COUPON_NOT_FOUND',
  );
});

for (const role of ['pos', 'pharmacist']) {
  test(`denies every coupon route to the ${role} role`, async () => {
    const { api } = await createTestStaff(server, { role });

    const responses = await Promise.all([
      api.get('/staff/coupons'),
      api.post('/staff/coupons', {}),
      api.patch('/staff/coupons/A', {}),
      api.delete('/staff/coupons/A'),
    ]);

    assert.deepEqual(countStatuses(responses), { 403: 4 });
  });
}
