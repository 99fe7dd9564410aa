import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { MS_PER_MINUTE } from '@calendula/domain/moscowTime.js';
import { assertApiError } from '../../support/assertions.js';
import { connectSocket } from '../../support/connectSocket.js';
import {
  createTestCustomer,
  createTestStaff,
} from '../../support/factories/accounts.js';
import {
  createTestMessage,
  createTestReply,
} from '../../support/factories/chat.js';
import { createTestProduct } from '../../support/factories/products.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const LIST_PATH = '/staff/chat/conversations';

const server = await setUpTestServer();
const { api } = await createTestStaff(server, { role: 'pharmacist' });

beforeEach(() => server.queryRows('DELETE FROM chat_conversations'));

async function startConversation(name = 'Анна') {
  const customer = await createTestCustomer(server, { name });
  const { conversationId } = await createTestMessage(server, {
    customer,
    clientId: 'first',
  });

  return { customer, path: `${LIST_PATH}/${conversationId}` };
}

test('lists the longest-waiting conversation first, and answered ones last', async () => {
  const conversations = [];
  for (const name of ['Анна', 'Борис', 'Вера', 'Глеб']) {
    conversations.push(await startConversation(name));
    server.clock.advanceBy(MS_PER_MINUTE);
  }
  const [anna, boris, vera] = conversations.map(({ customer }) => customer);
  await createTestMessage(server, { customer: boris, text: 'Вы здесь?' });
  await createTestReply(server, { customer: anna, text: 'Да' });
  server.clock.advanceBy(MS_PER_MINUTE);
  await createTestReply(server, { customer: vera, text: 'Нет' });

  const { body } = await api.get(LIST_PATH);

  assert.deepEqual(
    body.items.map(item => [
      item.customerName,
      item.lastMessage.text,
      item.waitingSince,
    ]),
    [
      ['Борис', 'Вы здесь?', '2027-01-14T11:21:00.000Z'],
      ['Глеб', 'Здравствуйте', '2027-01-14T11:23:00.000Z'],
      ['Вера', 'Нет', null],
      ['Анна', 'Да', null],
    ],
  );
  assert.equal(body.waitingCount, 2);
});

test('pages through conversations that began at the same instant', async () => {
  await runConcurrently(3, () => startConversation());

  const { body: first } = await api.get(`${LIST_PATH}?limit=2`);
  const { body: second } = await api.get(
    `${LIST_PATH}?limit=2&cursor=${first.nextCursor}`,
  );

  assert.equal(
    new Set([...first.items, ...second.items].map(({ id }) => id)).size,
    3,
  );
  assert.deepEqual([second.items.length, second.nextCursor], [1, null]);
});

test('rejects a malformed cursor', async () => {
  assertApiError(
    await api.get(`${LIST_PATH}?cursor=1_2`),
    400,
    'VALIDATION_FAILED',
  );
});

test('pushes a reply with a product to the customer', async t => {
  const { customer, path } = await startConversation();
  const product = await createTestProduct(server);
  const client = await connectSocket(t, server, customer);

  const { status, body } = await api.post(`${path}/messages`, {
    clientId: 'reply',
    productId: product.id,
  });

  assert.deepEqual(
    [status, body.sender, body.product.name],
    [201, 'agent', 'Нурофен Форте'],
  );
  assert.deepEqual(await client.waitForPayloads('message:new'), [body]);
});

test("stores and audits a repeated reply once, also under a customer's clientId", async () => {
  const { path } = await startConversation();

  await runConcurrently(3, () =>
    api.post(`${path}/messages`, { clientId: 'first', text: 'Да' }),
  );

  const { items } = (await api.get(`${path}/messages`)).body;
  assert.deepEqual(
    items.map(message => message.text),
    ['Здравствуйте', 'Да'],
  );
  assert.deepEqual(
    await server.queryRows(
      'SELECT action FROM staff_actions WHERE entity_id = $1',
      [items[1].id],
    ),
    [{ action: 'chat.reply' }],
  );
});

test('a reply to an unknown conversation is a 404', async () => {
  const response = await api.post(`${LIST_PATH}/${randomUUID()}/messages`, {
    clientId: 'reply',
    text: 'Да',
  });

  assertApiError(response, 404, 'CONVERSATION_NOT_FOUND');
});

test('resolving a conversation ends its wait without a reply', async () => {
  const { path } = await startConversation();

  const { body } = await api.post(`${path}/resolve`, { readSequence: 1 });

  assert.equal(body.waitingSince, null);
});

test('a conversation with a message that staff have not seen is not resolved', async () => {
  const { customer, path } = await startConversation();
  await createTestMessage(server, { customer });

  const response = await api.post(`${path}/resolve`, { readSequence: 1 });

  assertApiError(response, 409, 'CONVERSATION_CHANGED');
  assert.equal(
    (await api.get(path)).body.waitingSince,
    '2027-01-14T11:20:00.000Z',
  );
});
