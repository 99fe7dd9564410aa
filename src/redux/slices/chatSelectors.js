import { MAX_MESSAGE_LENGTH } from '@calendula/domain/schemas/chat.js';
import { createSelector } from '@reduxjs/toolkit';

export const selectDraft = state => state.chat.draft;
export const selectOutbox = state => state.chat.outbox;
export const selectReadSequence = state => state.chat.readSequence;
export const selectHasSynced = state => state.chat.hasSynced;
export const selectSyncError = state => state.chat.syncError;

export const selectSentMessages = createSelector(
  [state => state.chat.olderMessages, state => state.chat.recentMessages],
  (olderMessages, recentMessages) => [...olderMessages, ...recentMessages],
);

/** Oldest first: the server's messages, then the queued and failed ones. */
export const selectThreadMessages = createSelector(
  [selectSentMessages, selectOutbox],
  (sentMessages, outbox) => [...sentMessages, ...outbox],
);

export const selectUnreadCount = createSelector(
  [selectSentMessages, selectReadSequence],
  (messages, readSequence) =>
    messages.filter(
      ({ sender, sequence }) => sender === 'agent' && sequence > readSequence,
    ).length,
);

/** The message before the first gap in the sequence, or the last one if there is no gap. */
export const selectLastContiguousMessage = createSelector(
  [selectSentMessages],
  messages =>
    messages.find(
      ({ sequence }, index) => messages[index + 1]?.sequence !== sequence + 1,
    ),
);

export function selectHasSequenceGap(state) {
  return (
    selectLastContiguousMessage(state) !== selectSentMessages(state).at(-1)
  );
}

export function selectNextQueuedMessage(state) {
  return selectOutbox(state).find(message => message.delivery === 'queued');
}

export function selectIsDraftTooLong(state) {
  return selectDraft(state).text.trim().length > MAX_MESSAGE_LENGTH;
}

export function selectCanSubmitDraft(state) {
  const { text, image, product } = selectDraft(state);

  return (
    Boolean(text.trim() || image || product) && !selectIsDraftTooLong(state)
  );
}
