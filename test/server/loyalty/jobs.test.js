import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loyaltyJobs } from '../../../server/src/features/loyalty/jobs.js';
import { createTestCustomer } from '../../support/factories/accounts.js';
import {
  createTestPurchase,
  creditTestBonuses,
} from '../../support/factories/loyalty.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createCustomerWithLot(profile) {
  const customer = await createTestCustomer(server, profile);
  await creditTestBonuses(server, {
    customer,
    amount: 200,
    expiresAt: '2027-01-24',
  });

  return customer;
}

async function runJobsAt(moscowTime) {
  server.clock.setNow(`${moscowTime}+03:00`);
  await server.runJobs();
}

function listSubjects(customer) {
  return server.mailbox
    .listMessages(customer.email)
    .map(({ subject }) => subject);
}

test('records an expiry without a request from the customer', async () => {
  const customer = await createCustomerWithLot();

  await runJobsAt('2027-01-25T00:00');

  const rows = await server.queryRows(
    "SELECT amount FROM bonus_transactions WHERE card_id = $1 AND type = 'expiry'",
    [customer.cardId],
  );
  assert.deepEqual(rows, [{ amount: -200 }]);
});

test('sends no warning 8 days ahead', async () => {
  const customer = await createCustomerWithLot();

  await runJobsAt('2027-01-16T23:59');

  assert.deepEqual(listSubjects(customer), []);
});

test('sends no warning before 10:00 Moscow time', async () => {
  const customer = await createCustomerWithLot();

  await runJobsAt('2027-01-17T09:59');

  assert.deepEqual(listSubjects(customer), []);
});

test('warns 7 days ahead with the amount and the date', async () => {
  const customer = await createCustomerWithLot();

  await runJobsAt('2027-01-17T10:00');

  assert.deepEqual(listSubjects(customer), ['200 бонусов сгорят 24 января']);
});

test('does not repeat a warning on the following days', async () => {
  const customer = await createCustomerWithLot();

  for (const day of [17, 18, 24, 25]) {
    await runJobsAt(`2027-01-${day}T12:00`);
  }

  assert.equal(listSubjects(customer).length, 1);
});

test('warns each customer once when jobs run concurrently', async () => {
  const customers = await runConcurrently(6, () => createCustomerWithLot());

  await runConcurrently(4, () => runJobsAt('2027-01-17T12:00'));

  assert.deepEqual(
    customers.map(customer => listSubjects(customer).length),
    [1, 1, 1, 1, 1, 1],
  );
});

test('warns of the unspent remainder only', async () => {
  const customer = await createCustomerWithLot();
  await createTestPurchase(server, {
    customer,
    subtotalKopecks: 100_000,
    bonusSpent: 179,
  });

  await runJobsAt('2027-01-17T12:00');

  assert.deepEqual(listSubjects(customer), ['21 бонус сгорит 24 января']);
});

test('sends no warning for a spent lot', async () => {
  const customer = await createCustomerWithLot();
  await createTestPurchase(server, {
    customer,
    subtotalKopecks: 100_000,
    bonusSpent: 200,
  });

  await runJobsAt('2027-01-17T12:00');

  assert.deepEqual(listSubjects(customer), []);
});

test('sends no warning for a lot that expired while the server was down', async () => {
  const customer = await createCustomerWithLot();

  await runJobsAt('2027-01-25T12:00');

  assert.deepEqual(listSubjects(customer), []);
});

test('combines the warnings that are due together into one mail', async () => {
  const customer = await createCustomerWithLot();
  await creditTestBonuses(server, {
    customer,
    amount: 52,
    expiresAt: '2027-01-22',
  });

  await runJobsAt('2027-01-20T12:00');

  assert.deepEqual(listSubjects(customer), [
    '252 бонуса сгорят в ближайшие дни',
  ]);
  assert.match(
    server.mailbox.listMessages(customer.email)[0].text,
    /^С 22 января по 24 января/,
  );
});

test("writes the warning in the account's language", async () => {
  const customer = await createCustomerWithLot({ language: 'en' });

  await runJobsAt('2027-01-17T12:00');

  assert.deepEqual(listSubjects(customer), [
    '200 bonuses expire on January 24',
  ]);
});

test('sends no warning to a customer who turned it off', async () => {
  const customer = await createCustomerWithLot({ bonusMailEnabled: false });

  await runJobsAt('2027-01-17T12:00');

  assert.deepEqual(listSubjects(customer), []);
});

test("sends an order's mail before a warning that was queued earlier", async () => {
  const { email } = await createCustomerWithLot();
  server.clock.setNow('2027-01-17T12:00+03:00');
  for (const job of loyaltyJobs) {
    await job.run(server.context, new AbortController().signal);
  }
  const fixture = await createPickupFixture(server);
  await createTestOrder(server, { ...fixture, status: 'ready' });

  await server.runJobs();

  assert.deepEqual(
    server.mailbox.messages.slice(-2).map(({ to }) => to),
    [fixture.customer.email, email],
  );
});
