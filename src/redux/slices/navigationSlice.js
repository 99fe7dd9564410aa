import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

// Code outside React, such as a notification handler, requests a route here,
// and the navigator opens it once it is mounted.
const navigationSlice = createSlice({
  name: 'navigation',
  initialState: { pendingRoute: null, navigatorKey: 0 },
  reducers: {
    routeRequested(state, { payload: route }) {
      state.pendingRoute = route;
    },
    pendingRouteOpened(state) {
      state.pendingRoute = null;
    },
  },
  extraReducers: builder => {
    // A new key remounts every screen, whose parameters and typed text belong to the account.
    builder.addCase(signedOut, state => ({
      pendingRoute: null,
      navigatorKey: state.navigatorKey + 1,
    }));
  },
  selectors: {
    selectNavigatorKey: state => state.navigatorKey,
    selectPendingRoute: state => state.pendingRoute,
  },
});

export const { routeRequested, pendingRouteOpened } = navigationSlice.actions;

export const { selectNavigatorKey, selectPendingRoute } =
  navigationSlice.selectors;

export default navigationSlice.reducer;
