import { calculateBackoffDelay } from '@calendula/domain/client/calculateBackoffDelay.js';
import { isAnyOf } from '@reduxjs/toolkit';
import { baseApi } from '../../api/baseApi';
import {
  appForegrounded,
  appStarted,
  socketConnected,
} from '../lifecycleActions';
import {
  connectionLost,
  connectionRestored,
  selectIsOffline,
} from '../slices/networkSlice';
import { signedIn } from '../slices/sessionSlice';
import { languageChanged } from '../slices/settingsSlice';

const MIN_REFETCH_INTERVAL_MS = 2000;

function refetchMountedQueries(_, { dispatch }) {
  dispatch(baseApi.internalActions.onOnline());
}

// Throttled: if one query keeps failing while another succeeds, each refetch
// loses and restores the connection again.
async function refetchAfterReconnect(action, listenerApi) {
  listenerApi.unsubscribe();

  let isRefetchDue = true;
  while (isRefetchDue) {
    refetchMountedQueries(action, listenerApi);
    [isRefetchDue] = await Promise.all([
      listenerApi.condition(connectionRestored.match, MIN_REFETCH_INTERVAL_MS),
      listenerApi.delay(MIN_REFETCH_INTERVAL_MS),
    ]);
  }

  listenerApi.subscribe();
}

async function probeUntilOnline(
  action,
  { cancelActiveListeners, delay, extra },
) {
  cancelActiveListeners();

  for (let retryCount = 0; connectionLost.match(action); retryCount += 1) {
    await delay(calculateBackoffDelay(retryCount));
    await extra.apiClient.checkHealth();
  }
}

export function startNetworkListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    effect: (_, { getState, extra }) => {
      // When netinfo differs from `isOffline`, a health request determines the state.
      extra.network.subscribe(isConnected => {
        if (isConnected === selectIsOffline(getState())) {
          extra.apiClient.checkHealth();
        }
      });
    },
  });

  startListening({
    matcher: isAnyOf(appForegrounded, socketConnected),
    effect: async (_, { getState, extra }) => {
      if (selectIsOffline(getState())) {
        await extra.apiClient.checkHealth();
      }
    },
  });

  startListening({
    matcher: isAnyOf(connectionLost, connectionRestored),
    effect: probeUntilOnline,
  });

  startListening({
    actionCreator: connectionRestored,
    effect: refetchAfterReconnect,
  });

  // Prices depend on the account, and the server's messages on the language.
  startListening({
    matcher: isAnyOf(appForegrounded, signedIn, languageChanged),
    effect: refetchMountedQueries,
  });
}
