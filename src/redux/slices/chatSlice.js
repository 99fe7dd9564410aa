import { createSlice, nanoid, original } from '@reduxjs/toolkit';

const MAX_STORED_MESSAGE_COUNT = 100;
const MAX_RETRY_COUNT = 3;

const EMPTY_DRAFT = { text: '', image: null, product: null };
const QUEUED_STATE = { delivery: 'queued', retryCount: 0, errorMessage: null };

function findOutboxMessage(state, clientId) {
  return state.outbox.find(message => message.clientId === clientId);
}

function removeFromOutbox(state, clientId) {
  state.outbox = state.outbox.filter(message => message.clientId !== clientId);
}

const chatSlice = createSlice({
  name: 'chat',
  initialState: {
    // The server's messages by ascending sequence. Only the recent ones are stored on the device.
    olderMessages: [],
    recentMessages: [],
    outbox: [],
    draft: EMPTY_DRAFT,
    readSequence: 0,
    hasSynced: false,
    syncError: null,
  },
  reducers: {
    /** The payload holds any of `text`, `image` and `product`. */
    draftChanged(state, { payload: changes }) {
      Object.assign(state.draft, changes);
    },

    draftSubmitted: {
      prepare: now => ({
        payload: { clientId: nanoid(), sentAt: now.toISOString() },
      }),
      reducer(state, { payload }) {
        state.outbox.push({
          ...state.draft,
          ...payload,
          ...QUEUED_STATE,
          text: state.draft.text.trim(),
          sender: 'user',
          attachment: null,
        });
        state.draft = EMPTY_DRAFT;
      },
    },

    imageUploaded(state, { payload: { clientId, attachment } }) {
      const message = findOutboxMessage(state, clientId);
      if (message) {
        message.attachment = attachment;
      }
    },

    sendAttemptFailed(state, { payload: { clientId, error, isRetryable } }) {
      const message = findOutboxMessage(state, clientId);
      // The server's copy may have arrived although the ack did not.
      if (!message) {
        return;
      }

      // The server purges an unused upload, so the next attempt uploads the image again.
      if (error.code === 'ATTACHMENT_NOT_FOUND') {
        message.attachment = null;
      }

      if (isRetryable && message.retryCount < MAX_RETRY_COUNT) {
        message.retryCount += 1;
      } else {
        message.delivery = 'failed';
        message.errorMessage = error.message;
      }
    },

    messageRequeued(state, { payload: clientId }) {
      state.outbox = state.outbox.map(message =>
        message.clientId === clientId
          ? { ...message, ...QUEUED_STATE }
          : message,
      );
    },

    messageDiscarded(state, { payload: clientId }) {
      removeFromOutbox(state, clientId);
    },

    messagesReceived(state, { payload: receivedMessages }) {
      const { olderMessages, recentMessages } = original(state);
      const messagesBySequence = new Map(
        [...olderMessages, ...recentMessages, ...receivedMessages].map(
          message => [message.sequence, message],
        ),
      );
      const messages = [...messagesBySequence.values()].sort(
        (first, second) => first.sequence - second.sequence,
      );

      state.olderMessages = messages.slice(0, -MAX_STORED_MESSAGE_COUNT);
      state.recentMessages = messages.slice(-MAX_STORED_MESSAGE_COUNT);
      receivedMessages
        .filter(message => message.sender === 'user')
        .forEach(message => removeFromOutbox(state, message.clientId));
    },

    readSequenceAdvanced(state, { payload: readSequence }) {
      state.readSequence = Math.max(state.readSequence, readSequence);
    },

    syncRequested(state) {
      state.syncError = null;
    },

    syncSucceeded(state) {
      state.hasSynced = true;
      state.syncError = null;
    },

    syncFailed(state, { payload: error }) {
      state.syncError = error;
    },
  },
});

export const {
  draftChanged,
  draftSubmitted,
  imageUploaded,
  sendAttemptFailed,
  messageRequeued,
  messageDiscarded,
  messagesReceived,
  readSequenceAdvanced,
  syncRequested,
  syncSucceeded,
  syncFailed,
} = chatSlice.actions;

export default chatSlice.reducer;
