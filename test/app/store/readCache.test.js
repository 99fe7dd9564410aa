import { z } from 'zod';
import { baseApi } from '../../../src/api/baseApi';
import { cartApi } from '../../../src/api/cartApi';
import '../../../src/api/loyaltyApi';
import { ordersApi } from '../../../src/api/ordersApi';
import '../../../src/api/pharmaciesApi';
import { signOut } from '../../../src/redux/thunks/sessionThunks';
import {
  createErrorResponse,
  hangRequest,
  matchRequests,
} from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';
import { startStore } from '../support/startStore';
import { loadQuery } from '../support/storeActions';

const server = setUpTestServer();
const { getActiveOrders, getOrder, getOrders } = ordersApi.endpoints;
const { getPharmacies } = baseApi.endpoints;

const { getText } = baseApi.injectEndpoints({
  endpoints: build => ({
    getText: build.query({
      query: id => ({ url: `/texts/${id}`, schema: z.string() }),
    }),
  }),
}).endpoints;

// Four texts of this length fill the cache.
const LARGE_TEXT = 'я'.repeat(90_000);

async function loadTexts(app, ids, text) {
  app.interceptRequests(matchRequests('GET /texts', () => Response.json(text)));
  for (const id of ids) {
    await loadQuery(app, getText, id);
  }
}

function restartOffline(app) {
  app.goOffline();

  return app.restart();
}

function getMaxStoredByteCount(app) {
  const values = Object.values(app.services.keyValueStorage.getEntries());

  return Math.max(...values.map(value => Buffer.byteLength(value)));
}

async function listStoredTextIds(app, ids) {
  const offlineApp = await restartOffline(app);
  const results = await Promise.all(
    ids.map(id => loadQuery(offlineApp, getText, id)),
  );

  return ids.filter((_id, index) => results[index].data !== undefined);
}

test('a read falls back to the stored response after a cold start with no network', async () => {
  const app = await startStore({ server });
  await loadTexts(app, [1], 'Нурофен');

  const result = await loadQuery(await restartOffline(app), getText, 1);

  expect(result).toMatchObject({
    data: 'Нурофен',
    error: { code: 'NETWORK_ERROR' },
  });
});

test('shows the stored response while the request hangs', async () => {
  const app = await startStore({ server });
  await loadTexts(app, [1], 'Нурофен');
  const restartedApp = await app.restart({ handleRequest: hangRequest });

  loadQuery(restartedApp, getText, 1);

  await restartedApp.waitForState(
    getText.select(1),
    expect.objectContaining({ data: 'Нурофен', status: 'pending' }),
  );
});

test('a new response replaces the stored one', async () => {
  const app = await startStore({ server });
  await loadTexts(app, [1], 'old');
  const restartedApp = await app.restart();

  await loadTexts(restartedApp, [1], 'new');

  expect(restartedApp.select(getText.select(1)).data).toBe('new');
  expect(
    (await loadQuery(await restartOffline(restartedApp), getText, 1)).data,
  ).toBe('new');
});

test('a 404 removes the stored response', async () => {
  const app = await startStore({ server });
  await loadTexts(app, [1], 'Нурофен');
  app.interceptRequests(() => createErrorResponse(404));

  await loadQuery(app, getText, 1);

  expect(app.select(getText.select(1))).toMatchObject({
    data: undefined,
    error: { status: 404 },
  });
  expect(await listStoredTextIds(app, [1])).toEqual([]);
});

test('evicts the least recently used response', async () => {
  const app = await startStore({ server });
  await loadTexts(app, [1, 2, 3, 4], LARGE_TEXT);
  const offlineApp = await restartOffline(app);
  await loadQuery(offlineApp, getText, 1);

  await loadTexts(offlineApp, [5], LARGE_TEXT);

  expect(await listStoredTextIds(offlineApp, [1, 2, 3, 4, 5])).toEqual([
    1, 3, 4, 5,
  ]);
});

test('an oversized response evicts nothing', async () => {
  const app = await startStore({ server });
  await loadTexts(app, [1], 'Нурофен');

  await loadTexts(app, [2], LARGE_TEXT.repeat(5));

  expect(await listStoredTextIds(app, [1, 2])).toEqual([1]);
});

test('keeps every stored value under 1 MB', async () => {
  const app = await startStore({ server });

  await loadTexts(app, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], LARGE_TEXT);
  await app.store.flush();

  expect(getMaxStoredByteCount(app)).toBeLessThan(1_000_000);
});

