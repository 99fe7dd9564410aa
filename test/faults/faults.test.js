import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createApiClient } from '../../dev/createApiClient.js';
import { terminateConnections } from '../../dev/database.js';
import { startServerProcess } from '../../dev/startServerProcess.js';
import {
  createTestCustomer,
  createTestStaff,
} from '../support/factories/accounts.js';
import { createTestPharmacy } from '../support/factories/pharmacies.js';
import { createStockedProduct } from '../support/factories/products.js';
import { runConcurrently } from '../support/runConcurrently.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { runWorkload } from './workload.js';

const ROUND_COUNT = Math.min(Number(process.env.FAULT_ROUND_COUNT ?? 2), 50);
const FAULT_INTERVAL_MS = 700;
const MAIL_TIMEOUT_MS = 300_000;

// This server only builds the fixtures and reads the results; the two processes take the load.
const server = await startTestServer({ now: new Date() });
const processes = await runConcurrently(2, () =>
  startServerProcess(server.environment),
);
const serverUrls = processes.map(({ url }) => url);
let workloadResult;

async function injectFaults() {
  for (let round = 1; round <= ROUND_COUNT; round += 1) {
    await setTimeout(FAULT_INTERVAL_MS);
    await server.mailbox.close();
    await setTimeout(FAULT_INTERVAL_MS);
    await processes[0].stop('SIGKILL');
    await setTimeout(FAULT_INTERVAL_MS);
    await terminateConnections(server.environment.DATABASE_URL);
    await setTimeout(FAULT_INTERVAL_MS);
    await server.mailbox.reopen();

    if (round < ROUND_COUNT) {
      processes[0] = await startServerProcess(server.environment);
      serverUrls[0] = processes[0].url;
    }
  }
}

before(async () => {
  const pharmacy = await createTestPharmacy(server);
  const controller = new AbortController();
  const workload = runWorkload({
    serverUrls,
    pharmacy,
    products: await runConcurrently(6, () =>
      createStockedProduct(server, { pharmacy, qty: 1_000_000 }),
    ),
    customers: await runConcurrently(8, () => createTestCustomer(server)),
    staff: await createTestStaff(server),
    signal: controller.signal,
  });

  [workloadResult] = await Promise.all([
    workload,
    injectFaults().finally(() => controller.abort()),
  ]);
});

after(async () => {
  await Promise.all(
    processes.map(serverProcess => serverProcess.stop('SIGKILL')),
  );
  await server.close();
});

test('the faults interrupt requests', testContext => {
  const { expectedStatusByOrderId, retryCount } = workloadResult;

  testContext.diagnostic(
    `${expectedStatusByOrderId.size} orders, ${retryCount} retried requests`,
  );
  assert.ok(retryCount > 0);
});

test('every confirmed order exists once, with its confirmed status', async () => {
  const orders = await server.queryRows('SELECT id, status FROM orders');

  assert.deepEqual(
    new Map(orders.map(({ id, status }) => [id, status])),
    workloadResult.expectedStatusByOrderId,
  );
});

test("reservations equal the active orders' lines", async () => {
  const reservations = await server.queryRows(
    'SELECT product_id, qty FROM stock_reservations WHERE qty > 0 ORDER BY product_id',
  );
  const activeLines = await server.queryRows(
    `SELECT product_id, sum(qty) AS qty
     FROM order_lines
     JOIN orders ON orders.id = order_id AND orders.active
     GROUP BY product_id
     ORDER BY product_id`,
  );

  assert.deepEqual(reservations, activeLines);
});

test("on hand fell by the completed orders' lines", async () => {
  const [{ packCount }] = await server.queryRows(
    `SELECT (SELECT sum(qty) FROM stock) + sum(qty) AS "packCount"
     FROM order_lines
     JOIN orders ON orders.id = order_id AND status = 'completed'`,
  );

  assert.equal(packCount, 6_000_000);
});

test("each balance equals the card's transactions and its orders' bonuses", async () => {
  const cards = await server.queryRows(
    `SELECT (SELECT coalesce(sum(remaining), 0) FROM bonus_lots WHERE card_id = card.id) AS balance,
            (SELECT coalesce(sum(amount), 0) FROM bonus_transactions WHERE card_id = card.id) AS "transactionSum",
            (SELECT coalesce(sum(CASE WHEN active THEN 0 ELSE bonus_accrual END - bonus_spent), 0)
             FROM orders
             WHERE user_id = card.user_id AND status <> 'cancelled') AS "orderSum"
     FROM loyalty_cards AS card`,
  );

  assert.equal(cards.length, 8);
  assert.deepEqual(
    cards.filter(
      card =>
        card.balance !== card.transactionSum || card.balance !== card.orderSum,
    ),
    [],
  );
});

test('the mail of every order that became ready goes out', async () => {
  await waitUntil(
    async () =>
      (await server.queryRows('SELECT FROM mail_outbox LIMIT 1')).length === 0,
    MAIL_TIMEOUT_MS,
  );
  const orders = await server.queryRows(
    "SELECT number FROM orders WHERE status = 'completed'",
  );

  assert.deepEqual(
    new Set(server.mailbox.messages.map(message => message.subject)),
    new Set(orders.map(({ number }) => `Заказ № ${number} готов к выдаче`)),
  );
});

test('the surviving process is healthy', async () => {
  assert.equal(
    (await createApiClient(processes[1].url).get('/health')).status,
    200,
  );
});

test('the surviving process still shuts down cleanly', async () => {
  assert.equal(await processes[1].stop('SIGTERM'), 0);
});
