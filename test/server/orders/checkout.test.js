import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quoteSchema } from '@calendula/domain/schemas/cart.js';
import { orderSchema } from '@calendula/domain/schemas/orders.js';
import {
  createTestCustomer,
  createTestSession,
} from '../../support/factories/accounts.js';
import {
  createPickupFixture,
  createTestOrder,
  submitOrder,
} from '../../support/factories/orders.js';
import {
  getStockLevels,
  setTestStock,
} from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { assertApiError } from '../../support/assertions.js';

const server = await setUpTestServer();

test('creates a placed pickup order with its total', async () => {
  const fixture = await createPickupFixture(server, {
    qty: 3,
    priceKopecks: 19_600,
  });

  const response = await submitOrder(server, fixture);

  assert.equal(response.status, 201);
  const order = orderSchema.parse(response.body);
  assert.equal(order.status, 'placed');
  assert.equal(order.totalKopecks, 58_800);
});

test('gives a pickup order a 4-digit code', async () => {
  const fixture = await createPickupFixture(server);

  const order = await createTestOrder(server, fixture);

  assert.match(order.pickupCode, /^\d{4}$/);
});

test('reserves the ordered packs and leaves on hand unchanged', async () => {
  const fixture = await createPickupFixture(server, { qty: 3, stockQty: 10 });

  await createTestOrder(server, fixture);

  assert.deepEqual(await getStockLevels(server, fixture), {
    onHand: 10,
    reserved: 3,
  });
});

test('stores a total above the 32-bit range', async () => {
  const fixture = await createPickupFixture(server, {
    qty: 99,
    priceKopecks: 513_869_078,
  });

  const order = await createTestOrder(server, fixture);

  assert.equal(order.totalKopecks, 50_873_038_722);
});

test('returns 409 with the new quote when the price changed after the quote', async () => {
  const fixture = await createPickupFixture(server, { priceKopecks: 50_000 });
  await setTestStock(server, { ...fixture, qty: 100, priceKopecks: 55_000 });

  const response = await submitOrder(server, {
    ...fixture,
    expectedTotalKopecks: 50_000,
  });

  assertApiError(response, 409, 'CART_CHANGED');
  assert.equal(
    quoteSchema.parse(response.body.error.details).totalKopecks,
    55_000,
  );
});

test('ignores a price that the client sends', async () => {
  const { customer, cart } = await createPickupFixture(server, {
    priceKopecks: 50_000,
  });
  const lines = [{ ...cart.lines[0], priceKopecks: 1 }];

  const response = await submitOrder(server, {
    customer,
    cart: { ...cart, lines },
    expectedTotalKopecks: 1,
  });

  assertApiError(response, 409, 'CART_CHANGED');
});

test('returns the same order to a retry after a lost response, even with no stock left', async () => {
  const fixture = await createPickupFixture(server, { stockQty: 1 });
  const request = {
    ...fixture,
    expectedTotalKopecks: 50_000,
    idempotencyKey: 'retry',
  };
  const firstResponse = await submitOrder(server, request);

  const secondResponse = await submitOrder(server, request);

  assert.equal(secondResponse.status, 201);
  assert.deepEqual(secondResponse.body, firstResponse.body);
});

test('scopes an idempotency key to its customer', async () => {
  const { customer, cart } = await createPickupFixture(server);
  const otherCustomer = await createTestCustomer(server);
  await submitOrder(server, { customer, cart, idempotencyKey: 'shared' });

  const response = await submitOrder(server, {
    customer: otherCustomer,
    cart,
    idempotencyKey: 'shared',
  });

  assert.equal(response.body.userId, otherCustomer.id);
});

test('requires an Idempotency-Key header', async () => {
  const { customer, cart } = await createPickupFixture(server);

  const response = await customer.api.post('/orders', {
    ...cart,
    expectedTotalKopecks: 50_000,
  });

  assertApiError(response, 400, 'IDEMPOTENCY_KEY_INVALID');
});

test('requires a name, a phone and consent', async () => {
  const { cart } = await createPickupFixture(server);
  const customer = await createTestSession(server);

  assertApiError(
    await submitOrder(server, { customer, cart }),
    422,
    'PROFILE_INCOMPLETE',
  );
});

test('rejects an eleventh active order', async () => {
  const fixture = await createPickupFixture(server);
  await Promise.all(
    Array.from({ length: 10 }, () => createTestOrder(server, fixture)),
  );

  assertApiError(
    await submitOrder(server, fixture),
    422,
    'TOO_MANY_ACTIVE_ORDERS',
  );
});

test('rejects an inactive product', async () => {
  const fixture = await createPickupFixture(server, { active: false });

  assertApiError(
    await submitOrder(server, fixture),
    422,
    'PRODUCT_UNAVAILABLE',
  );
});

test('rejects an inactive pharmacy', async () => {
  const fixture = await createPickupFixture(server);
  await server.queryRows('UPDATE pharmacies SET active = false WHERE id = $1', [
    fixture.pharmacy.id,
  ]);

  assertApiError(
    await submitOrder(server, fixture),
    422,
    'PHARMACY_UNAVAILABLE',
  );
});

test('keeps the name and price of a product that later changes', async () => {
  const fixture = await createPickupFixture(server, {
    name: 'Магне B6',
    priceKopecks: 67_900,
  });
  const { id } = await createTestOrder(server, fixture);
  await setTestStock(server, { ...fixture, qty: 5, priceKopecks: 1 });
  await server.queryRows(
    "UPDATE products SET name = 'Другое', active = false WHERE id = $1",
    [fixture.product.id],
  );

  const [line] = (await fixture.customer.api.get(`/orders/${id}`)).body.lines;

  assert.deepEqual([line.name, line.priceKopecks], ['Магне B6', 67_900]);
});
