import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestCustomer,
  createTestStaff,
  createTestStaffAccount,
} from '../../support/factories/accounts.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { createTestPharmacy } from '../../support/factories/pharmacies.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createOrder() {
  return createTestOrder(server, await createPickupFixture(server));
}

async function createPharmacistOfNewPharmacy() {
  return createTestStaffAccount(server, {
    role: 'pharmacist',
    pharmacy: await createTestPharmacy(server),
  });
}

test("returns 404 for reading another customer's order", async () => {
  const { id } = await createOrder();
  const otherCustomer = await createTestCustomer(server);

  assertApiError(
    await otherCustomer.api.get(`/orders/${id}`),
    404,
    'ORDER_NOT_FOUND',
  );
});

test("returns 404 for cancelling another customer's order", async () => {
  const { id } = await createOrder();
  const otherCustomer = await createTestCustomer(server);

  assertApiError(
    await otherCustomer.api.post(`/orders/${id}/cancel`),
    404,
    'ORDER_NOT_FOUND',
  );
});

test("omits other customers' orders from the history", async () => {
  await createOrder();
  const otherCustomer = await createTestCustomer(server);

  assert.deepEqual((await otherCustomer.api.get('/orders')).body, {
    items: [],
    nextCursor: null,
  });
});

test("returns 404 to a pharmacist who reads another pharmacy's order", async () => {
  const { id } = await createOrder();
  const pharmacist = await createPharmacistOfNewPharmacy();

  assertApiError(
    await pharmacist.api.get(`/staff/orders/${id}`),
    404,
    'ORDER_NOT_FOUND',
  );
});

test("returns 404 to a pharmacist who changes another pharmacy's order", async () => {
  const { id } = await createOrder();
  const pharmacist = await createPharmacistOfNewPharmacy();

  const response = await pharmacist.api.post(`/staff/orders/${id}/status`, {
    status: 'assembling',
  });

  assertApiError(response, 404, 'ORDER_NOT_FOUND');
});

test("ignores a pharmacist's filter for another pharmacy", async () => {
  const { pharmacyId } = await createOrder();
  const pharmacist = await createPharmacistOfNewPharmacy();

  assert.deepEqual(
    (await pharmacist.api.get(`/staff/orders?pharmacyId=${pharmacyId}`)).body
      .items,
    [],
  );
});

test('lists no orders for a pharmacist account without a pharmacy', async () => {
  await createOrder();
  const pharmacist = await createTestStaffAccount(server, {
    role: 'pharmacist',
  });

  assert.deepEqual((await pharmacist.api.get('/staff/orders')).body.items, []);
});

test('forbids orders to the pos role', async () => {
  const terminal = await createTestStaff(server, { role: 'pos' });

  assertApiError(await terminal.api.get('/staff/orders'), 403, 'FORBIDDEN');
});

test('hides the pickup code from staff', async () => {
  const { id } = await createOrder();
  const admin = await createTestStaff(server);

  assert.equal(
    (await admin.api.get(`/staff/orders/${id}`)).body.pickupCode,
    null,
  );
});
