import {
  isConnectionError,
  isRetryableError,
} from '@calendula/domain/client/apiErrors.js';
import { calculateBackoffDelay } from '@calendula/domain/client/calculateBackoffDelay.js';
import { isAnyOf } from '@reduxjs/toolkit';
import { chatApi } from '../../api/chatApi';
import { emitMessage, uploadImage } from '../../api/chatRequests';
import { appStarted, socketConnected } from '../lifecycleActions';
import {
  selectDraft,
  selectNextQueuedMessage,
  selectOutbox,
} from '../slices/chatSelectors';
import {
  draftSubmitted,
  imageUploaded,
  messageRequeued,
  messagesReceived,
  sendAttemptFailed,
} from '../slices/chatSlice';
import { connectionRestored, selectIsOffline } from '../slices/networkSlice';
import { selectIsSignedIn, signedIn, signedOut } from '../slices/sessionSlice';

const isFlushTrigger = isAnyOf(
  draftSubmitted,
  messageRequeued,
  socketConnected,
  connectionRestored,
);

function isOnline({ getState, extra }) {
  return extra.socket.connected && !selectIsOffline(getState());
}

/** Resolves with the error, if there is one. */
async function uploadMessageImage(
  { clientId, image },
  { dispatch, pause, extra },
) {
  const { data, error } = await pause(uploadImage(extra, image));

  if (data) {
    const { attachment } = data;
    dispatch(imageUploaded({ clientId, attachment }));
    // The preview replaces the local file as soon as the message is sent.
    await pause(
      dispatch(
        chatApi.endpoints.getAttachment.initiate(
          { attachment, size: 'preview' },
          { subscribe: false },
        ),
      ),
    );
  }
  return error;
}

/** Resolves with the error, if there is one. */
async function sendMessage(
  { clientId, text, attachment, product },
  { dispatch, pause, extra },
) {
  const { data, error } = await pause(
    emitMessage(extra, { clientId, text, attachment, productId: product?.id }),
  );

  if (data) {
    dispatch(messagesReceived([data]));
  }
  return error;
}

async function handleFailedAttempt(
  { clientId, retryCount },
  error,
  listenerApi,
) {
  const { dispatch, delay, pause, extra } = listenerApi;

  // The probe tells a lost connection, which uses up no retry, from a failure of this message.
  if (isConnectionError(error)) {
    await pause(extra.apiClient.checkHealth());
  }
  // After UNAUTHORIZED the server disconnects, and the socket reconnects with a new token.
  if (isOnline(listenerApi) && error.code !== 'UNAUTHORIZED') {
    dispatch(
      sendAttemptFailed({
        clientId,
        error,
        isRetryable: isRetryableError(error),
      }),
    );
  }

  // After a change of network, a socket stays half-open until its heartbeat times out.
  if (error.code === 'TIMEOUT' && extra.socket.connected) {
    extra.socket.disconnect();
    extra.socket.connect();
  }
  await delay(calculateBackoffDelay(retryCount));
}

/** Sends queued messages one at a time, which keeps their order, until it is cancelled. */
async function processOutbox(listenerApi) {
  for (;;) {
    const message = selectNextQueuedMessage(listenerApi.getState());
    if (!message || !isOnline(listenerApi)) {
      await listenerApi.take(isFlushTrigger);
      continue;
    }

    const error =
      message.image && !message.attachment
        ? await uploadMessageImage(message, listenerApi)
        : await sendMessage(message, listenerApi);
    if (error) {
      await handleFailedAttempt(message, error, listenerApi);
    }
  }
}

function listLocalImages(state) {
  return [selectDraft(state), ...selectOutbox(state)].flatMap(
    ({ image }) => image ?? [],
  );
}

async function deleteUnusedImages(_, { getOriginalState, getState, extra }) {
  const usedNames = listLocalImages(getState()).map(image => image.name);
  const unusedImages = listLocalImages(getOriginalState()).filter(
    image => !usedNames.includes(image.name),
  );

  await Promise.all(
    unusedImages.map(image => extra.imagePicker.deleteImage(image)),
  );
}

export function startChatOutboxListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, signedIn, signedOut),
    effect: async (_, listenerApi) => {
      listenerApi.cancelActiveListeners();

      if (selectIsSignedIn(listenerApi.getState())) {
        await processOutbox(listenerApi);
      }
    },
  });

  // Sign-out deletes the whole image directory.
  startListening({
    predicate: (action, state, previousState) =>
      state.chat !== previousState.chat && !signedOut.match(action),
    effect: deleteUnusedImages,
  });
}
