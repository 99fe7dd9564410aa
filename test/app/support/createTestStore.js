/* eslint-env jest */
import { userSchema } from '@calendula/domain/schemas/users.js';
import { clearAllListeners } from '@reduxjs/toolkit';
import { cleanupAsync, waitFor } from '@testing-library/react-native';
import { PAUSE } from 'redux-persist';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { baseApi } from '../../../src/api/baseApi';
import { createStore } from '../../../src/redux/createStore';
import { signedIn } from '../../../src/redux/slices/sessionSlice';

/** The services whose state outlives the app's process. */
const DEVICE_SERVICE_NAMES = [
  'keyValueStorage',
  'tokenStorage',
  'clock',
  'network',
  'location',
  'notifications',
  'imagePicker',
  'camera',
];

const runningStores = new Set();

afterEach(async () => {
  await cleanupAsync();
  await Promise.all([...runningStores].map(testStore => testStore.stop()));
});

function trackSubscriptions(service, unsubscribers) {
  return {
    ...service,
    subscribe(...args) {
      const unsubscribe = service.subscribe(...args);
      unsubscribers.push(unsubscribe);

      return unsubscribe;
    },
  };
}

function forwardRequest(_request, forward) {
  return forward();
}

/**
 * Starts the app's store on fake services, and stops it after the test.
 *
 * A request is logged in `requests` as `METHOD /path?query`. `handleRequest(request, forward,
 * fetchOptions)` returns its Response; `forward()` sends it to the server.
 */
export async function createTestStore({
  apiUrl,
  services: overrides,
  handleRequest = forwardRequest,
}) {
  const fakes = createFakeServices({ apiUrl, ...overrides });
  const requests = [];
  const unsubscribers = [];
  const stopController = new AbortController();
  let requestHandler = handleRequest;

  const services = {
    ...fakes,
    network: trackSubscriptions(fakes.network, unsubscribers),
    notifications: trackSubscriptions(fakes.notifications, unsubscribers),
    async fetch(url, fetchOptions = {}) {
      const request = `${fetchOptions.method ?? 'GET'} ${url.slice(apiUrl.length)}`;
      const signal = AbortSignal.any(
        [stopController.signal, fetchOptions.signal].filter(Boolean),
      );
      const options = { ...fetchOptions, signal };

      signal.throwIfAborted();
      requests.push(request);
      return requestHandler(request, () => fakes.fetch(url, options), options);
    },
  };
  const store = createStore(services);

  const testStore = {
    store,
    services,
    requests,
    dispatch: store.dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    goOffline: () => services.network.setConnected(false),
    goOnline: () => services.network.setConnected(true),

    waitForState: (selector, expected) =>
      waitFor(() => expect(selector(store.getState())).toEqual(expected)),
    waitForSocket: () =>
      waitFor(() => expect(services.socket.connected).toBe(true)),

    interceptRequests(handler = forwardRequest) {
      requestHandler = handler;
    },

    /** Signs in with the tokens that `createTestCustomer` returned, without a code. */
    signIn: ({ accessToken, refreshToken, ...user }) =>
      store.dispatch(async (dispatch, _getState, { apiClient }) => {
        await apiClient.startSession({ accessToken, refreshToken });
        dispatch(signedIn(userSchema.parse(user)));
      }),

    async stop() {
      runningStores.delete(testStore);
      stopController.abort();
      unsubscribers.forEach(unsubscribe => unsubscribe());
      store.dispatch(clearAllListeners());
      store.dispatch({ type: PAUSE });
      store.dispatch(baseApi.util.resetApiState());
      services.socket.disconnect();

      await store.flush();
    },

    /** Resolves with a new store on the same device. `beforeStart` runs while none is running. */
    async restart({ beforeStart, ...options } = {}) {
      await testStore.stop();
      await beforeStart?.();

      const deviceServices = Object.fromEntries(
        DEVICE_SERVICE_NAMES.map(name => [name, fakes[name]]),
      );
      return createTestStore({
        apiUrl,
        ...options,
        services: { ...deviceServices, ...options.services },
      });
    },
  };
  runningStores.add(testStore);

  await store.ready;
  return testStore;
}
