import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import { connectSocket } from '../../support/connectSocket.js';
import { createTestCustomer } from '../../support/factories/accounts.js';
import {
  createTestReplies,
  createTestReply,
} from '../../support/factories/chat.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

async function listSequencesByPage(customer, query) {
  const { body } = await customer.api.get(
    `/chat/messages?${new URLSearchParams(query)}`,
  );
  const nextPages = body.nextCursor
    ? await listSequencesByPage(customer, { ...query, cursor: body.nextCursor })
    : [];

  return [body.items.map(message => message.sequence), ...nextPages];
}

test('a customer who has never written has an empty history', async () => {
  const customer = await createTestCustomer(server);

  const { body } = await customer.api.get('/chat/messages?since=');

  assert.deepEqual(body, { items: [], nextCursor: null, readSequence: 0 });
});

test('pages back from the latest message without since', async () => {
  const customer = await createTestCustomer(server);
  await createTestReplies(server, { customer, count: 5 });

  assert.deepEqual(await listSequencesByPage(customer, { limit: 2 }), [
    [4, 5],
    [2, 3],
    [1],
  ]);
});

test('since loses and repeats nothing among messages sent at the same instant', async () => {
  const customer = await createTestCustomer(server);
  const [first] = await createTestReplies(server, { customer, count: 6 });

  assert.deepEqual(
    await listSequencesByPage(customer, {
      since: first.sentAt.toISOString(),
      limit: 2,
    }),
    [[2, 3], [4, 5], [6]],
  );
});

test('since finds a message from a process whose clock is behind', async () => {
  const customer = await createTestCustomer(server);
  const first = await createTestReply(server, { customer });
  server.clock.advanceBy(-5000);
  await createTestReply(server, { customer });

  assert.deepEqual(
    await listSequencesByPage(customer, { since: first.sentAt.toISOString() }),
    [[2]],
  );
});

test('since accepts a time with an offset', async () => {
  const customer = await createTestCustomer(server);
  await createTestReply(server, { customer });
  server.clock.setNow('2027-01-14T14:30:00+03:00');
  await createTestReply(server, { customer });

  assert.deepEqual(
    await listSequencesByPage(customer, { since: '2027-01-14T14:25:00+03:00' }),
    [[2]],
  );
});

test('concurrent messages get gapless sequences in the order of their times', async () => {
  const customer = await createTestCustomer(server);

  await runConcurrently(8, () => createTestReply(server, { customer }));

  assert.deepEqual(
    await listSequencesByPage(customer, { since: '1970-01-01T00:00:00Z' }),
    [[1, 2, 3, 4, 5, 6, 7, 8]],
  );
});

for (const query of [
  'since=yesterday',
  'since=0000-01-01T00:00:00Z',
  'cursor=-1',
  'limit=101',
]) {
  test(`rejects ${query}`, async () => {
    const customer = await createTestCustomer(server);

    assertApiError(
      await customer.api.get(`/chat/messages?${query}`),
      400,
      'VALIDATION_FAILED',
    );
  });
}

test('the read sequence neither goes back nor passes the last message', async () => {
  const customer = await createTestCustomer(server);
  await createTestReplies(server, { customer, count: 2 });

  await customer.api.post('/chat/read', { readSequence: 99 });
  await customer.api.post('/chat/read', { readSequence: 1 });

  assert.equal((await customer.api.get('/chat/messages')).body.readSequence, 2);
});

test("pushes the read sequence to the customer's devices", async t => {
  const customer = await createTestCustomer(server);
  const client = await connectSocket(t, server, customer);
  await createTestReply(server, { customer });

  await customer.api.post('/chat/read', { readSequence: 1 });

  assert.deepEqual(await client.waitForPayloads('chat:read'), [
    { readSequence: 1 },
  ]);
});
