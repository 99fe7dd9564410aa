import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInResultSchema } from '@calendula/domain/schemas/auth.js';
import { assertApiError, countStatuses } from '../../support/assertions.js';
import {
  createTestCustomer,
  generateEmail,
} from '../../support/factories/accounts.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

function requestCode(email) {
  return server.api.post('/auth/request-code', { email });
}

function verifyCode(email, code) {
  return server.api.post('/auth/verify', { email, code });
}

async function receiveCode(email = generateEmail()) {
  await requestCode(email);
  const code = server.mailbox.getLatestCode(email);

  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

test('signs in with the mailed code', async () => {
  const { email, code } = await receiveCode();

  const { body } = await verifyCode(email, code);

  assert.equal(signInResultSchema.parse(body).user.email, email);
});

test('ignores the case and surrounding spaces of an email', async () => {
  const customer = await createTestCustomer(server);
  const { email, code } = await receiveCode(customer.email);

  const { body } = await verifyCode(` ${email.toUpperCase()} `, code);

  assert.equal(body.user.id, customer.id);
});

test('responds to a code request identically for an existing and a new account', async () => {
  const customer = await createTestCustomer(server);

  const responses = await Promise.all(
    [customer.email, generateEmail()].map(requestCode),
  );

  assert.deepEqual(
    responses.map(({ body }) => body),
    [{ resendAfterSeconds: 60 }, { resendAfterSeconds: 60 }],
  );
});

test('accepts a code once, also from concurrent requests', async () => {
  const { email, code } = await receiveCode();

  const responses = await runConcurrently(4, () => verifyCode(email, code));

  assert.deepEqual(countStatuses(responses), { 200: 1, 400: 3 });
});

test('rejects a code after 10 minutes', async () => {
  const { email, code } = await receiveCode();

  server.clock.advanceBy(600_000);

  assertApiError(await verifyCode(email, code), 400, 'CODE_EXPIRED');
});

test('gives 50 concurrent guesses 5 attempts', async () => {
  const { email, wrongCode } = await receiveCode();

  const responses = await runConcurrently(50, () =>
    verifyCode(email, wrongCode),
  );

  assert.deepEqual(countStatuses(responses), { 400: 5, 429: 45 });
});

test('accepts the right code on the fifth attempt', async () => {
  const { email, code, wrongCode } = await receiveCode();
  await runConcurrently(4, () => verifyCode(email, wrongCode));

  assert.equal((await verifyCode(email, code)).status, 200);
});

test('rejects the right code on the sixth attempt', async () => {
  const { email, code, wrongCode } = await receiveCode();
  await runConcurrently(5, () => verifyCode(email, wrongCode));

  assertApiError(await verifyCode(email, code), 429, 'CODE_ATTEMPTS_EXCEEDED');
});

test('returns the remaining delay when a code is requested again within 60 seconds', async () => {
  const { email } = await receiveCode();

  server.clock.advanceBy(18_000);
  const response = await requestCode(email);

  assertApiError(response, 429, 'CODE_ALREADY_SENT');
  assert.equal(response.headers['retry-after'], '42');
});

test('resends a code after 60 seconds', async () => {
  const { email } = await receiveCode();

  server.clock.advanceBy(60_000);
  await requestCode(email);

  assert.equal(server.mailbox.listMessages(email).length, 2);
});

test('sends a new code at once after the last one was used', async () => {
  const { email, code } = await receiveCode();
  await verifyCode(email, code);

  assert.equal((await requestCode(email)).status, 200);
});

test('rejects a sixteenth code for one email', async () => {
  const email = generateEmail();
  for (let requestCount = 0; requestCount < 15; requestCount += 1) {
    await requestCode(email);
    server.clock.advanceBy(60_000);
  }

  assertApiError(await requestCode(email), 429, 'RATE_LIMITED');
  assert.equal(server.mailbox.listMessages(email).length, 15);
});

for (const email of [
  'anna',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
]) {
  test(`rejects the email ${JSON.stringify(email)}`, async () => {
    assertApiError(await requestCode(email), 400, 'VALIDATION_FAILED');
  });
}
