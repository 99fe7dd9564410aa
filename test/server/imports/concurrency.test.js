import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../../server/src/platform/database.js';
import { createTestStaff } from '../../support/factories/accounts.js';
import {
  advanceTestOrder,
  createPickupFixture,
  createTestOrder,
  submitOrder,
} from '../../support/factories/orders.js';
import {
  createStockedProduct,
  getStockLevels,
} from '../../support/factories/products.js';
import { setUpImportTests } from '../../support/importFiles.js';
import { waitUntil } from '../../support/waitUntil.js';

const { server, importFile } = await setUpImportTests({
  shouldResetData: false,
});

async function createFixture() {
  const fixture = await createPickupFixture(server, { stockQty: 100 });
  const { pharmacy } = fixture;
  const products = [
    fixture.product,
    await createStockedProduct(server, { pharmacy }),
    await createStockedProduct(server, { pharmacy }),
  ];
  const lines = products.map(({ id }) => ({ productId: id, qty: 1 })).reverse();

  return { ...fixture, products, cart: { ...fixture.cart, lines } };
}

function importQuantity({ pharmacy, products }, qty) {
  const lines = products.map(({ sku }) => `${sku};${qty};500`).reverse();

  return importFile('stock', ['sku;qty;price', ...lines], {
    pharmacyCode: pharmacy.code,
    fileName: `${qty}.csv`,
  });
}

async function waitForBlockedConnections(expectedCount) {
  const query = `SELECT pid FROM pg_stat_activity
                 WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  await waitUntil(
    async () => (await server.queryRows(query)).length >= expectedCount,
  );
}

/** Runs `operation` while an import of 50 packs holds its first row's lock and waits for the second's. */
async function runDuringImport(fixture, operation) {
  const { pendingImport, result } = await runInTransaction(
    server.context.pool,
    async client => {
      await client.query(
        'SELECT qty FROM stock WHERE product_id = $1 FOR UPDATE',
        [fixture.products[1].id],
      );
      const startedImport = importQuantity(fixture, 50);
      await waitForBlockedConnections(1);

      return { pendingImport: startedImport, result: await operation() };
    },
  );

  await pendingImport;
  return result;
}

test('a customer orders while an import holds the stock rows', async () => {
  const fixture = await createFixture();

  const response = await runDuringImport(fixture, () =>
    submitOrder(server, fixture),
  );

  assert.equal(response.status, 201);
  assert.deepEqual(await getStockLevels(server, fixture), {
    onHand: 50,
    reserved: 1,
  });
});

test('a completion during an import subtracts from the imported quantity', async () => {
  const fixture = await createFixture();
  const order = await createTestOrder(server, { ...fixture, status: 'ready' });
  let completion;

  await runDuringImport(fixture, () => {
    completion = advanceTestOrder(server, { order, status: 'completed' });
    return waitForBlockedConnections(2);
  });
  await completion;

  assert.deepEqual(await getStockLevels(server, fixture), {
    onHand: 49,
    reserved: 0,
  });
});

test('a stock update in the opposite order does not deadlock with an import', async () => {
  const fixture = await createFixture();
  const admin = await createTestStaff(server);
  const items = fixture.products
    .map(({ sku }) => ({
      pharmacyCode: fixture.pharmacy.code,
      sku,
      qty: 7,
      priceKopecks: 100,
    }))
    .reverse();
  let update;

  await runDuringImport(fixture, () => {
    update = admin.api.put('/staff/stock', { items });
    return waitForBlockedConnections(2);
  });

  assert.equal((await update).status, 200);
  assert.equal((await getStockLevels(server, fixture)).onHand, 7);
});

test('a second import waits for the first and compares with its result', async () => {
  const fixture = await createFixture();
  let secondImport;

  await runDuringImport(fixture, () => {
    secondImport = importQuantity(fixture, 100);
    return waitForBlockedConnections(2);
  });

  assert.equal((await secondImport).counts.changedCount, 3);
  assert.equal((await getStockLevels(server, fixture)).onHand, 100);
});
