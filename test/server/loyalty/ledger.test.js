import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSuccessBody } from '../../../dev/createApiClient.js';
import {
  createTestCustomer,
  createTestSession,
} from '../../support/factories/accounts.js';
import {
  creditTestBonuses,
  getTestCard,
  listTestTransactions,
} from '../../support/factories/loyalty.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

/** Credits `amountsByDate`, then orders 2,000 rubles of goods and pays `bonusSpent` of them in bonuses. */
async function orderWithBonuses({ amountsByDate, bonusSpent, status }) {
  const { customer, cart } = await createPickupFixture(server, {
    priceKopecks: 200_000,
  });
  for (const [expiresAt, amount] of Object.entries(amountsByDate)) {
    await creditTestBonuses(server, { customer, amount, expiresAt });
  }

  const order = await createTestOrder(server, {
    customer,
    cart: { ...cart, bonusSpent },
    status,
  });
  return { customer, order };
}

async function cancelOrder({ customer, order }) {
  const session = await createTestSession(server, customer);

  getSuccessBody(await session.api.post(`/orders/${order.id}/cancel`));
}

async function listLedgerEntries(fixture) {
  const transactions = await listTestTransactions(server, fixture);

  return transactions.map(({ type, amount }) => `${type} ${amount}`).reverse();
}

test('spends the lot that expires first, whichever was credited first', async () => {
  const fixture = await orderWithBonuses({
    amountsByDate: { '2027-02-10': 300, '2027-01-20': 100 },
    bonusSpent: 150,
  });

  const card = await getTestCard(server, fixture);

  assert.deepEqual(card.expiringBonuses, [
    { amount: 250, expiresAt: '2027-02-10' },
  ]);
});

test('accrues nothing before completion', async () => {
  const fixture = await orderWithBonuses({
    amountsByDate: {},
    bonusSpent: 0,
    status: 'ready',
  });

  assert.deepEqual(await listLedgerEntries(fixture), []);
});

test('accrues 3% of the paid total on completion, for 180 days', async () => {
  const fixture = await orderWithBonuses({
    amountsByDate: { '2027-02-10': 600 },
    bonusSpent: 600,
    status: 'completed',
  });

  const [{ type, amount, expiresAt }] = await listTestTransactions(
    server,
    fixture,
  );

  assert.deepEqual([type, amount, expiresAt], ['accrual', 42, '2027-07-13']);
});

test('earns no bonuses and no tier progress from a cancelled order', async () => {
  const fixture = await orderWithBonuses({
    amountsByDate: { '2027-02-10': 100 },
    bonusSpent: 100,
  });

  await cancelOrder(fixture);

  assert.deepEqual(await listLedgerEntries(fixture), [
    'adjustment 100',
    'payment -100',
    'refund 100',
  ]);
  assert.equal((await getTestCard(server, fixture)).paidTotalKopecks, 0);
});

test('refunds bonuses to the lots that they came from', async () => {
  const fixture = await orderWithBonuses({
    amountsByDate: { '2027-01-20': 100, '2027-02-10': 300 },
    bonusSpent: 150,
  });

  await cancelOrder(fixture);

  const card = await getTestCard(server, fixture);
  assert.deepEqual(card.expiringBonuses, [
    { amount: 100, expiresAt: '2027-01-20' },
    { amount: 300, expiresAt: '2027-02-10' },
  ]);
});

test('keeps a refund from an expired lot until the end of the next day', async () => {
  const fixture = await orderWithBonuses({
    amountsByDate: { '2027-01-14': 100 },
    bonusSpent: 60,
  });
  server.clock.setNow('2027-01-17T10:00+03:00');

  await cancelOrder(fixture);

  const card = await getTestCard(server, fixture);
  assert.deepEqual(card.expiringBonuses, [
    { amount: 60, expiresAt: '2027-01-18' },
  ]);
  assert.deepEqual(await listLedgerEntries(fixture), [
    'adjustment 100',
    'payment -60',
    'expiry -40',
    'refund 60',
  ]);
});

test('expires only the unspent remainder of a lot', async () => {
  const fixture = await orderWithBonuses({
    amountsByDate: { '2027-01-15': 100, '2027-01-16': 100 },
    bonusSpent: 170,
  });
  server.clock.setNow('2027-01-20T10:00+03:00');

  await server.runJobs();

  assert.deepEqual(await listLedgerEntries(fixture), [
    'adjustment 100',
    'adjustment 100',
    'payment -170',
    'expiry -30',
  ]);
});

for (const [time, expectedBonusSpent] of [
  ['2027-01-20T23:59:59+03:00', 100],
  ['2027-01-21T00:00:00+03:00', 0],
]) {
  test(`spends ${expectedBonusSpent} of a lot whose last day is 20 January at ${time}`, async () => {
    const { customer, cart } = await createPickupFixture(server);
    await creditTestBonuses(server, {
      customer,
      amount: 100,
      expiresAt: '2027-01-20',
    });
    server.clock.setNow(time);

    const order = await createTestOrder(server, {
      customer: await createTestSession(server, customer),
      cart: { ...cart, bonusSpent: 100 },
    });

    assert.equal(order.bonusSpent, expectedBonusSpent);
  });
}

test('excludes an expired lot from the balance and the history before any job runs', async () => {
  const customer = await createTestCustomer(server);
  await creditTestBonuses(server, {
    customer,
    amount: 100,
    expiresAt: '2027-01-20',
  });
  server.clock.setNow('2027-01-25T12:00+03:00');

  const card = await getTestCard(server, { customer });
  const [{ type, amount, createdAt }] = await listTestTransactions(server, {
    customer,
  });

  assert.equal(card.balance, 0);
  assert.deepEqual(
    [type, amount, createdAt],
    ['expiry', -100, '2027-01-20T21:00:00.000Z'],
  );
});
