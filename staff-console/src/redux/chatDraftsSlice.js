import { createSlice, isAnyOf, nanoid } from '@reduxjs/toolkit';
import { chatApi } from '../api/chatApi';
import { accessDenied, signedOut } from './sessionSlice';

const EMPTY_DRAFT = { text: '', product: null, attachment: null };

export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState: {},
  reducers: {
    // Each edit gets a new clientId, so the server treats only an unchanged draft as a retry.
    draftChanged: {
      prepare: (conversationId, changes) => ({
        payload: { conversationId, ...changes, clientId: nanoid() },
      }),
      reducer(state, { payload: { conversationId, ...changes } }) {
        state[conversationId] = {
          ...EMPTY_DRAFT,
          ...state[conversationId],
          ...changes,
        };
      },
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        chatApi.endpoints.sendReply.matchFulfilled,
        (state, { payload }) => {
          delete state[payload.conversationId];
        },
      )
      .addMatcher(isAnyOf(signedOut, accessDenied), () => ({})),
  selectors: {
    selectDraft: (state, conversationId) =>
      state[conversationId] ?? EMPTY_DRAFT,
    selectHasDrafts: state =>
      Object.values(state).some(draft => draft.text.trim() !== ''),
  },
});

export const { draftChanged } = chatDraftsSlice.actions;
export const { selectDraft, selectHasDrafts } = chatDraftsSlice.selectors;
