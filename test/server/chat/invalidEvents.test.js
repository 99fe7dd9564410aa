import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectSocket } from '../../support/connectSocket.js';
import { createTestCustomer } from '../../support/factories/accounts.js';
import { lockTable } from '../../support/lockTable.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

const VALID_PAYLOAD = { clientId: 'first', text: 'Здравствуйте' };

for (const [description, args] of Object.entries({
  'no payload': [],
  'a null payload': [null],
  'a string payload': ['text'],
  'an array payload': [[VALID_PAYLOAD]],
  'a binary payload': [Buffer.from('text')],
  'no clientId': [{ text: 'Здравствуйте' }],
  'a NUL in clientId': [{ ...VALID_PAYLOAD, clientId: 'a\0' }],
  'blank text': [{ ...VALID_PAYLOAD, text: ' \n ' }],
  'an object as text': [{ ...VALID_PAYLOAD, text: {} }],
  'a NUL in text': [{ ...VALID_PAYLOAD, text: 'a\0b' }],
  'a lone surrogate in text': [{ ...VALID_PAYLOAD, text: '\ud83d' }],
  'text of 4,001 characters': [{ ...VALID_PAYLOAD, text: 'я'.repeat(4001) }],
  'a malformed attachment': [
    { ...VALID_PAYLOAD, attachment: '/chat/attachments/../1' },
  ],
  'a productId past the integer range': [
    { ...VALID_PAYLOAD, productId: '9999999999' },
  ],
})) {
  test(`an event with ${description} gets an error ack, and the next one is stored`, async t => {
    const client = await connectSocket(
      t,
      server,
      await createTestCustomer(server),
    );

    const { error } = await client.emitSendEvent(...args);

    assert.equal(error.code, 'VALIDATION_FAILED');
    assert.equal((await client.sendMessage()).message.sequence, 1);
  });
}

test('processes events that have no ack callback', async t => {
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );

  client.socket.emit('message:send');
  client.socket.emit('message:send', null, 'not a callback');
  client.socket.emit('error', {});
  client.socket.emit('message:send', VALID_PAYLOAD);

  assert.equal((await client.sendMessage()).message.sequence, 2);
});

test("rejects an unknown product in the account's language", async t => {
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server, { language: 'en' }),
  );

  const { error } = await client.sendMessage({ productId: '999999' });

  assert.equal(error.code, 'PRODUCT_NOT_FOUND');
  assert.match(error.message, /product/i);
});

test('rejects the 1,001st message of a rate limit window', async t => {
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );
  await client.sendMessage();
  await server.queryRows(
    `UPDATE rate_limits SET points = 999 WHERE key LIKE 'chatMessage:%'`,
  );

  const acks = [await client.sendMessage(), await client.sendMessage()];

  assert.deepEqual(
    acks.map(ack => ack.error?.code),
    [undefined, 'RATE_LIMITED'],
  );
});

test('rejects an event while 500 others are pending', async t => {
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );
  const lock = await lockTable(server, 'rate_limits');
  const pendingAcks = runConcurrently(500, () => client.emitSendEvent(null));

  const { error } = await client.sendMessage();
  await lock.release();
  await pendingAcks;

  assert.equal(error.code, 'RATE_LIMITED');
});
