import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY } from '@calendula/domain/moscowTime.js';
import { assertApiError } from '../../support/assertions.js';
import { generateEmail } from '../../support/factories/accounts.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

async function runDuringMailOutage(operation) {
  await server.mailbox.close();
  const result = await operation();
  await server.mailbox.reopen();

  return result;
}

async function enqueueOrderMail() {
  const fixture = await createPickupFixture(server);
  await createTestOrder(server, { ...fixture, status: 'completed' });

  return fixture.customer.email;
}

test('reports that a code could not be mailed', async () => {
  const response = await runDuringMailOutage(() =>
    server.api.post('/auth/request-code', { email: generateEmail() }),
  );

  assertApiError(response, 503, 'MAIL_UNAVAILABLE');
});

test('applies no resend delay after a code could not be mailed', async () => {
  const email = generateEmail();
  await runDuringMailOutage(() =>
    server.api.post('/auth/request-code', { email }),
  );

  assert.equal(
    (await server.api.post('/auth/request-code', { email })).status,
    200,
  );
});

test('counts no failed mail towards the limit of 15 codes for an email', async () => {
  const email = generateEmail();
  await runDuringMailOutage(async () => {
    for (let attemptCount = 0; attemptCount < 15; attemptCount += 1) {
      await server.api.post('/auth/request-code', { email });
    }
  });

  const response = await server.api.post('/auth/request-code', { email });

  assert.equal(response.status, 200);
});

test('delivers queued mail after the mail server returns', async () => {
  const email = await enqueueOrderMail();
  await runDuringMailOutage(server.runJobs);

  server.clock.advanceBy(5000);
  await server.runJobs();

  assert.equal(server.mailbox.listMessages(email).length, 1);
});

test('delivers a mail once when the job runs concurrently', async () => {
  const email = await enqueueOrderMail();

  await runConcurrently(4, server.runJobs);

  assert.equal(server.mailbox.listMessages(email).length, 1);
});

test('drops a mail that still fails after 3 days', async () => {
  await enqueueOrderMail();

  server.clock.advanceBy(3 * MS_PER_DAY);
  await runDuringMailOutage(server.runJobs);

  assert.deepEqual(await server.queryRows('SELECT id FROM mail_outbox'), []);
});