test.each(['getLoyaltyCard', 'getPharmacies'])(
  'never evicts %s',
  async endpointName => {
    const { customer } = await server.createPickupFixture();
    const app = await startStore({ server, customer });
    const endpoint = baseApi.endpoints[endpointName];
    const expected = await loadQuery(app, endpoint).unwrap();
    await loadTexts(app, [1, 2, 3, 4, 5, 6], LARGE_TEXT);

    const { data } = await loadQuery(await restartOffline(app), endpoint);

    expect(data).toEqual(expected);
  },
);

test('stores 5,000 pharmacies in values under 1 MB', async () => {
  await server.createPickupFixture();
  const app = await startStore({ server });
  const [pharmacy] = await loadQuery(app, getPharmacies).unwrap();
  const items = Array.from({ length: 5000 }, (_, index) => ({
    ...pharmacy,
    id: String(index + 1),
  }));
  app.interceptRequests(
    matchRequests('GET /pharmacies', () => Response.json({ items })),
  );
  await loadQuery(app, getPharmacies);

  const { data } = await loadQuery(await restartOffline(app), getPharmacies);

  expect(data).toHaveLength(5000);
  expect(getMaxStoredByteCount(app)).toBeLessThan(1_000_000);
});

test('does not write an unchanged list of pharmacies again', async () => {
  await server.createPickupFixture();
  const app = await startStore({ server });
  await loadQuery(app, getPharmacies);
  await app.store.flush();
  const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem');

  await loadQuery(app, getPharmacies);
  await app.store.flush();

  expect(setItem).not.toHaveBeenCalled();
});

test('keeps the pharmacies after a sign-out with no network', async () => {
  const { customer, pharmacy } = await server.createPickupFixture();
  const app = await startStore({ server, customer });
  await loadQuery(app, getPharmacies);
  app.goOffline();

  await app.dispatch(signOut());

  const { data } = await loadQuery(app, getPharmacies);
  expect(data.map(({ id }) => id)).toContain(pharmacy.id);
});

test('sends no token with a public read', async () => {
  const app = await startStore({
    server,
    customer: await server.createTestCustomer(),
  });
  const handleRequest = jest.fn((_request, forward) => forward());
  app.interceptRequests(matchRequests('GET /pharmacies', handleRequest));

  await loadQuery(app, getPharmacies);

  expect(handleRequest.mock.lastCall[2].headers).toEqual({
    Accept: 'application/json',
    'Accept-Language': 'ru',
  });
});

test('writes a throttled response when the app goes to the background', async () => {
  const app = await startStore({ server });
  await loadTexts(app, [1], 'Нурофен');

  app.services.appState.setActive(false);
  await new Promise(setImmediate);

  expect(
    await app.services.keyValueStorage.getItem('persist:recentReads'),
  ).toMatch('Нурофен');
});

test('an active order that was never opened keeps its pickup code when the cache overflows', async () => {
  const fixture = await server.createPickupFixture();
  const order = await server.createTestOrder({ ...fixture, status: 'ready' });
  const app = await startStore({ server, customer: fixture.customer });
  await app.waitForState(
    state => getActiveOrders.select()(state).data?.length,
    1,
  );
  await loadTexts(app, [1, 2, 3, 4, 5, 6], LARGE_TEXT);

  const { data } = await loadQuery(
    await restartOffline(app),
    getOrder,
    order.id,
  );

  expect(data).toMatchObject({ status: 'ready', pickupCode: order.pickupCode });
});

test('an order opens offline in the newest state that any list had', async () => {
  const fixture = await server.createPickupFixture();
  const order = await server.createTestOrder(fixture);
  const app = await startStore({ server, customer: fixture.customer });
  await loadQuery(app, getOrder, order.id);
  await server.advanceTestOrder({ order, status: 'completed' });
  await loadQuery(app, getOrders);

  const { data } = await loadQuery(
    await restartOffline(app),
    getOrder,
    order.id,
  );

  expect(data.status).toBe('completed');
});

test('restores the pages of a list', async () => {
  const fixture = await server.createPickupFixture();
  const order = await server.createTestOrder(fixture);
  const app = await startStore({ server, customer: fixture.customer });
  await loadQuery(app, getOrders);

  const { data } = await loadQuery(await restartOffline(app), getOrders);

  expect(data.pages).toMatchObject([
    { items: [{ id: order.id }], nextCursor: null },
  ]);
});

test('never stores a quote', async () => {
  const { cart } = await server.createPickupFixture();
  const app = await startStore({ server });
  const requestQuote = cartApi.endpoints.getQuote.initiate(cart);
  expect((await app.dispatch(requestQuote)).data.totalKopecks).toBe(50_000);

  const offlineApp = await restartOffline(app);

  expect((await offlineApp.dispatch(requestQuote)).data).toBeUndefined();
});
