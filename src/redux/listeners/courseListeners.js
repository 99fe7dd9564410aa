import {
  isConnectionError,
  isRetryableError,
} from '@calendula/domain/client/apiErrors.js';
import { calculateBackoffDelay } from '@calendula/domain/client/calculateBackoffDelay.js';
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import {
  appForegrounded,
  appStarted,
  socketConnected,
} from '../lifecycleActions';
import {
  courseChanged,
  doseStatesChanged,
  hasChanges,
  selectUnsyncedChanges,
  unsyncedChangesRetained,
} from '../slices/coursesSlice';
import { connectionRestored } from '../slices/networkSlice';
import {
  selectIsSessionExpired,
  selectUser,
  signedIn,
  signedOut,
} from '../slices/sessionSlice';
import { syncCourses } from '../thunks/courseThunks';

const serverCoursesChanged = createAction('courses/serverCoursesChanged');

async function syncWithRetry(
  _,
  { cancelActiveListeners, delay, dispatch, pause },
) {
  cancelActiveListeners();

  for (let retryCount = 0; ; retryCount += 1) {
    const { error } = await pause(dispatch(syncCourses()));

    // After a connection error, connectionRestored starts the next sync.
    if (!error || isConnectionError(error) || !isRetryableError(error)) {
      return;
    }
    await delay(calculateBackoffDelay(retryCount));
  }
}

// The server has everything else, so the same customer loses nothing by signing in again.
async function retainUnsyncedChanges(
  _,
  { dispatch, getOriginalState, getState, extra },
) {
  const user = selectUser(getOriginalState());
  const changes = selectUnsyncedChanges(getOriginalState());

  if (user && selectIsSessionExpired(getState()) && hasChanges(changes)) {
    dispatch(unsyncedChangesRetained({ userId: user.id, ...changes }));
    await extra.flushStorage();
  }
}

export function startCourseListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    effect: (_, { dispatch, extra: { socket } }) => {
      socket.on('courses:changed', () => dispatch(serverCoursesChanged()));
    },
  });

  startListening({
    matcher: isAnyOf(
      appStarted,
      appForegrounded,
      connectionRestored,
      socketConnected,
      signedIn,
      serverCoursesChanged,
      courseChanged,
      doseStatesChanged,
    ),
    effect: syncWithRetry,
  });

  startListening({ actionCreator: signedOut, effect: retainUnsyncedChanges });
}
