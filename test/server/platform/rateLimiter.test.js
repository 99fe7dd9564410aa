import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRateLimiter } from '../../../server/src/platform/rateLimiter.js';
import { assertApiError } from '../../support/assertions.js';
import { generateEmail } from '../../support/factories/accounts.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer({ variables: { TRUST_PROXY: '1' } });
const { pool, rateLimiter } = server.context;

const SINGLE_ATTEMPT_LIMIT = {
  name: 'singleAttempt',
  maxCount: 1,
  windowSeconds: 600,
};

function postFromAddress(path, ip) {
  return server.api.post(
    path,
    { email: generateEmail(), code: '123456' },
    { 'X-Forwarded-For': ip },
  );
}

async function exhaustAddressLimit(path, ip, maxCount) {
  await postFromAddress(path, ip);
  await server.queryRows('UPDATE rate_limits SET points = $1', [maxCount]);
}

test('shares its count with another limiter on the same database', async () => {
  await rateLimiter.countAttempt(SINGLE_ATTEMPT_LIMIT, 'subject');

  await assert.rejects(
    createRateLimiter(pool).countAttempt(SINGLE_ATTEMPT_LIMIT, 'subject'),
    { code: 'RATE_LIMITED' },
  );
});

test('rejects code request 1,001 from one IP address', async () => {
  await exhaustAddressLimit('/auth/request-code', '127.0.1.1', 1000);

  assertApiError(
    await postFromAddress('/auth/request-code', '127.0.1.1'),
    429,
    'RATE_LIMITED',
  );
});

test('rejects code check 3,001 from one IP address', async () => {
  await exhaustAddressLimit('/auth/verify', '127.0.1.2', 3000);

  assertApiError(
    await postFromAddress('/auth/verify', '127.0.1.2'),
    429,
    'RATE_LIMITED',
  );
});

test('serves an IP address while another is over its limit', async () => {
  await exhaustAddressLimit('/auth/request-code', '127.0.1.3', 1000);

  assert.equal(
    (await postFromAddress('/auth/request-code', '127.0.1.4')).status,
    200,
  );
});

test('purges expired rows', async () => {
  await rateLimiter.countAttempt(SINGLE_ATTEMPT_LIMIT, 'expired subject');
  await server.queryRows('UPDATE rate_limits SET expire = 0');

  await server.runJobs();

  assert.deepEqual(await server.queryRows('SELECT key FROM rate_limits'), []);
});
