import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY, MS_PER_HOUR } from '@calendula/domain/moscowTime.js';
import { createApiClient } from '../../../dev/createApiClient.js';
import { assertApiError } from '../../support/assertions.js';
import { createTestSession } from '../../support/factories/accounts.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

function refreshTokens({ refreshToken }) {
  return server.api.post('/auth/refresh', { refreshToken });
}

test('rejects an access token after an hour', async () => {
  const session = await createTestSession(server);

  server.clock.advanceBy(MS_PER_HOUR);

  assertApiError(await session.api.get('/me'), 401, 'UNAUTHORIZED');
});

test('issues a working access token on refresh', async () => {
  const session = await createTestSession(server);
  server.clock.advanceBy(MS_PER_DAY);

  const { accessToken } = (await refreshTokens(session)).body;

  assert.equal(
    (await createApiClient(server.url, accessToken).get('/me')).body.id,
    session.id,
  );
});

test('accepts a refresh token again while its successor is unused', async () => {
  const session = await createTestSession(server);
  await refreshTokens(session);

  assert.equal((await refreshTokens(session)).status, 200);
});

test('keeps a successor valid when a delayed duplicate refresh arrives', async () => {
  const session = await createTestSession(server);
  const successor = (await refreshTokens(session)).body;
  await refreshTokens(session);

  assert.equal((await refreshTokens(successor)).status, 200);
});

test('rejects a refresh token once its successor is used', async () => {
  const session = await createTestSession(server);
  await refreshTokens((await refreshTokens(session)).body);

  assertApiError(await refreshTokens(session), 401, 'UNAUTHORIZED');
});

test('counts the year of a session from its last refresh', async () => {
  const session = await createTestSession(server);
  server.clock.advanceBy(300 * MS_PER_DAY);
  const successor = (await refreshTokens(session)).body;

  server.clock.advanceBy(300 * MS_PER_DAY);

  assert.equal((await refreshTokens(successor)).status, 200);
});

test('rejects a refresh token after a year without use', async () => {
  const session = await createTestSession(server);

  server.clock.advanceBy(365 * MS_PER_DAY);

  assertApiError(await refreshTokens(session), 401, 'UNAUTHORIZED');
});

test('invalidates both tokens at sign-out', async () => {
  const session = await createTestSession(server);

  await session.api.post('/auth/sign-out');

  assert.equal((await session.api.get('/me')).status, 401);
  assert.equal((await refreshTokens(session)).status, 401);
});

test("keeps the account's other device signed in at sign-out", async () => {
  const session = await createTestSession(server);
  const otherSession = await createTestSession(server, session);

  await session.api.post('/auth/sign-out');

  assert.equal((await otherSession.api.get('/me')).status, 200);
});

test('purges expired sessions and codes', async () => {
  const { email } = await createTestSession(server);
  await server.api.post('/auth/request-code', { email });

  server.clock.advanceBy(1000 * MS_PER_DAY);
  await server.runJobs();

  assert.deepEqual(
    await server.queryRows(
      'SELECT FROM sessions UNION ALL SELECT FROM one_time_codes',
    ),
    [],
  );
});
