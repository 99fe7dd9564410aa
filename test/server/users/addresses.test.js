import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, countStatuses } from '../../support/assertions.js';
import {
  createTestAddress,
  createTestCustomer,
} from '../../support/factories/accounts.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createAddressFixture() {
  const customer = await createTestCustomer(server);
  const address = await createTestAddress(server, { customer });

  return { customer, address, path: `/me/addresses/${address.id}` };
}

test("lists only the customer's own addresses", async () => {
  await createAddressFixture();
  const { customer, address } = await createAddressFixture();

  assert.deepEqual((await customer.api.get('/me/addresses')).body.items, [
    address,
  ]);
});

test('changes only the given fields of an address', async () => {
  const { customer, address, path } = await createAddressFixture();

  const { body } = await customer.api.patch(path, { comment: 'Подъезд 2' });

  assert.deepEqual(body, { ...address, comment: 'Подъезд 2' });
});

test('keeps concurrent changes to different fields of an address', async () => {
  const { customer, path } = await createAddressFixture();

  await Promise.all([
    customer.api.patch(path, { apartment: '7' }),
    customer.api.patch(path, { comment: 'Подъезд 2' }),
  ]);

  const [address] = (await customer.api.get('/me/addresses')).body.items;
  assert.deepEqual([address.apartment, address.comment], ['7', 'Подъезд 2']);
});

test('deletes an address', async () => {
  const { customer, path } = await createAddressFixture();

  await customer.api.delete(path);

  assert.deepEqual((await customer.api.get('/me/addresses')).body.items, []);
});

for (const method of ['PATCH', 'DELETE']) {
  test(`returns 404 for ${method} on another customer's address`, async () => {
    const { path } = await createAddressFixture();
    const otherCustomer = await createTestCustomer(server);

    assertApiError(
      await otherCustomer.api.sendRequest(method, path, { line: 'Арбат, 1' }),
      404,
      'ADDRESS_NOT_FOUND',
    );
  });
}

test('stores at most 20 addresses, also from concurrent requests', async () => {
  const customer = await createTestCustomer(server);

  const responses = await runConcurrently(22, () =>
    customer.api.post('/me/addresses', {
      line: 'Арбат, 1',
      lat: 55.75,
      lng: 37.6,
    }),
  );

  assert.deepEqual(countStatuses(responses), { 201: 20, 422: 2 });
});
