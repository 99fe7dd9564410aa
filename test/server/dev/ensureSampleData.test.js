import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  markLoadFinished,
  markLoadStarted,
  readDatabaseState,
} from '../../../dev/sampleData/databaseState.js';
import { ensureSampleData } from '../../../dev/sampleData/ensureSampleData.js';
import { createTestPharmacy } from '../../support/factories/pharmacies.js';
import { createTestProduct } from '../../support/factories/products.js';
import { startTestServer } from '../../support/startTestServer.js';

async function startServerForTest(testContext) {
  const server = await startTestServer();
  testContext.after(server.close);

  return server;
}

async function listSkus(server) {
  const rows = await server.queryRows('SELECT sku FROM products');

  return rows.map(({ sku }) => sku);
}

test('adds nothing to a database with imported products', async testContext => {
  const server = await startServerForTest(testContext);
  await createTestProduct(server, { sku: 'IMPORTED' });

  const isLoaded = await ensureSampleData(server.context);

  assert.equal(isLoaded, false);
  assert.deepEqual(await listSkus(server), ['IMPORTED']);
});

test('adds nothing to a database with imported pharmacies alone', async testContext => {
  const server = await startServerForTest(testContext);
  await createTestPharmacy(server);

  await ensureSampleData(server.context);

  assert.deepEqual(await listSkus(server), []);
});

test('does not repeat a finished load', async testContext => {
  const server = await startServerForTest(testContext);
  await markLoadStarted(server.context.pool);
  await createTestProduct(server, { sku: 'CAL-1001' });
  await markLoadFinished(server.context.pool);

  const isLoaded = await ensureSampleData(server.context);

  assert.equal(isLoaded, true);
  assert.deepEqual(await listSkus(server), ['CAL-1001']);
});

test('starts an interrupted load again', async testContext => {
  const server = await startServerForTest(testContext);
  await markLoadStarted(server.context.pool);
  await createTestProduct(server, { sku: 'CAL-1001' });

  await ensureSampleData(server.context);

  const { loadStatus } = await readDatabaseState(
    server.environment.DATABASE_URL,
  );
  assert.equal(loadStatus, 'loaded');
});

test('keeps products that were imported after an interrupted load', async testContext => {
  const server = await startServerForTest(testContext);
  await markLoadStarted(server.context.pool);
  await createTestProduct(server, { sku: 'IMPORTED' });

  const isLoaded = await ensureSampleData(server.context);

  assert.equal(isLoaded, false);
  assert.deepEqual(await listSkus(server), ['IMPORTED']);
});
