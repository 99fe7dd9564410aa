import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY } from '@calendula/domain/moscowTime.js';
import { assertApiError } from '../../support/assertions.js';
import { connectSocket } from '../../support/connectSocket.js';
import { deleteTestAccount } from '../../support/factories/accountDeletion.js';
import {
  createTestCustomer,
  createTestStaff,
} from '../../support/factories/accounts.js';
import { createTestMessage } from '../../support/factories/chat.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await setUpTestServer();

test("no customer gets another's message", async t => {
  const [author, other] = [
    await createTestCustomer(server),
    await createTestCustomer(server),
  ];
  const authorClient = await connectSocket(t, server, author);
  const otherClient = await connectSocket(t, server, other);
  await authorClient.sendMessage({ clientId: 'same', text: 'Личное' });
  await authorClient.waitForPayloads('message:new');

  const { message } = await otherClient.sendMessage({
    clientId: 'same',
    text: 'Своё',
  });

  assert.equal(message.text, 'Своё');
  assert.deepEqual(await otherClient.waitForPayloads('message:new'), [message]);
  assert.deepEqual((await other.api.get('/chat/messages')).body.items, [
    message,
  ]);
});

test("no customer gets another's order event", async t => {
  const fixture = await createPickupFixture(server);
  const ownerClient = await connectSocket(t, server, fixture.customer);
  const otherClient = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );

  await createTestOrder(server, { ...fixture, status: 'ready' });
  await ownerClient.waitForPayloads('order:status', 2);
  // An ack arrives after every event that was written to the socket before it.
  await otherClient.sendMessage();

  assert.deepEqual(otherClient.listPayloads('order:status'), []);
});

test("a customer cannot send as the pharmacist or into another's conversation", async t => {
  const { conversationId } = await createTestMessage(server, {
    customer: await createTestCustomer(server),
  });
  const client = await connectSocket(
    t,
    server,
    await createTestCustomer(server),
  );

  const { message } = await client.sendMessage({
    sender: 'agent',
    staff: { id: conversationId },
    conversationId,
  });

  assert.equal(message.sender, 'user');
  assert.notEqual(message.conversationId, conversationId);
});

for (const [method, path] of [
  ['GET', '/conversations'],
  ['GET', '/conversations/:id'],
  ['GET', '/conversations/:id/messages'],
  ['POST', '/conversations/:id/messages'],
  ['POST', '/conversations/:id/attachments'],
  ['POST', '/conversations/:id/resolve'],
  ['GET', '/attachments/:id'],
]) {
  test(`${method} /staff/chat${path} rejects a customer and a POS terminal`, async () => {
    const customer = await createTestCustomer(server);
    const terminal = await createTestStaff(server, { role: 'pos' });
    const { conversationId } = await createTestMessage(server, { customer });
    const url = `/staff/chat${path.replace(':id', conversationId)}`;

    assertApiError(
      await customer.api.sendRequest(method, url),
      403,
      'FORBIDDEN',
    );
    assertApiError(
      await terminal.api.sendRequest(method, url),
      403,
      'FORBIDDEN',
    );
  });
}

test('a guest can neither read history nor connect', async t => {
  assertApiError(await server.api.get('/chat/messages'), 401, 'UNAUTHORIZED');
  await assert.rejects(connectSocket(t, server, {}), /UNAUTHORIZED/);
});

test('a staff token cannot use message:send', async t => {
  const client = await connectSocket(t, server, await createTestStaff(server));

  assert.equal((await client.sendMessage()).error.code, 'FORBIDDEN');
});

for (const [cause, invalidateToken] of Object.entries({
  'its token has expired': () => server.clock.advanceBy(MS_PER_DAY),
  'its session is gone': ({ id }) =>
    server.queryRows('DELETE FROM sessions WHERE user_id = $1', [id]),
  'its account is gone': ({ id }) =>
    server.queryRows('DELETE FROM users WHERE id = $1', [id]),
})) {
  test(`an open socket is rejected and closed once ${cause}`, async t => {
    const customer = await createTestCustomer(server);
    const client = await connectSocket(t, server, customer);
    await invalidateToken(customer);

    const { error } = await client.sendMessage();

    assert.equal(error.code, 'UNAUTHORIZED');
    assert.ok(await waitUntil(() => client.socket.disconnected));
  });
}

for (const [action, endSession] of Object.entries({
  'sign-out': customer => customer.api.post('/auth/sign-out'),
  'account deletion': customer => deleteTestAccount(server, { customer }),
})) {
  test(`${action} closes the socket`, async t => {
    const customer = await createTestCustomer(server);
    const client = await connectSocket(t, server, customer);

    await endSession(customer);

    assert.ok(await waitUntil(() => client.socket.disconnected));
  });
}
