import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestCustomer,
  createTestSession,
  generateEmail,
} from '../../support/factories/accounts.js';
import { deleteTestAccount } from '../../support/factories/accountDeletion.js';
import { createTestMessage } from '../../support/factories/chat.js';
import { createTestCoupon } from '../../support/factories/loyalty.js';
import {
  createPickupFixture,
  createTestOrder,
  submitOrder,
} from '../../support/factories/orders.js';
import { getStockLevels } from '../../support/factories/products.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await setUpTestServer();

async function deleteThroughWebPage(email) {
  await server.api.post('/delete-account/request', { email });

  return server.api.post('/delete-account/confirm', {
    email,
    code: server.mailbox.getLatestCode(email),
  });
}

test("rejects the tokens of the account's other device", async () => {
  const customer = await createTestCustomer(server);
  const { api, refreshToken } = await createTestSession(server, customer);

  await deleteTestAccount(server, { customer });

  assert.equal((await api.get('/me')).status, 401);
  assert.equal(
    (await server.api.post('/auth/refresh', { refreshToken })).status,
    401,
  );
});

test('releases the stock of placed and ready orders', async () => {
  const fixture = await createPickupFixture(server, { stockQty: 10 });
  await createTestOrder(server, fixture);
  await createTestOrder(server, { ...fixture, status: 'ready' });

  await deleteTestAccount(server, fixture);

  assert.deepEqual(await getStockLevels(server, fixture), {
    onHand: 10,
    reserved: 0,
  });
});

test('leaves no reservation when orders are placed during the deletion', async () => {
  const fixture = await createPickupFixture(server);
  const { api, email } = fixture.customer;
  await api.post('/me/delete-request');

  await Promise.all([
    api.post('/me/delete-confirm', {
      code: server.mailbox.getLatestCode(email),
    }),
    runConcurrently(8, () =>
      submitOrder(server, { ...fixture, expectedTotalKopecks: 50_000 }),
    ),
  ]);

  assert.equal((await getStockLevels(server, fixture)).reserved, 0);
});

test('keeps a finished order with its total', async () => {
  const fixture = await createPickupFixture(server);
  const { id } = await createTestOrder(server, {
    ...fixture,
    status: 'completed',
  });

  await deleteTestAccount(server, fixture);

  assert.deepEqual(
    await server.queryRows(
      'SELECT status, total_kopecks, user_id FROM orders WHERE id = $1',
      [id],
    ),
    [{ status: 'completed', total_kopecks: 50_000, user_id: null }],
  );
});

test('starts a new, empty account for the same email', async () => {
  const fixture = await createPickupFixture(server);
  await createTestOrder(server, { ...fixture, status: 'completed' });
  await deleteTestAccount(server, fixture);

  const { api, name } = await createTestSession(server, fixture.customer);

  assert.equal(name, null);
  assert.deepEqual((await api.get('/orders')).body.items, []);
  assert.equal((await api.get('/loyalty/card')).body.balance, 0);
});

test('does not accept a sign-in code', async () => {
  const { api, email } = await createTestCustomer(server);
  await server.api.post('/auth/request-code', { email });

  const response = await api.post('/me/delete-confirm', {
    code: server.mailbox.getLatestCode(email),
  });

  assertApiError(response, 400, 'CODE_EXPIRED');
});

test('does not sign in with a deletion code', async () => {
  const { api, email } = await createTestCustomer(server);
  await api.post('/me/delete-request');

  const response = await server.api.post('/auth/verify', {
    email,
    code: server.mailbox.getLatestCode(email),
  });

  assertApiError(response, 400, 'CODE_EXPIRED');
});

test('deletes an account through the web page routes', async () => {
  const { api, email } = await createTestCustomer(server);

  await deleteThroughWebPage(email);

  assert.equal((await api.get('/me')).status, 401);
});

test('does not reveal on the web page that an email has no account', async () => {
  assert.equal((await deleteThroughWebPage(generateEmail())).status, 200);
});

test("erases the socket adapter's copy of a long message", async () => {
  const customer = await createTestCustomer(server);
  const countStoredEvents = async () =>
    (await server.queryRows('SELECT id FROM socket_io_attachments')).length;
  await createTestMessage(server, { customer, text: 'я'.repeat(4000) });
  await waitUntil(countStoredEvents);

  await deleteTestAccount(server, { customer });

  assert.equal(await countStoredEvents(), 0);
});

test("leaves no personal coupon's code among the staff actions", async () => {
  const customer = await createTestCustomer(server);
  await createTestCoupon(server, { customer, code: 'SOKOLOVA' });

  await deleteTestAccount(server, { customer });

  assert.deepEqual(
    await server.queryRows(
      "SELECT id FROM staff_actions WHERE entity_id = 'SOKOLOVA'",
    ),
    [],
  );
});
