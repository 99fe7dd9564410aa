import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestStaff,
  createTestStaffAccount,
} from '../../support/factories/accounts.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import {
  getStockLevels,
  setTestStock,
} from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();
const admin = await createTestStaff(server);

async function createOrderFixture(status) {
  const fixture = await createPickupFixture(server, { qty: 2, stockQty: 10 });

  return {
    ...fixture,
    order: await createTestOrder(server, { ...fixture, status }),
  };
}

function postStatus(order, change, staff = admin) {
  return staff.api.post(`/staff/orders/${order.id}/status`, change);
}

async function getStatus(order) {
  return (await admin.api.get(`/staff/orders/${order.id}`)).body.status;
}

for (const status of ['placed', 'assembling']) {
  test(`lets the customer cancel an order that is ${status}`, async () => {
    const { customer, order } = await createOrderFixture(status);

    const { body } = await customer.api.post(`/orders/${order.id}/cancel`);

    assert.equal(body.status, 'cancelled');
  });
}

test('tells a customer who cancels a ready order why it fails', async () => {
  const { customer, order } = await createOrderFixture('ready');

  const response = await customer.api.post(`/orders/${order.id}/cancel`);

  assertApiError(response, 409, 'INVALID_STATUS_TRANSITION');
  assert.equal(response.body.error.message, 'Заказ уже готов к выдаче');
});

test('rejects a skipped step', async () => {
  const { order } = await createOrderFixture('placed');

  assertApiError(
    await postStatus(order, { status: 'ready' }),
    409,
    'INVALID_STATUS_TRANSITION',
  );
});

test('holds a ready order for 48 hours', async () => {
  const { order } = await createOrderFixture('ready');

  assert.equal(order.readyUntil, '2027-01-16T11:20:00.000Z');
});

test('rejects completion without the pickup code', async () => {
  const { order } = await createOrderFixture('ready');

  assertApiError(
    await postStatus(order, { status: 'completed' }),
    422,
    'PICKUP_CODE_INVALID',
  );
});

test('rejects completion with a wrong pickup code', async () => {
  const { order } = await createOrderFixture('ready');
  const pickupCode = order.pickupCode === '0000' ? '0001' : '0000';

  assertApiError(
    await postStatus(order, { status: 'completed', pickupCode }),
    422,
    'PICKUP_CODE_INVALID',
  );
});

test('subtracts a completed order from on hand and reserved', async () => {
  const fixture = await createOrderFixture('completed');

  assert.deepEqual(await getStockLevels(server, fixture), {
    onHand: 8,
    reserved: 0,
  });
});

test('completes an order after an import lowered on hand below its quantity', async () => {
  const { order, ...fixture } = await createOrderFixture('ready');
  await setTestStock(server, { ...fixture, qty: 1 });

  await postStatus(order, {
    status: 'completed',
    pickupCode: order.pickupCode,
  });

  assert.deepEqual(await getStockLevels(server, fixture), {
    onHand: 0,
    reserved: 0,
  });
});

test('requires a reason from staff who cancel', async () => {
  const { order } = await createOrderFixture('ready');

  assertApiError(
    await postStatus(order, { status: 'cancelled', reason: ' ' }),
    422,
    'REASON_REQUIRED',
  );
});

test("shows the customer the staff's cancellation reason", async () => {
  const { customer, order } = await createOrderFixture('ready');
  await postStatus(order, {
    status: 'cancelled',
    reason: 'Упаковка повреждена',
  });

  const { body } = await customer.api.get(`/orders/${order.id}`);

  assert.equal(body.cancellationReason, 'Упаковка повреждена');
});

test('records which staff member changed the status', async () => {
  const { order, pharmacy } = await createOrderFixture('placed');
  const pharmacist = await createTestStaffAccount(server, {
    role: 'pharmacist',
    pharmacy,
  });

  await postStatus(order, { status: 'assembling' }, pharmacist);

  assert.deepEqual(
    await server.queryRows(
      "SELECT staff_id FROM order_status_history WHERE order_id = $1 AND actor = 'staff'",
      [order.id],
    ),
    [{ staff_id: pharmacist.id }],
  );
});

test('keeps an order ready at its readyUntil', async () => {
  const { order } = await createOrderFixture('ready');

  server.clock.setNow('2027-01-16T11:20:00Z');
  await server.runJobs();

  assert.equal(await getStatus(order), 'ready');
});

test('expires an order after its readyUntil and releases its stock', async () => {
  const fixture = await createOrderFixture('ready');

  server.clock.setNow('2027-01-16T11:20:01Z');
  await server.runJobs();

  assert.equal(await getStatus(fixture.order), 'expired');
  assert.deepEqual(await getStockLevels(server, fixture), {
    onHand: 10,
    reserved: 0,
  });
});
