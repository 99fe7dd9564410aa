import { MS_PER_DAY } from '@calendula/domain/moscowTime.js';
import { cartApi } from '../../../src/api/cartApi';
import { usersApi } from '../../../src/api/usersApi';
import {
  selectIsSessionExpired,
  selectIsSignedIn,
} from '../../../src/redux/slices/sessionSlice';
import {
  createErrorResponse,
  dropResponse,
  matchRequests,
} from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';
import { startStore } from '../support/startStore';
import { loadQuery } from '../support/storeActions';

const server = setUpTestServer();
const { getAddresses } = usersApi.endpoints;

async function startWithExpiredToken(options) {
  const fixture = await server.createPickupFixture();
  await server.clock.advanceBy(MS_PER_DAY);

  return {
    ...fixture,
    app: await startStore({ server, customer: fixture.customer, ...options }),
  };
}

test('ten requests that meet an expired token cause one refresh', async () => {
  const { app, cart, product } = await startWithExpiredToken();
  const quantities = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

  const results = await Promise.all(
    quantities.map(qty =>
      app.dispatch(
        cartApi.endpoints.getQuote.initiate({
          ...cart,
          lines: [{ productId: product.id, qty }],
        }),
      ),
    ),
  );
  await app.waitForSocket();

  expect(results.map(({ data }) => data.lines[0].qty)).toEqual(quantities);
  expect(
    app.requests.filter(request => request === 'POST /auth/refresh'),
  ).toHaveLength(1);
});

test('uses the refreshed tokens after a restart', async () => {
  const { app } = await startWithExpiredToken();
  await loadQuery(app, getAddresses);

  const restartedApp = await app.restart();

  expect((await loadQuery(restartedApp, getAddresses)).isSuccess).toBe(true);
  expect(restartedApp.requests).not.toContain('POST /auth/refresh');
});

test('signs out when the refresh gets a 401', async () => {
  const customer = await server.createTestCustomer();
  await customer.api.post('/auth/sign-out');

  const app = await startStore({ server, customer });
  await app.waitForState(selectIsSessionExpired, true);
  await app.store.flush();

  expect(app.select(selectIsSignedIn)).toBe(false);
  expect(await app.services.tokenStorage.readTokens()).toBeNull();
});

test.each([
  ['its response is lost', dropResponse, 'NETWORK_ERROR'],
  ['it gets a 503', () => createErrorResponse(503), 'SERVER_ERROR'],
])(
  'stays signed in and repeats the refresh when %s',
  async (_title, handler, expectedCode) => {
    const { app } = await startWithExpiredToken({
      handleRequest: matchRequests('POST /auth/refresh', handler),
    });
    expect((await loadQuery(app, getAddresses)).error.code).toBe(expectedCode);

    app.interceptRequests();
    await app.waitForSocket();

    expect((await app.dispatch(getAddresses.initiate())).data).toEqual([]);
  },
);
