import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../../../dev/createApiClient.js';
import { startServerProcess } from '../../../dev/startServerProcess.js';
import { assertApiError } from '../../support/assertions.js';
import { lockTable } from '../../support/lockTable.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { startServerForTest } from '../../support/setUpTestServer.js';
import { waitUntil } from '../../support/waitUntil.js';

test('returns 503 when a statement times out', async testContext => {
  const server = await startServerForTest(testContext, {
    poolOptions: { statementTimeoutMs: 1000 },
  });
  const lock = await lockTable(server, 'service_area');

  const response = await server.api.get('/delivery/area');
  await lock.release();

  assertApiError(response, 503, 'SERVICE_UNAVAILABLE');
});

test('returns 503 without queueing when over 500 queries wait for a connection', async testContext => {
  const server = await startServerForTest(testContext);
  const lock = await lockTable(server, 'service_area');
  const blockedQueries = runConcurrently(520, () =>
    server.queryRows('SELECT FROM service_area'),
  );

  const response = await server.api.get('/health');
  await lock.release();
  await blockedQueries;

  assertApiError(response, 503, 'SERVICE_UNAVAILABLE');
});

test('returns 503 and keeps serving when a connection drops inside a transaction', async testContext => {
  const server = await startServerForTest(testContext);
  const lock = await lockTable(server, 'sessions');
  const pendingResponse = server.api.post('/auth/refresh', {
    refreshToken: 'token',
  });

  await server.queryRows('SELECT pg_terminate_backend($1)', [
    await lock.waitForBlockedQuery(),
  ]);
  const response = await pendingResponse;
  await lock.release();

  assertApiError(response, 503, 'SERVICE_UNAVAILABLE');
  assert.equal((await server.api.get('/health')).status, 200);
});

test('finishes a request in flight on SIGTERM', async testContext => {
  const server = await startServerForTest(testContext);
  const serverProcess = await startServerProcess(server.environment);
  const api = createApiClient(serverProcess.url);
  const lock = await lockTable(server, 'service_area');
  const pendingResponse = api.get('/delivery/area');
  await lock.waitForBlockedQuery();

  const pendingExitCode = serverProcess.stop('SIGTERM');
  await waitUntil(() =>
    api.get('/health').then(
      () => false,
      error => error.cause?.code === 'ECONNREFUSED',
    ),
  );
  await lock.release();

  assert.equal((await pendingResponse).status, 200);
  assert.equal(await pendingExitCode, 0);
});
