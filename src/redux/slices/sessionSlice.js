import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  user: null,
  isExpired: false,
  // Kept after sign-in until the server has stored it in the account.
  guestFavoritePharmacyId: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload: user }) {
      state.user = user;
      state.isExpired = false;
    },
    signedOut: (state, { payload }) => ({
      ...initialState,
      isExpired: payload?.isExpired ?? false,
    }),
    userUpdated(state, { payload: user }) {
      state.user = user;
    },
    sessionExpiryAcknowledged(state) {
      state.isExpired = false;
    },
    guestFavoritePharmacyChanged(state, { payload: pharmacyId }) {
      state.guestFavoritePharmacyId = pharmacyId;
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectIsSignedIn: state => state.user !== null,
    selectIsSessionExpired: state => state.isExpired,
    selectGuestFavoritePharmacyId: state => state.guestFavoritePharmacyId,
    selectFavoritePharmacyId: state =>
      state.guestFavoritePharmacyId ?? state.user?.favoritePharmacyId ?? null,
  },
});

export const {
  signedIn,
  signedOut,
  userUpdated,
  sessionExpiryAcknowledged,
  guestFavoritePharmacyChanged,
} = sessionSlice.actions;

export const {
  selectUser,
  selectIsSignedIn,
  selectIsSessionExpired,
  selectGuestFavoritePharmacyId,
  selectFavoritePharmacyId,
} = sessionSlice.selectors;

export default sessionSlice.reducer;
