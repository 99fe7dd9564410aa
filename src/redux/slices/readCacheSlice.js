import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

// The limits count JSON characters.
const MAX_RECENT_ENTRIES_LENGTH = 400_000;
const MAX_RECENT_ENTRY_LENGTH = MAX_RECENT_ENTRIES_LENGTH / 2;

// An entry is {cacheKey, endpointName, data}. Public, pinned and recent entries are separate
// slices, so that a change to one kind neither evicts nor rewrites the others.

// Structural sharing keeps the state identical for an unchanged response, which skips the write.
function replaceEndpointEntry({ entries }, { payload: entry }) {
  const index = entries.findIndex(
    ({ endpointName }) => endpointName === entry.endpointName,
  );

  if (index === -1) {
    entries.push(entry);
  } else {
    entries[index] = copyWithStructuralSharing(original(entries)[index], entry);
  }
}

const publicReadsSlice = createSlice({
  name: 'publicReads',
  initialState: { entries: [] },
  reducers: { publicReadStored: replaceEndpointEntry },
});

const pinnedReadsSlice = createSlice({
  name: 'pinnedReads',
  initialState: { entries: [] },
  reducers: { pinnedReadStored: replaceEndpointEntry },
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

export const { publicReadStored } = publicReadsSlice.actions;
export const { pinnedReadStored } = pinnedReadsSlice.actions;
export const { recentReadStored, recentReadUsed, recentReadRemoved } =
  recentReadsSlice.actions;

export const publicReadsReducer = publicReadsSlice.reducer;
export const pinnedReadsReducer = pinnedReadsSlice.reducer;
export const recentReadsReducer = recentReadsSlice.reducer;

export function selectStoredReads(state) {
  return [
    ...state.publicReads.entries,
    ...state.pinnedReads.entries,
    ...state.recentReads.entries,
  ];
}
