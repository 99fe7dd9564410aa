import { legacy_createStore as createStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeStorages';
import { persistSlice } from '../../../src/redux/storage/persistSlice';

const MIGRATIONS = {
  2: ({ rubles }) => ({ kopecks: rubles * 100 }),
  3: ({ kopecks }) => ({ price: { kopecks } }),
};

/** Starts a release whose slice has `initialState` and `config`, and returns the restored state. */
async function restoreSlice(storage, initialState, config) {
  const reducer = persistSlice((state = initialState) => state, {
    key: 'price',
    storage,
    ...config,
  });
  const store = createStore(reducer);

  let persistor;
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  await persistor.flush();

  const { _persist, ...state } = store.getState();
  return state;
}

async function createStorageWith(state, version) {
  const storage = createFakeKeyValueStorage();
  await restoreSlice(storage, state, { version });

  return storage;
}

test.each([
  [1, { rubles: 5 }],
  [2, { kopecks: 500 }],
  [3, { price: { kopecks: 500 } }],
])(
  'applies in order the migrations after stored version %i',
  async (storedVersion, storedState) => {
    const storage = await createStorageWith(storedState, storedVersion);

    const state = await restoreSlice(
      storage,
      { price: null },
      { version: 3, migrations: MIGRATIONS },
    );

    expect(state).toEqual({ price: { kopecks: 500 } });
  },
);

test('stores the migrated state under the new version', async () => {
  const storage = await createStorageWith({ rubles: 5 }, 1);
  await restoreSlice(
    storage,
    { price: null },
    { version: 3, migrations: MIGRATIONS },
  );

  const state = await restoreSlice(storage, { price: null }, { version: 3 });

  expect(state).toEqual({ price: { kopecks: 500 } });
});

test('discards a state when a migration on its path is missing', async () => {
  const storage = await createStorageWith({ rubles: 5 }, 1);

  const state = await restoreSlice(
    storage,
    { price: null },
    { version: 3, migrations: { 3: MIGRATIONS[3] } },
  );

  expect(state).toEqual({ price: null });
});

test('discards a state that a later release stored', async () => {
  const storage = await createStorageWith({ kopecks: 500 }, 2);

  expect(await restoreSlice(storage, { rubles: 0 }, { version: 1 })).toEqual({
    rubles: 0,
  });
});
