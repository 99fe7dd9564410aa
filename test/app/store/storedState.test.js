import { addDays } from '@calendula/domain/moscowTime.js';
import Toast from 'react-native-toast-message';
import {
  createFakeKeyValueStorage,
  createFakeTokenStorage,
} from '../../../dev/fakes/createFakeStorages';
import { usersApi } from '../../../src/api/usersApi';
import {
  selectCartLineCount,
  selectCartLines,
} from '../../../src/redux/slices/cartSlice';
import {
  doseStatesChanged,
  selectUnsyncedChanges,
} from '../../../src/redux/slices/coursesSlice';
import { selectIsSignedIn } from '../../../src/redux/slices/sessionSlice';
import { signOut } from '../../../src/redux/thunks/sessionThunks';
import { setUpTestServer } from '../support/setUpTestServer';
import { startStore } from '../support/startStore';
import { fillCart, loadQuery } from '../support/storeActions';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

async function startWithCart() {
  const { customer, product } = await server.createPickupFixture();
  const app = await startStore({ server, customer });
  fillCart(app, { product, qty: 2 });

  return app;
}

function restartWithValue(app, key, value) {
  return app.restart({
    beforeStart: () => app.services.keyValueStorage.setItem(key, value),
  });
}

test('a cold start with no network keeps the session and the cart', async () => {
  const app = await startWithCart();
  app.goOffline();

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectIsSignedIn)).toBe(true);
  expect(restartedApp.select(selectCartLines)).toMatchObject([
    { qty: 2, product: { name: 'Нурофен Форте' } },
  ]);
});

test.each(['{"entries":"[{\\"cacheK', 'null', '[1,2]', '"text"'])(
  'drops the corrupt cache %s without the cart or the session',
  async value => {
    const app = await restartWithValue(
      await startWithCart(),
      'persist:recentReads',
      value,
    );

    expect(app.store.getState().recentReads.entries).toEqual([]);
    expect(app.select(selectCartLineCount)).toBe(1);
    expect(app.select(selectIsSignedIn)).toBe(true);
  },
);

test('discards a slice whose stored version has no migration', async () => {
  const value = JSON.stringify({
    lines: '[{"sku":"1"}]',
    _persist: '{"version":0}',
  });

  const app = await restartWithValue(
    await startWithCart(),
    'persist:cart',
    value,
  );

  expect(app.select(selectCartLines)).toEqual([]);
});

test('restores a dose history that is longer than one stored value', async () => {
  const app = await startStore({ server });
  const doseEvents = Array.from({ length: 6000 }, (_, index) => ({
    courseId: `course-number-${index % 10}`,
    scheduledAt: `${addDays('2016-01-01', Math.floor(index / 10))}T09:00`,
    state: 'taken',
    updatedAt: '2027-01-14T11:20:00.000Z',
  }));
  app.dispatch(doseStatesChanged(doseEvents));

  const restartedApp = await app.restart();

  const lengths = Object.values(app.services.keyValueStorage.getEntries()).map(
    value => value.length,
  );
  expect(Math.max(...lengths)).toBe(300_000);
  expect(restartedApp.select(selectUnsyncedChanges).doseEvents).toHaveLength(
    6000,
  );
});

test('recovers a corrupt session from the tokens', async () => {
  const app = await restartWithValue(
    await startWithCart(),
    'persist:session',
    '{',
  );

  await app.waitForState(selectIsSignedIn, true);
  expect(app.select(selectCartLineCount)).toBe(1);
});

test('discards the tokens that the keychain kept after an uninstall', async () => {
  const app = await startWithCart();

  const reinstalledApp = await app.restart({
    services: { keyValueStorage: createFakeKeyValueStorage() },
  });

  expect(await reinstalledApp.services.tokenStorage.readTokens()).toBeNull();
  expect(reinstalledApp.select(selectIsSignedIn)).toBe(false);
});

test('clears an account that a backup restored without its tokens', async () => {
  const app = await startWithCart();

  const restoredApp = await app.restart({
    services: { tokenStorage: createFakeTokenStorage() },
  });

  expect(restoredApp.select(selectIsSignedIn)).toBe(false);
  expect(restoredApp.select(selectCartLines)).toEqual([]);
});

test('keeps the tokens when key-value storage cannot be read', async () => {
  const app = await startWithCart();
  // redux-persist logs the failure.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(app.services.keyValueStorage, 'getItem')
    .mockRejectedValue(new Error('I/O error'));

  const restartedApp = await app.restart();

  expect(await restartedApp.services.tokenStorage.readTokens()).not.toBeNull();
});

async function restartWithUnreadableCart(app) {
  const { keyValueStorage } = app.services;
  const { getItem } = keyValueStorage;
  // redux-persist logs the failure.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const readSpy = jest
    .spyOn(keyValueStorage, 'getItem')
    .mockImplementation(key =>
      key === 'persist:cart'
        ? Promise.reject(new Error('I/O error'))
        : getItem(key),
    );

  const restartedApp = await app.restart();
  readSpy.mockRestore();
  return restartedApp;
}

test('restores a cart that the previous start failed to read', async () => {
  const app = await restartWithUnreadableCart(await startWithCart());

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectCartLineCount)).toBe(1);
});

test('sign-out discards a cart that the app failed to read', async () => {
  const app = await restartWithUnreadableCart(await startWithCart());
  await app.dispatch(signOut());

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectCartLineCount)).toBe(0);
});

test('reads the keychain again after a failed read', async () => {
  const app = await startWithCart();
  jest
    .spyOn(app.services.tokenStorage, 'readTokens')
    .mockRejectedValueOnce(new Error('The device is locked'));

  const restartedApp = await app.restart();

  expect(
    (await loadQuery(restartedApp, usersApi.endpoints.getAddresses)).isSuccess,
  ).toBe(true);
});

test('removes at the next start the tokens that sign-out could not', async () => {
  const app = await startWithCart();
  jest
    .spyOn(app.services.tokenStorage, 'clearTokens')
    .mockRejectedValueOnce(new Error('I/O error'));
  await app.dispatch(signOut());

  const restartedApp = await app.restart();

  expect(await restartedApp.services.tokenStorage.readTokens()).toBeNull();
});

test('tells the customer when the tokens cannot be stored', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  const app = await startStore({ server });
  jest
    .spyOn(app.services.tokenStorage, 'writeTokens')
    .mockRejectedValue(new Error('I/O error'));

  await app.signIn(await server.createTestCustomer());

  expect(showToast.mock.lastCall[0].props.message).toMatch(
    'Не удалось сохранить данные на телефоне',
  );
});
