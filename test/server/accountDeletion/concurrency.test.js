import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestCustomer,
  createTestStaff,
} from '../../support/factories/accounts.js';
import { getTestCard } from '../../support/factories/loyalty.js';
import { holdLocks } from '../../support/lockTable.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

const COURSE = {
  id: 'course-1',
  title: 'Аспирин',
  dose: '',
  timesOfDay: ['09:00'],
  startDate: '2027-01-14',
  days: 3,
  updatedAt: '2027-01-14T10:00:00Z',
};

for (const [method, path, body] of [
  ['GET', '/me'],
  ['PATCH', '/me', { name: 'Анна' }],
  ['POST', '/me/addresses', { line: 'Тверская ул., 6', lat: 55, lng: 37 }],
  ['POST', '/me/delete-request'],
  ['POST', '/courses/sync', { cursor: null, courses: [COURSE] }],
]) {
  test(`${method} ${path} returns 401 if the account is deleted after authentication`, async () => {
    const customer = await createTestCustomer(server);
    // Authentication does not read `users`, so the request is blocked after it.
    const deletion = await holdLocks(server, 'LOCK TABLE users');
    const pendingResponse = customer.api.sendRequest(method, path, body);
    await deletion.waitForBlockedQuery();

    await deletion.client.query('DELETE FROM users WHERE id = $1', [
      customer.id,
    ]);
    await deletion.commit();

    assertApiError(await pendingResponse, 401, 'UNAUTHORIZED');
  });
}

test('rejects a personal coupon for an account that is being deleted', async () => {
  const admin = await createTestStaff(server);
  const customer = await createTestCustomer(server);
  const { barcode } = await getTestCard(server, { customer });
  const deletion = await holdLocks(server, 'DELETE FROM users WHERE id = $1', [
    customer.id,
  ]);

  const response = await admin.api.post('/staff/coupons', {
    code: 'GIFT',
    title: 'Подарок',
    discountType: 'percent',
    value: 10,
    validUntil: '2027-01-31',
    cardBarcode: barcode,
  });
  await deletion.commit();

  assertApiError(response, 404, 'CARD_NOT_FOUND');
});
