import { createSlice } from '@reduxjs/toolkit';

// Android cannot read an AsyncStorage value over 2 MB. The limits count JSON
// characters: a Cyrillic letter or an escaped quote is stored as two bytes.
const MAX_RECENT_ENTRIES_LENGTH = 400_000;
const MAX_RECENT_ENTRY_LENGTH = MAX_RECENT_ENTRIES_LENGTH / 2;
// Enough for a list of 1,000 pharmacies.
const MAX_PINNED_ENTRY_LENGTH = 700_000;

// An entry is {cacheKey, endpointName, data}. Pinned and recent entries are two
// slices, so that browsing neither evicts nor rewrites the pinned ones.

/** Holds the latest response of each pinned endpoint. */
const pinnedReadsSlice = createSlice({
  name: 'pinnedReads',
  initialState: { entries: [] },
  reducers: {
    pinnedReadStored(state, { payload: entry }) {
      state.entries = state.entries.filter(
        ({ endpointName }) => endpointName !== entry.endpointName,
      );

      if (JSON.stringify(entry).length <= MAX_PINNED_ENTRY_LENGTH) {
        state.entries.push(entry);
      }
    },
  },
});

function omitEntry(entries, cacheKey) {
  return entries.filter(entry => entry.cacheKey !== cacheKey);
}

function evictOldestEntries(entries) {
  let totalLength = 0;

  return entries.filter(entry => {
    totalLength += entry.jsonLength;
    return totalLength <= MAX_RECENT_ENTRIES_LENGTH;
  });
}

/** Holds the other responses, the most recently used first. */
const recentReadsSlice = createSlice({
  name: 'recentReads',
  initialState: { entries: [] },
  reducers: {
    recentReadStored(state, { payload: entry }) {
      const jsonLength = JSON.stringify(entry).length;

      // A list that has grown past the limit keeps the pages that were stored before.
      if (jsonLength <= MAX_RECENT_ENTRY_LENGTH) {
        state.entries = evictOldestEntries([
          { ...entry, jsonLength },
          ...omitEntry(state.entries, entry.cacheKey),
        ]);
      }
    },
    recentReadUsed({ entries }, { payload: cacheKey }) {
      const index = entries.findIndex(entry => entry.cacheKey === cacheKey);
      if (index > 0) {
        entries.unshift(...entries.splice(index, 1));
      }
    },
    recentReadRemoved(state, { payload: cacheKey }) {
      state.entries = omitEntry(state.entries, cacheKey);
    },
  },
});

export const { pinnedReadStored } = pinnedReadsSlice.actions;
export const { recentReadStored, recentReadUsed, recentReadRemoved } =
  recentReadsSlice.actions;

export const pinnedReadsReducer = pinnedReadsSlice.reducer;
export const recentReadsReducer = recentReadsSlice.reducer;

export function selectStoredReads(state) {
  return [...state.pinnedReads.entries, ...state.recentReads.entries];
}
