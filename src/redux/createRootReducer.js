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

// Each of these slices is stored under its own key, so a corrupt value loses only
// itself. A value of another version is discarded: raise the version when a slice's
// shape changes, and those of the reads when a response schema does.
const STORED_SLICE_VERSIONS = {
  settings: 1,
  session: 1,
  cart: 1,
  recentSearches: 1,
  courses: 1,
  chat: 1,
  pinnedReads: 1,
  recentReads: 1,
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
  navigation: resetOnSignOut(navigationReducer),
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
  const storedReducers = Object.entries(STORED_SLICE_VERSIONS).map(
    ([key, version]) => {
      const config = {
        key,
        version,
        storage,
        migrate: discardOtherVersion,
        writeFailHandler: onStorageError,
        // After the default timeout, a slow read would be overwritten with the initial state.
        timeout: 0,
      };

      return [key, persistReducer(config, REDUCERS[key])];
    },
  );

  return combineReducers({
    ...REDUCERS,
    ...Object.fromEntries(storedReducers),
  });
}
