import { getPageItems } from '@calendula/domain/client/pagination.js';
import { ordersApi } from '../../../src/api/ordersApi';
import { setUpTestServer } from '../support/setUpTestServer';
import { startStore } from '../support/startStore';

const server = setUpTestServer();
const { getOrders } = ordersApi.endpoints;

test('follows the cursor to the last page of orders', async () => {
  const fixture = await server.createPickupFixture();
  for (let index = 0; index < 21; index += 1) {
    await server.createTestOrder({ ...fixture, status: 'completed' });
  }
  const app = await startStore({ server, customer: fixture.customer });
  await app.waitForSocket();
  await app.dispatch(getOrders.initiate());

  const { data, hasNextPage } = await app.dispatch(
    getOrders.initiate(undefined, { direction: 'forward' }),
  );

  expect(getPageItems(data)).toHaveLength(21);
  expect(hasNextPage).toBe(false);
});
