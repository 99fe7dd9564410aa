import { createSlice } from '@reduxjs/toolkit';

const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { queries: [] },
  reducers: {},
});

export default recentSearchesSlice.reducer;
