import { createSlice } from '@reduxjs/toolkit';

const MAX_QUERY_COUNT = 10;

const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { queries: [] },
  reducers: {
    recentSearchAdded(state, { payload: query }) {
      const otherQueries = state.queries.filter(
        storedQuery => storedQuery.toLowerCase() !== query.toLowerCase(),
      );

      state.queries = [query, ...otherQueries].slice(0, MAX_QUERY_COUNT);
    },
    recentSearchesCleared(state) {
      state.queries = [];
    },
  },
});

export const { recentSearchAdded, recentSearchesCleared } =
  recentSearchesSlice.actions;

export default recentSearchesSlice.reducer;

export function selectRecentSearches(state) {
  return state.recentSearches.queries;
}
