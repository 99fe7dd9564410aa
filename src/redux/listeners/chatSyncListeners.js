import { calculateBackoffDelay } from '@calendula/domain/client/calculateBackoffDelay.js';
import {
  chatMessageSchema,
  readStateSchema,
} from '@calendula/domain/schemas/chat.js';
import { isAnyOf } from '@reduxjs/toolkit';
import { chatApi } from '../../api/chatApi';
import {
  fetchMessages,
  MESSAGE_PAGE_SIZE,
  uploadReadSequence,
} from '../../api/chatRequests';
import {
  appForegrounded,
  appStarted,
  socketConnected,
} from '../lifecycleActions';
import {
  selectHasSequenceGap,
  selectLastContiguousMessage,
  selectReadSequence,
  selectSentMessages,
} from '../slices/chatSelectors';
import {
  messagesReceived,
  readSequenceAdvanced,
  syncFailed,
  syncRequested,
  syncSucceeded,
} from '../slices/chatSlice';
import { selectIsSignedIn, signedOut } from '../slices/sessionSlice';

function subscribeToChatEvents(_, { dispatch, getState, extra: { socket } }) {
  socket.on('message:new', payload => {
    const { data: message } = chatMessageSchema.safeParse(payload);

    if (message) {
      dispatch(messagesReceived([message]));
    }
    if (!message || selectHasSequenceGap(getState())) {
      dispatch(syncRequested());
    }
  });

  socket.on('chat:read', payload => {
    const { data: readState } = readStateSchema.safeParse(payload);

    dispatch(
      readState
        ? readSequenceAdvanced(readState.readSequence)
        : syncRequested(),
    );
  });
}

/** Returns null while the device holds neither a full page nor the start of the history. */
function selectSince(state) {
  const messages = selectSentMessages(state);
  const canResume =
    messages.length >= MESSAGE_PAGE_SIZE || messages[0]?.sequence === 1;

  return canResume ? selectLastContiguousMessage(state).sentAt : null;
}

/** Resolves with the result of the last request. */
async function fetchMissingMessages(listenerApi) {
  const { dispatch, getState, pause, extra } = listenerApi;
  const since = selectSince(getState());

  const result = await pause(fetchMessages(extra, since));
  if (result.error) {
    return result;
  }
  dispatch(readSequenceAdvanced(result.data.readSequence));
  dispatch(messagesReceived(result.data.items));

  // Without `since`, the cursor leads to older messages, which load on scroll.
  const isIncomplete =
    result.data.nextCursor && (since || selectHasSequenceGap(getState()));
  return isIncomplete ? fetchMissingMessages(listenerApi) : result;
}

async function syncThread(listenerApi, retryCount = 0) {
  const { delay, dispatch, getState, extra } = listenerApi;

  const { data, error } = await fetchMissingMessages(listenerApi);
  if (error) {
    dispatch(syncFailed(error));
    await delay(calculateBackoffDelay(retryCount));
    await syncThread(listenerApi, retryCount + 1);
    return;
  }
  dispatch(syncSucceeded());

  const readSequence = selectReadSequence(getState());
  if (readSequence > data.readSequence) {
    await uploadReadSequence(extra, readSequence);
  }
}

export function startChatSyncListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: subscribeToChatEvents });

  // The server does not replay the events that were sent while the socket was closed.
  startListening({
    matcher: isAnyOf(
      syncRequested,
      socketConnected,
      appForegrounded,
      signedOut,
    ),
    effect: async (_, listenerApi) => {
      listenerApi.cancelActiveListeners();

      if (selectIsSignedIn(listenerApi.getState())) {
        await syncThread(listenerApi);
      }
    },
  });

  startListening({
    matcher: chatApi.endpoints.getOlderMessages.matchFulfilled,
    effect: ({ payload: page }, { dispatch }) =>
      dispatch(messagesReceived(page.items)),
  });
}
