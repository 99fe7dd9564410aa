import { createApiClient } from '@calendula/domain/client/createApiClient.js';
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import i18n from 'i18next';
import { baseApi } from '../api/baseApi';
import { tokenStore } from '../api/tokenStore';
import { chatDraftsSlice } from './chatDraftsSlice';
import { startSessionListeners } from './sessionListeners';
import {
  selectIsSignedIn,
  sessionSlice,
  signedIn,
  signedOut,
} from './sessionSlice';
import { selectSettings, settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';

function synchronizeSessionAcrossTabs({ dispatch, getState }) {
  window.addEventListener('storage', () => {
    const hasTokens = tokenStore.getTokens() !== null;

    if (hasTokens !== selectIsSignedIn(getState())) {
      dispatch(hasTokens ? signedIn() : signedOut());
    }
  });
}

export function createStore() {
  const apiClient = createApiClient({
    services: {
      config: { apiUrl: window.location.origin },
      fetch: (url, options) => fetch(url, options),
    },
    tokenStore,
    getLanguage: () => i18n.language,
    onSessionExpired: () => store.dispatch(signedOut()),
  });
  const extra = { apiClient };

  const listenerMiddleware = createListenerMiddleware({ extra });
  startSessionListeners(listenerMiddleware.startListening);

  const store = configureStore({
    reducer: combineSlices(
      baseApi,
      chatDraftsSlice,
      sessionSlice,
      settingsSlice,
      toastSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: extra } })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });

  i18n.changeLanguage(selectSettings(store.getState()).language);
  synchronizeSessionAcrossTabs(store);
  return store;
}
