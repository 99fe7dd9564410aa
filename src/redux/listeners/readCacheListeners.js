import { isFulfilled, isPending, isRejectedWithValue } from '@reduxjs/toolkit';
import { baseApi } from '../../api/baseApi';
import {
  pinnedReadStored,
  publicReadStored,
  recentReadRemoved,
  recentReadStored,
  recentReadUsed,
  selectStoredReads,
} from '../slices/readCacheSlice';

// RTK Query drops the responses that no screen uses, so the copy for offline use
// is kept beside its cache.

const ACTION_CREATORS_BY_STORAGE = {
  public: publicReadStored,
  pinned: pinnedReadStored,
  recent: recentReadStored,
};

function matchQuery(matchStatus) {
  return action => action.meta?.arg?.type === 'query' && matchStatus(action);
}

/** Gives a query `value` as its data, and leaves its request running. */
export function showStoredData({ endpointName, originalArgs }, value) {
  return baseApi.util.upsertQueryEntries(
    [{ endpointName, arg: originalArgs, value }],
    { keepRequestState: true },
  );
}

function restoreRead({ meta: { arg: query } }, { dispatch, getState }) {
  const entry = selectStoredReads(getState()).find(
    ({ cacheKey }) => cacheKey === query.queryCacheKey,
  );
  const selectResult = baseApi.endpoints[query.endpointName].select(
    query.originalArgs,
  );

  if (entry && selectResult(getState()).data === undefined) {
    dispatch(showStoredData(query, entry.data));
    dispatch(recentReadUsed(entry.cacheKey));
  }
}

function storeRead({ payload: data, meta }, { dispatch }) {
  const { queryCacheKey: cacheKey, endpointName } = meta.arg;
  const createAction = ACTION_CREATORS_BY_STORAGE[meta.baseQueryMeta?.storage];

  if (createAction) {
    dispatch(createAction({ cacheKey, endpointName, data }));
  }
}

// A product that is no longer sold must not stay on the screen with its old price.
function removeMissingRead(
  { payload: error, meta: { arg: query } },
  { dispatch },
) {
  if (error.status === 404) {
    dispatch(recentReadRemoved(query.queryCacheKey));
    dispatch(showStoredData(query, undefined));
  }
}

export function startReadCacheListeners(startListening) {
  startListening({ predicate: matchQuery(isPending), effect: restoreRead });
  startListening({ predicate: matchQuery(isFulfilled), effect: storeRead });
  startListening({
    predicate: matchQuery(isRejectedWithValue),
    effect: removeMissingRead,
  });
}
