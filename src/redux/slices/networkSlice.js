import { createSlice } from '@reduxjs/toolkit';

// The outcome of requests decides this state. netinfo does not: it reports
// false offline states behind a VPN. Both actions are dispatched only on a change.
const networkSlice = createSlice({
  name: 'network',
  initialState: { isOffline: false },
  reducers: {
    connectionLost(state) {
      state.isOffline = true;
    },
    connectionRestored(state) {
      state.isOffline = false;
    },
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
  },
});

export const { connectionLost, connectionRestored } = networkSlice.actions;

export const { selectIsOffline } = networkSlice.selectors;

export default networkSlice.reducer;
