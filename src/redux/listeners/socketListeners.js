import { calculateBackoffDelay } from '@calendula/domain/client/calculateBackoffDelay.js';
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import {
  appForegrounded,
  appStarted,
  socketConnected,
} from '../lifecycleActions';
import { connectionRestored } from '../slices/networkSlice';
import { selectIsSignedIn, signedIn, signedOut } from '../slices/sessionSlice';

const STABLE_CONNECTION_MS = 60_000;

// Socket.IO reconnects by itself after a network failure, but not after the server
// has rejected or closed the connection.
const socketRejected = createAction('socket/rejected');

function subscribeToSocket(_, { dispatch, extra: { socket } }) {
  socket.on('connect', () => dispatch(socketConnected()));

  socket.on('connect_error', error => {
    if (!socket.active) {
      dispatch(
        socketRejected({
          isTokenRejected: error.data?.code === 'UNAUTHORIZED',
        }),
      );
    }
  });

  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      dispatch(socketRejected({ isTokenRejected: true }));
    }
  });
}

function closeSocket(socket) {
  socket.disconnect();
  socket.auth = {};
  // Buffered events would otherwise be sent as the next account.
  socket.sendBuffer = [];
}

async function maintainConnection({
  delay,
  pause,
  take,
  extra: { apiClient, clock, socket },
}) {
  for (let retryCount = 0; ; retryCount += 1) {
    const token = await pause(apiClient.getAccessToken());
    const openedAt = clock.getNow();
    const rejection = take(socketRejected.match);
    socket.auth = { token };
    socket.connect();

    const [{ payload }] = await rejection;
    if (clock.getNow() - openedAt >= STABLE_CONNECTION_MS) {
      retryCount = 0;
    }
    await delay(calculateBackoffDelay(retryCount));

    // After the delay, so that the response to an account deletion arrives before the refresh gets a 401.
    if (payload.isTokenRejected) {
      await pause(apiClient.refreshTokens(token));
    }
  }
}

export function startSocketListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: subscribeToSocket });

  startListening({
    matcher: isAnyOf(appStarted, signedIn, signedOut),
    effect: async (_, listenerApi) => {
      listenerApi.cancelActiveListeners();
      closeSocket(listenerApi.extra.socket);

      if (selectIsSignedIn(listenerApi.getState())) {
        await maintainConnection(listenerApi);
      }
    },
  });

  startListening({
    matcher: isAnyOf(connectionRestored, appForegrounded),
    effect: (_, { extra: { socket } }) => {
      // Skips the rest of Socket.IO's own reconnection delay.
      if (socket.active && !socket.connected) {
        socket.disconnect();
        socket.connect();
      }
    },
  });
}
