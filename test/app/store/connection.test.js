import { z } from 'zod';
import { baseApi } from '../../../src/api/baseApi';
import { selectIsOffline } from '../../../src/redux/slices/networkSlice';
import { createTestStore } from '../support/createTestStore';
import { createErrorResponse, hangRequest } from '../support/requestHandlers';

const { getItem } = baseApi.injectEndpoints({
  endpoints: build => ({
    getItem: build.query({
      query: id => ({ url: `/items/${id}`, schema: z.object({}) }),
    }),
  }),
}).endpoints;

const acceptRequest = () => Response.json({});
const failRequest = () =>
  Promise.reject(new TypeError('Network request failed'));

async function startWithMountedQuery(handleRequest) {
  const app = await createTestStore({
    apiUrl: 'https://api.example.com',
    handleRequest,
  });
  app.dispatch(getItem.initiate(1));
  await jest.advanceTimersByTimeAsync(0);

  return app;
}

function countRequests(app, expectedRequest) {
  return app.requests.filter(request => request === expectedRequest).length;
}

jest.useFakeTimers();

test('a network failure counts as offline while netinfo reports a connection', async () => {
  const app = await startWithMountedQuery(failRequest);

  expect(app.select(selectIsOffline)).toBe(true);
});

test('a timeout counts as offline', async () => {
  const app = await startWithMountedQuery(hangRequest);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(app.select(selectIsOffline)).toBe(true);
});

test('a server error does not count as offline', async () => {
  const app = await startWithMountedQuery(() => createErrorResponse(500));

  expect(app.select(selectIsOffline)).toBe(false);
});

test('stays online when netinfo reports a false offline state', async () => {
  const app = await startWithMountedQuery(acceptRequest);

  app.services.network.reportStatus(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.select(selectIsOffline)).toBe(false);
});

test('goes offline when a probe confirms what netinfo reports', async () => {
  const app = await startWithMountedQuery(acceptRequest);
  app.interceptRequests(failRequest);

  app.services.network.reportStatus(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.select(selectIsOffline)).toBe(true);
});

test('recovers and refetches with no event from netinfo', async () => {
  const app = await startWithMountedQuery(failRequest);

  app.interceptRequests(acceptRequest);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.select(selectIsOffline)).toBe(false);
  expect(app.requests).toEqual(['GET /items/1', 'GET /health', 'GET /items/1']);
});

test('probes with backoff', async () => {
  const app = await startWithMountedQuery(failRequest);

  await jest.advanceTimersByTimeAsync(59_000);

  // After 1, 3, 7, 15, 30 and 45 seconds.
  expect(countRequests(app, 'GET /health')).toBe(6);
});

test('one failing query beside a working one causes no tight refetch loop', async () => {
  const app = await startWithMountedQuery(request =>
    request === 'GET /items/1' ? failRequest() : acceptRequest(),
  );

  app.dispatch(getItem.initiate(2));
  await jest.advanceTimersByTimeAsync(9000);

  expect(countRequests(app, 'GET /items/1')).toBe(6);
});

test('refetches on return to the foreground', async () => {
  const app = await startWithMountedQuery(acceptRequest);

  app.services.appState.setActive(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(countRequests(app, 'GET /items/1')).toBe(2);
});

test.each([
  ['reuses', 29, 1],
  ['refetches', 31, 2],
])(
  'a screen that mounts %s data that is %i s old',
  async (_title, ageSeconds, expectedCount) => {
    const app = await startWithMountedQuery(acceptRequest);
    await jest.advanceTimersByTimeAsync(ageSeconds * 1000);

    app.dispatch(getItem.initiate(1));
    await jest.advanceTimersByTimeAsync(0);

    expect(countRequests(app, 'GET /items/1')).toBe(expectedCount);
  },
);
