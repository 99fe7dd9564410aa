import { createSlice } from '@reduxjs/toolkit';
import { tokenStore } from '../api/tokenStore';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: () => ({
    isSignedIn: tokenStore.getTokens() !== null,
    isAccessDenied: false,
  }),
  reducers: {
    signedIn: () => ({ isSignedIn: true, isAccessDenied: false }),
    signedOut: () => ({ isSignedIn: false, isAccessDenied: false }),
    accessDenied(state) {
      state.isAccessDenied = true;
    },
  },
  selectors: {
    selectIsSignedIn: state => state.isSignedIn,
    selectIsAccessDenied: state => state.isAccessDenied,
  },
});

export const { signedIn, signedOut, accessDenied } = sessionSlice.actions;
export const { selectIsSignedIn, selectIsAccessDenied } =
  sessionSlice.selectors;

export function signIn(tokens) {
  return (dispatch, getState, { apiClient }) => {
    apiClient.startSession(tokens);
    dispatch(signedIn());
  };
}

export function signOut() {
  return (dispatch, getState, { apiClient }) => {
    apiClient.revokeSession();
    dispatch(signedOut());
  };
}
