import { createSlice } from '@reduxjs/toolkit';

// Code outside React, such as a notification handler, requests a route here,
// and the navigator opens it once it is mounted.
const navigationSlice = createSlice({
  name: 'navigation',
  initialState: { pendingRoute: null },
  reducers: {
    routeRequested(state, { payload: route }) {
      state.pendingRoute = route;
    },
    pendingRouteOpened(state) {
      state.pendingRoute = null;
    },
  },
  selectors: {
    selectPendingRoute: state => state.pendingRoute,
  },
});

export const { routeRequested, pendingRouteOpened } = navigationSlice.actions;

export const { selectPendingRoute } = navigationSlice.selectors;

export default navigationSlice.reducer;
