import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestAddress,
  createTestCustomer,
} from '../../support/factories/accounts.js';
import {
  createDeliveryFixture,
  createTestOrder,
  submitOrder,
} from '../../support/factories/orders.js';
import { createTestPharmacy } from '../../support/factories/pharmacies.js';
import {
  createTestProduct,
  setTestStock,
} from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

// Every hub competes for every delivery, so earlier tests' hubs are turned off.
beforeEach(() =>
  server.queryRows('UPDATE pharmacies SET delivery_hub = false'),
);

function createDistantHub() {
  return createTestPharmacy(server, {
    deliveryHub: true,
    lat: 55.62,
    lng: 37.5,
  });
}

test('creates a delivery order with its slot and no pickup code', async () => {
  const order = await createTestOrder(
    server,
    await createDeliveryFixture(server),
  );

  assert.deepEqual(
    [order.type, order.slotStart, order.pickupCode],
    ['delivery', '2027-01-14T14:00:00.000Z', null],
  );
});

test('keeps its copy of an address that is later deleted', async () => {
  const fixture = await createDeliveryFixture(server);
  const { id } = await createTestOrder(server, fixture);
  await fixture.customer.api.delete(`/me/addresses/${fixture.address.id}`);

  const { body } = await fixture.customer.api.get(`/orders/${id}`);

  assert.equal(body.address.line, 'ул. Петровка, 17');
});

test('moves a delivery through the courier step to completion', async () => {
  const order = await createTestOrder(server, {
    ...(await createDeliveryFixture(server)),
    status: 'completed',
  });

  assert.deepEqual(
    order.history.map(step => step.status),
    ['placed', 'assembling', 'courier', 'completed'],
  );
});

for (const [title, productFields, expectedCode] of [
  ['a prescription product', { rx: true }, 'RX_NOT_DELIVERABLE'],
  ['a pickup-only product', { pickupOnly: true }, 'PICKUP_ONLY'],
  [
    'a subtotal of 999.99 rubles',
    { priceKopecks: 99_999 },
    'DELIVERY_MINIMUM_NOT_MET',
  ],
]) {
  test(`rejects delivery of ${title}`, async () => {
    const fixture = await createDeliveryFixture(server, productFields);

    assertApiError(await submitOrder(server, fixture), 422, expectedCode);
  });
}

for (const [title, cartFields, expectedCode] of [
  [
    'a past slot',
    { slotStart: '2027-01-14T12:00:00+03:00' },
    'SLOT_UNAVAILABLE',
  ],
  ['no slot', { slotStart: undefined }, 'SLOT_REQUIRED'],
  ['no address', { addressId: undefined }, 'ADDRESS_REQUIRED'],
]) {
  test(`rejects a delivery with ${title}`, async () => {
    const { customer, cart } = await createDeliveryFixture(server);

    assertApiError(
      await submitOrder(server, { customer, cart: { ...cart, ...cartFields } }),
      422,
      expectedCode,
    );
  });
}

test('accepts a subtotal of exactly 1,000 rubles', async () => {
  const response = await submitOrder(
    server,
    await createDeliveryFixture(server, { priceKopecks: 100_000 }),
  );

  assert.equal(response.status, 201);
});

test('rejects an address outside the service area', async () => {
  const fixture = await createDeliveryFixture(server);
  await fixture.customer.api.patch(`/me/addresses/${fixture.address.id}`, {
    lat: 59.93,
    lng: 30.33,
  });

  assertApiError(
    await submitOrder(server, fixture),
    422,
    'ADDRESS_OUTSIDE_AREA',
  );
});

test("returns 404 for another customer's address", async () => {
  const { customer, cart } = await createDeliveryFixture(server);
  const { id: addressId } = await createTestAddress(server, {
    customer: await createTestCustomer(server),
  });

  const response = await submitOrder(server, {
    customer,
    cart: { ...cart, addressId },
    expectedTotalKopecks: 150_000,
  });

  assertApiError(response, 404, 'ADDRESS_NOT_FOUND');
});

test('reports delivery as unavailable without a service area', async () => {
  const fixture = await createDeliveryFixture(server);
  await server.queryRows('DELETE FROM service_area');

  assertApiError(
    await submitOrder(server, fixture),
    422,
    'DELIVERY_UNAVAILABLE',
  );
});

test('reports delivery as unavailable without a hub', async () => {
  const fixture = await createDeliveryFixture(server);
  await server.queryRows('UPDATE pharmacies SET delivery_hub = false');

  assertApiError(
    await submitOrder(server, fixture),
    422,
    'DELIVERY_UNAVAILABLE',
  );
});

test('selects the nearest of the hubs that have the whole cart', async () => {
  const distantHub = await createDistantHub();
  const fixture = await createDeliveryFixture(server);
  await setTestStock(server, {
    pharmacy: distantHub,
    product: fixture.product,
    qty: 5,
  });

  assert.equal(
    (await createTestOrder(server, fixture)).pharmacyId,
    fixture.pharmacy.id,
  );
});

test('selects a distant hub when the nearest lacks a product', async () => {
  const fixture = await createDeliveryFixture(server, { stockQty: 0 });
  const distantHub = await createDistantHub();
  await setTestStock(server, {
    pharmacy: distantHub,
    product: fixture.product,
    qty: 5,
  });

  assert.equal(
    (await createTestOrder(server, fixture)).pharmacyId,
    distantHub.id,
  );
});

test('checks lines against the hub that covers the most when none has the whole cart', async () => {
  const { customer, cart, product } = await createDeliveryFixture(server, {
    stockQty: 0,
  });
  await setTestStock(server, {
    pharmacy: await createDistantHub(),
    product,
    qty: 5,
  });
  const missingProduct = await createTestProduct(server);
  const lines = [...cart.lines, { productId: missingProduct.id, qty: 1 }];

  const { body } = await customer.api.post('/cart/quote', { ...cart, lines });

  assert.deepEqual(
    body.errors.map(error => error.productId),
    [missingProduct.id],
  );
});
