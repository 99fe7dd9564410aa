import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestStaff } from '../../support/factories/accounts.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

/** One customer's orders at one pharmacy; from oldest to newest they are completed, ready and placed. */
async function createOrderHistory() {
  const fixture = await createPickupFixture(server);
  const orders = [];
  for (const status of ['completed', 'ready', 'placed']) {
    orders.push(await createTestOrder(server, { ...fixture, status }));
  }

  const staff = await createTestStaff(server, {
    role: 'pharmacist',
    pharmacy: fixture.pharmacy,
  });
  return { customer: fixture.customer, staff, orders };
}

async function listStatuses(account, path) {
  return (await account.api.get(path)).body.items.map(order => order.status);
}

test("lists a customer's orders newest first", async () => {
  const { customer } = await createOrderHistory();

  assert.deepEqual(await listStatuses(customer, '/orders'), [
    'placed',
    'ready',
    'completed',
  ]);
});

test('continues the list from nextCursor', async () => {
  const { customer } = await createOrderHistory();
  const { nextCursor } = (await customer.api.get('/orders?limit=2')).body;

  assert.deepEqual(
    await listStatuses(customer, `/orders?limit=2&cursor=${nextCursor}`),
    ['completed'],
  );
});

test('lists the active orders for staff oldest first', async () => {
  const { staff } = await createOrderHistory();

  assert.deepEqual(await listStatuses(staff, '/staff/orders?active=true'), [
    'ready',
    'placed',
  ]);
});

test('lists all orders for staff newest first', async () => {
  const { staff } = await createOrderHistory();

  assert.deepEqual(await listStatuses(staff, '/staff/orders'), [
    'placed',
    'ready',
    'completed',
  ]);
});

test('filters the staff list by status', async () => {
  const { staff } = await createOrderHistory();

  assert.deepEqual(await listStatuses(staff, '/staff/orders?status=ready'), [
    'ready',
  ]);
});

test('finds an order by its number', async () => {
  const { staff, orders } = await createOrderHistory();

  assert.deepEqual(
    await listStatuses(staff, `/staff/orders?query=№ ${orders[1].number}`),
    ['ready'],
  );
});

test('finds orders by a phone number in any notation', async () => {
  const { staff } = await createOrderHistory();

  assert.equal(
    (await listStatuses(staff, '/staff/orders?query=8 (916) 123-45-67')).length,
    3,
  );
});

test('finds no order for text that is neither a number nor a phone', async () => {
  const { staff } = await createOrderHistory();

  assert.deepEqual(await listStatuses(staff, '/staff/orders?query=%25'), []);
});
