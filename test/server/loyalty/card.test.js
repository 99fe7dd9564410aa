import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeBarcode } from '@calendula/domain/barcodes.js';
import { assertApiError } from '../../support/assertions.js';
import { createTestCustomer } from '../../support/factories/accounts.js';
import { creditTestBonuses } from '../../support/factories/loyalty.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

test('gives a new account an empty base card with an EAN-13 of prefix 2', async () => {
  const customer = await createTestCustomer(server);

  const { barcode, ...card } = (await customer.api.get('/loyalty/card')).body;

  assert.match(normalizeBarcode(barcode), /^02\d{12}$/);
  assert.deepEqual(card, {
    id: customer.cardId,
    userId: customer.id,
    balance: 0,
    tier: 'base',
    discountPercent: 0,
    paidTotalKopecks: 0,
    expiringBonuses: [],
  });
});

for (const path of ['/loyalty/card', '/loyalty/transactions', '/coupons']) {
  test(`requires sign-in for ${path}`, async () => {
    assertApiError(await server.api.get(path), 401, 'UNAUTHORIZED');
  });
}

test('groups the bonuses that expire within 30 days by date', async () => {
  const customer = await createTestCustomer(server);
  for (const [amount, expiresAt] of [
    [1, '2027-02-14'],
    [20, '2027-02-13'],
    [300, '2027-01-24'],
    [4000, '2027-01-24'],
  ]) {
    await creditTestBonuses(server, { customer, amount, expiresAt });
  }

  const { body } = await customer.api.get('/loyalty/card');

  assert.equal(body.balance, 4321);
  assert.deepEqual(body.expiringBonuses, [
    { amount: 4300, expiresAt: '2027-01-24' },
    { amount: 20, expiresAt: '2027-02-13' },
  ]);
});

test('pages transactions, newest first, without repeating one after a new credit', async () => {
  const customer = await createTestCustomer(server);
  for (const amount of [1, 2, 3]) {
    await creditTestBonuses(server, { customer, amount });
  }

  const { body: firstPage } = await customer.api.get(
    '/loyalty/transactions?limit=2',
  );
  await creditTestBonuses(server, { customer, amount: 4 });
  const { body: lastPage } = await customer.api.get(
    `/loyalty/transactions?limit=2&cursor=${firstPage.nextCursor}`,
  );

  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(({ amount }) => amount),
    [3, 2, 1],
  );
  assert.equal(lastPage.nextCursor, null);
});

test("omits another customer's transactions", async () => {
  await creditTestBonuses(server, {
    customer: await createTestCustomer(server),
    amount: 100,
  });
  const customer = await createTestCustomer(server);

  const { body } = await customer.api.get('/loyalty/transactions');

  assert.deepEqual(body, { items: [], nextCursor: null });
});

test('links a transaction to its order by id and number', async () => {
  const { customer, cart } = await createPickupFixture(server);
  const order = await createTestOrder(server, {
    customer,
    cart,
    status: 'completed',
  });

  const { body } = await customer.api.get('/loyalty/transactions');

  const { orderId, orderNumber, reason } = body.items[0];
  assert.deepEqual(
    [orderId, orderNumber, reason],
    [order.id, order.number, 'Начисление за покупку'],
  );
});

test('stores one lot for any number of credits with one expiry date', async () => {
  const customer = await createTestCustomer(server);

  await runConcurrently(20, () =>
    creditTestBonuses(server, { customer, amount: 5 }),
  );

  assert.deepEqual(
    await server.queryRows(
      'SELECT remaining FROM bonus_lots WHERE card_id = $1',
      [customer.cardId],
    ),
    [{ remaining: 100 }],
  );
});
