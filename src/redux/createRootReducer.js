import { combineReducers } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import cartReducer from './slices/cartSlice';
import chatReducer from './slices/chatSlice';
import coursesReducer from './slices/coursesSlice';
import locationReducer from './slices/locationSlice';
import navigationReducer from './slices/navigationSlice';
import networkReducer from './slices/networkSlice';
import {
  pinnedReadsReducer,
  publicReadsReducer,
  recentReadsReducer,
} from './slices/readCacheSlice';
import recentSearchesReducer from './slices/recentSearchesSlice';
import sessionReducer, { signedOut } from './slices/sessionSlice';
import settingsReducer from './slices/settingsSlice';
import { persistSlice } from './storage/persistSlice';

// Each write serializes the whole slice, which is too slow to follow every search request.
const RECENT_READS_WRITE_INTERVAL_MS = 1000;

// Each of these slices is stored under its own key, so a corrupt value loses only itself.
// When a slice's shape changes, raise its version and add `migrations` (see persistSlice).
// When a response schema changes, raise the version of its reads alone, which discards them.
const STORED_SLICES = {
  settings: { version: 1 },
  session: { version: 1 },
  cart: { version: 1 },
  recentSearches: { version: 1 },
  courses: { version: 1 },
  chat: { version: 1, blacklist: ['olderMessages', 'syncError'] },
  publicReads: { version: 1 },
  pinnedReads: { version: 1 },
  recentReads: { version: 1, throttle: RECENT_READS_WRITE_INTERVAL_MS },
};

function resetOnSignOut(reducer) {
  return (state, action) =>
    reducer(signedOut.match(action) ? undefined : state, action);
}

const REDUCERS = {
  [baseApi.reducerPath]: baseApi.reducer,
  settings: settingsReducer,
  session: sessionReducer,
  network: networkReducer,
  location: locationReducer,
  navigation: navigationReducer,
  publicReads: publicReadsReducer,
  cart: resetOnSignOut(cartReducer),
  recentSearches: resetOnSignOut(recentSearchesReducer),
  courses: resetOnSignOut(coursesReducer),
  chat: resetOnSignOut(chatReducer),
  pinnedReads: resetOnSignOut(pinnedReadsReducer),
  recentReads: resetOnSignOut(recentReadsReducer),
};

export function createRootReducer(storage, onStorageError) {
  const storedReducers = Object.entries(STORED_SLICES).map(([key, options]) => [
    key,
    persistSlice(REDUCERS[key], {
      ...options,
      key,
      storage,
      writeFailHandler: onStorageError,
    }),
  ]);

  return combineReducers({
    ...REDUCERS,
    ...Object.fromEntries(storedReducers),
  });
}
