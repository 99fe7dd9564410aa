import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import cartReducer from './slices/cartSlice';
import chatReducer from './slices/chatSlice';
import coursesReducer from './slices/coursesSlice';
import locationReducer from './slices/locationSlice';
import navigationReducer from './slices/navigationSlice';
import networkReducer from './slices/networkSlice';
import {
  pinnedReadsReducer,
  recentReadsReducer,
} from './slices/readCacheSlice';
import recentSearchesReducer from './slices/recentSearchesSlice';
import sessionReducer, { signedOut } from './slices/sessionSlice';
import settingsReducer from './slices/settingsSlice';

// Each write serializes the whole slice, which is too slow to follow every search request.
const RECENT_READS_WRITE_INTERVAL_MS = 1000;

// Each of these slices is stored under its own key, so a corrupt value loses only
// itself. A value of another version is discarded: raise the version when a slice's
// shape changes, and those of the reads when a response schema does.
const STORED_SLICES = {
  settings: { version: 1 },
  session: { version: 1 },
  cart: { version: 1 },
  recentSearches: { version: 1 },
  courses: { version: 1 },
  chat: { version: 1, blacklist: ['olderMessages', 'syncError'] },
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
  cart: resetOnSignOut(cartReducer),
  recentSearches: resetOnSignOut(recentSearchesReducer),
  courses: resetOnSignOut(coursesReducer),
  chat: resetOnSignOut(chatReducer),
  pinnedReads: resetOnSignOut(pinnedReadsReducer),
  recentReads: resetOnSignOut(recentReadsReducer),
};

async function discardOtherVersion(storedState, version) {
  return storedState?._persist?.version === version ? storedState : undefined;
}

export function createRootReducer(storage, onStorageError) {
  const storedReducers = Object.entries(STORED_SLICES).map(([key, options]) => {
    const config = {
      key,
      ...options,
      storage,
      migrate: discardOtherVersion,
      writeFailHandler: onStorageError,
      // After the default timeout, a slow read would be overwritten with the initial state.
      timeout: 0,
    };

    return [key, persistReducer(config, REDUCERS[key])];
  });

  return combineReducers({
    ...REDUCERS,
    ...Object.fromEntries(storedReducers),
  });
}
