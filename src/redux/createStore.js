import { createClientError } from '@calendula/domain/client/apiErrors.js';
import { createApiClient } from '@calendula/domain/client/createApiClient.js';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { PERSIST, FLUSH, REHYDRATE, persistStore } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { createRevocationQueue } from '../api/client/createRevocationQueue';
import { createTokenStore } from '../api/client/createTokenStore';
import { showErrorToast } from '../utils/showErrorToast';
import { createRootReducer } from './createRootReducer';
import { appStarted } from './lifecycleActions';
import { startListeners } from './listeners/startListeners';
import {
  connectionLost,
  connectionRestored,
  selectIsOffline,
} from './slices/networkSlice';
import { selectIsSignedIn, signedOut } from './slices/sessionSlice';
import { selectLanguage } from './slices/settingsSlice';
import { createChunkedStorage } from './storage/createChunkedStorage';
import { createGuardedStorage } from './storage/createGuardedStorage';

// Redux Toolkit's development checks would walk every cached response on every action.
const STATE_CHECK_OPTIONS = {
  ignoredPaths: [
    baseApi.reducerPath,
    'publicReads',
    'pinnedReads',
    'recentReads',
  ],
  warnAfter: 1000,
};

function showStorageError() {
  showErrorToast(createClientError('STORAGE_ERROR'));
}

/**
 * Creates the store and starts restoring it. `store.ready` resolves when it is restored,
 * and `store.flush()` when its pending writes are stored.
 *
 * The extra argument of thunks and listeners is `{...services, apiClient, revocationQueue, flushStorage}`.
 */
export function createStore(services) {
  const tokenStore = createTokenStore(services, showStorageError);
  const apiClient = createApiClient({
    services,
    tokenStore,
    getLanguage: () => selectLanguage(store.getState()),
    onConnectionResult: updateConnectionState,
    onSessionExpired: expireSession,
  });
  const revocationQueue = createRevocationQueue({
    apiClient,
    tokenStore,
    tokenStorage: services.tokenStorage,
    onStorageError: showStorageError,
  });
  const extra = { ...services, apiClient, revocationQueue, flushStorage };

  const listenerMiddleware = createListenerMiddleware({ extra });
  startListeners(listenerMiddleware.startListening);

  const sliceStorage = createGuardedStorage(
    createChunkedStorage(services.keyValueStorage),
  );
  listenerMiddleware.startListening({
    actionCreator: signedOut,
    effect: () => sliceStorage.discardUnreadValues().catch(showStorageError),
  });

  const store = configureStore({
    reducer: createRootReducer(sliceStorage, showStorageError),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: STATE_CHECK_OPTIONS,
        serializableCheck: {
          ...STATE_CHECK_OPTIONS,
          ignoredActions: [PERSIST, REHYDRATE, FLUSH],
        },
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });

  let persistor;
  const rehydration = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });

  function updateConnectionState(isConnected) {
    if (isConnected === selectIsOffline(store.getState())) {
      store.dispatch(isConnected ? connectionRestored() : connectionLost());
    }
  }

  function expireSession() {
    store.dispatch(signedOut({ isExpired: true }));
  }

  async function flushStorage() {
    await Promise.all([persistor.flush(), tokenStore.flush()]);
  }

  async function restoreState() {
    const [tokens] = await Promise.all([tokenStore.getTokens(), rehydration]);

    // A backup restores key-value storage without the keychain.
    if (tokens === null && selectIsSignedIn(store.getState())) {
      expireSession();
    }
    store.dispatch(appStarted());
  }

  return { ...store, ready: restoreState(), flush: flushStorage };
}
