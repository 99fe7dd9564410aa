import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY } from '@calendula/domain/moscowTime.js';
import { getSuccessBody } from '../../../dev/createApiClient.js';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestCustomer,
  createTestSession,
} from '../../support/factories/accounts.js';
import { createTestCoupon } from '../../support/factories/loyalty.js';
import {
  createPickupFixture,
  createTestOrder,
  submitOrder,
} from '../../support/factories/orders.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createCouponFixture(couponFields) {
  const { customer, cart } = await createPickupFixture(server, {
    priceKopecks: 200_000,
  });
  const coupon = await createTestCoupon(server, couponFields);

  return { customer, cart: { ...cart, couponCode: coupon.code } };
}

async function requestQuote({ customer, cart }) {
  const session = await createTestSession(server, customer);

  return getSuccessBody(await session.api.post('/cart/quote', cart));
}

async function findListedCoupon({ customer, cart }) {
  const { body } = await customer.api.get('/coupons');

  return body.items.find(({ code }) => code === cart.couponCode);
}

test('lists a general coupon with its terms', async () => {
  const fixture = await createCouponFixture({
    code: 'ЗИМА10',
    minTotalKopecks: 100_000,
  });

  assert.deepEqual(await findListedCoupon(fixture), {
    code: 'ЗИМА10',
    title: 'Скидка на заказ',
    discountType: 'percent',
    value: 10,
    minTotalKopecks: 100_000,
    validUntil: '2027-02-13',
    personal: false,
    used: false,
  });
});

test('omits an expired coupon from the list', async () => {
  const fixture = await createCouponFixture({ validUntil: '2027-01-13' });

  assert.equal(await findListedCoupon(fixture), undefined);
});

test('applies an unlisted coupon without listing it', async () => {
  const fixture = await createCouponFixture({ listed: false });

  assert.equal(await findListedCoupon(fixture), undefined);
  assert.equal((await requestQuote(fixture)).discountKopecks, 20_000);
});

test('ignores the case and surrounding spaces of a code', async () => {
  const { customer, cart } = await createCouponFixture({ code: 'Весна' });

  const quote = await requestQuote({
    customer,
    cart: { ...cart, couponCode: '  веСНа ' },
  });

  assert.equal(quote.discountKopecks, 20_000);
});

test('reports the amount missing to the minimum', async () => {
  const fixture = await createCouponFixture({ minTotalKopecks: 250_050 });

  const { errors } = await requestQuote(fixture);

  assert.match(errors[0].message, /от 2\s500,50\s₽.*ещё на 500,50\s₽/);
});

test('lets a customer use a coupon once', async () => {
  const fixture = await createCouponFixture();
  await createTestOrder(server, { ...fixture, status: 'completed' });

  assertApiError(await submitOrder(server, fixture), 422, 'COUPON_USED');
  assert.equal((await findListedCoupon(fixture)).used, true);
});

test('lets another customer use a general coupon too', async () => {
  const { customer, cart } = await createCouponFixture();
  await createTestOrder(server, { customer, cart });

  const order = await createTestOrder(server, {
    customer: await createTestCustomer(server),
    cart,
  });

  assert.equal(order.discountKopecks, 20_000);
});

test('lists and applies a personal coupon for its owner', async () => {
  const customer = await createTestCustomer(server);
  const { cart } = await createCouponFixture({ customer });

  assert.equal((await findListedCoupon({ customer, cart })).personal, true);
  assert.equal(
    (await requestQuote({ customer, cart })).discountKopecks,
    20_000,
  );
});

test("treats another customer's personal coupon as unknown", async () => {
  const fixture = await createCouponFixture({
    customer: await createTestCustomer(server),
  });

  assert.equal(await findListedCoupon(fixture), undefined);
  assertApiError(await submitOrder(server, fixture), 422, 'COUPON_NOT_FOUND');
});

test('releases the coupon of a cancelled order', async () => {
  const fixture = await createCouponFixture();
  const order = await createTestOrder(server, fixture);

  await fixture.customer.api.post(`/orders/${order.id}/cancel`);

  assert.equal(
    (await createTestOrder(server, fixture)).discountKopecks,
    20_000,
  );
});

test('releases the coupon of an expired order', async () => {
  const fixture = await createCouponFixture();
  await createTestOrder(server, { ...fixture, status: 'ready' });

  server.clock.advanceBy(3 * MS_PER_DAY);
  await server.runJobs();

  assert.equal((await requestQuote(fixture)).discountKopecks, 20_000);
});

async function submitOrderAt(time) {
  const { customer, cart } = await createCouponFixture({
    validUntil: '2027-01-20',
  });
  server.clock.setNow(time);

  return submitOrder(server, {
    customer: await createTestSession(server, customer),
    cart,
  });
}

test('accepts a coupon at 23:59 Moscow time on its last day', async () => {
  const { body } = await submitOrderAt('2027-01-20T23:59:59+03:00');

  assert.equal(body.discountKopecks, 20_000);
});

test('rejects a coupon at 00:00 Moscow time after its last day', async () => {
  assertApiError(
    await submitOrderAt('2027-01-21T00:00+03:00'),
    422,
    'COUPON_EXPIRED',
  );
});
