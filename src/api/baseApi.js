import { createApi } from '@reduxjs/toolkit/query/react';

const STALE_AFTER_SECONDS = 30;

/**
 * `request` is `{url, schema, method, params, body, headers}`.
 *
 * `extraOptions.storage` says how a read is kept for offline use: `recent` (evicted
 * when least recently used), `pinned` (its latest response is never evicted), `public`
 * (pinned, independent of the account and kept after sign-out) or `none`.
 */
async function sendBaseQuery(request, api, extraOptions = {}) {
  const { storage = 'recent' } = extraOptions;
  const { sendPublicRequest, sendRequest } = api.extra.apiClient;

  // iOS writes a cacheable response to disk with its request headers, so a public read has no token.
  const result = await (storage === 'public'
    ? sendPublicRequest(request)
    : sendRequest(request));

  if (
    result.error?.code === 'SESSION_CHANGED' &&
    api.type === 'query' &&
    !api.signal.aborted
  ) {
    return sendBaseQuery(request, api, extraOptions);
  }
  return { ...result, meta: { storage } };
}

export const baseApi = createApi({
  baseQuery: sendBaseQuery,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  refetchOnReconnect: true,
  // The default would hold every invalidation until a hanging request times out.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
