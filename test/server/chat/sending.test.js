import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerProcess } from '../../../dev/startServerProcess.js';
import { connectSocket } from '../../support/connectSocket.js';
import {
  createTestCustomer,
  createTestSession,
  createTestStaff,
} from '../../support/factories/accounts.js';
import { createTestProduct } from '../../support/factories/products.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

test('acknowledges a message and pushes it to the sender', async t => {
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );

  const { message } = await client.sendMessage({
    clientId: 'first',
    text: ' Есть аналог? ',
  });

  assert.deepEqual(message, {
    id: message.id,
    conversationId: message.conversationId,
    sequence: 1,
    clientId: 'first',
    sender: 'user',
    text: 'Есть аналог?',
    attachment: null,
    attachmentSize: null,
    productId: null,
    product: null,
    sentAt: '2027-01-14T11:20:00.000Z',
    delivery: 'sent',
  });
  assert.deepEqual(await client.waitForPayloads('message:new'), [message]);
});

test('stores and pushes one message when several sockets send the same clientId', async t => {
  const customer = await createTestCustomer(server);
  const clients = await runConcurrently(4, () =>
    connectSocket(t, server, customer),
  );

  const acks = await Promise.all(
    clients.map(client => client.sendMessage({ clientId: 'repeated' })),
  );
  await clients[0].waitForPayloads('message:new');
  await clients[0].sendMessage({ clientId: 'next' });

  const pushedMessages = await clients[0].waitForPayloads('message:new', 2);
  assert.deepEqual(
    acks.map(ack => ack.message.sequence),
    [1, 1, 1, 1],
  );
  assert.deepEqual(
    pushedMessages.map(({ clientId, sequence }) => [clientId, sequence]),
    [
      ['repeated', 1],
      ['next', 2],
    ],
  );
});

test('stores a burst of 100 messages in the order sent', async t => {
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );

  const acks = await runConcurrently(100, () => client.sendMessage());

  assert.deepEqual(
    acks.map(ack => ack.message.sequence),
    Array.from({ length: 100 }, (_, index) => index + 1),
  );
});

test("a message reaches the customer's second device on a second server process", async t => {
  // The second process reads the system time, at which the token must be valid.
  server.clock.setNow(new Date());
  const customer = await createTestCustomer(server);
  const secondServer = await startServerProcess(server.environment);
  t.after(() => secondServer.stop());
  const firstDevice = await connectSocket(t, server, customer);
  const secondDevice = await connectSocket(
    t,
    secondServer,
    await createTestSession(server, customer),
  );

  const shortAck = await firstDevice.sendMessage();
  await secondDevice.waitForPayloads('message:new');
  // Past the 8,000 bytes that NOTIFY carries.
  const longAck = await firstDevice.sendMessage({ text: 'я'.repeat(4000) });

  assert.deepEqual(await secondDevice.waitForPayloads('message:new', 2), [
    shortAck.message,
    longAck.message,
  ]);
});

test('a message may hold only a product, even one that is no longer sold', async t => {
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );
  const { id, sku } = await createTestProduct(server, { active: false });

  const { message } = await client.sendMessage({
    text: undefined,
    productId: id,
  });

  assert.equal(message.text, '');
  assert.deepEqual(message.product, {
    id,
    sku,
    name: 'Нурофен Форте',
    form: 'Таблетки',
    dosage: '400 мг',
    packSize: '12 шт.',
    rx: false,
    images: [],
  });
});

test('signals staff without the text', async t => {
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );
  const staffClient = await connectSocket(
    t,
    server,
    await createTestStaff(server),
  );

  await client.sendMessage();

  assert.deepEqual(await staffClient.waitForPayloads('chat:changed'), [
    undefined,
  ]);
  assert.deepEqual(staffClient.listPayloads('message:new'), []);
});

test('keeps markup and SQL as text', async t => {
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );
  const text = `<b>{{name}}</b>\n'); SELECT 1; -- 💊`;

  const { message } = await client.sendMessage({ text });

  assert.equal(message.text, text);
});

test('logs no chat text when storing fails', async t => {
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );
  await server.queryRows(
    `ALTER TABLE chat_messages ADD CHECK (client_id <> 'rejected')`,
  );

  const { error } = await client.sendMessage({
    clientId: 'rejected',
    text: 'Мой диагноз',
  });

  assert.equal(error.code, 'INTERNAL_ERROR');
  assert.match(server.logLines.join(''), /check constraint/);
  assert.doesNotMatch(server.logLines.join(''), /диагноз/);
});
