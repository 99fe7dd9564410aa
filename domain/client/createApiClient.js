import { z } from 'zod';
import { tokensSchema } from '../schemas/auth.js';
import {
  createClientError,
  isConnectionError,
  isRetryableError,
} from './apiErrors.js';
import { sendHttpRequest } from './sendHttpRequest.js';

const SIGN_OUT_REQUEST = {
  url: '/auth/sign-out',
  method: 'POST',
  schema: z.unknown(),
};
const HEALTH_REQUEST = { url: '/health', schema: z.object({}) };

function createRefreshRequest({ refreshToken }) {
  return {
    url: '/auth/refresh',
    method: 'POST',
    body: { refreshToken },
    schema: tokensSchema,
  };
}

function isUnauthorized(result) {
  return result.error?.status === 401;
}

/** Every request resolves with `{data}` or `{error}`; none rejects. */
export function createApiClient({
  services,
  tokenStore,
  getLanguage,
  onConnectionResult = () => {},
  onSessionExpired,
}) {
  // Replaced at sign-in and sign-out, so that a late response can be recognized.
  let session = { pendingRefresh: null };

  async function sendWithToken(request, accessToken) {
    const result = await sendHttpRequest(services, request, {
      accessToken,
      language: getLanguage(),
    });

    // A 5xx or a malformed response may come from a proxy, so it proves neither state.
    if (isConnectionError(result.error)) {
      onConnectionResult(false);
    } else if (!result.error || !isRetryableError(result.error)) {
      onConnectionResult(true);
    }
    return result;
  }

  async function sendInSession(requestSession, request, accessToken) {
    const result =
      session === requestSession && (await sendWithToken(request, accessToken));

    return session === requestSession
      ? result
      : { error: createClientError('SESSION_CHANGED') };
  }

  async function getAccessToken() {
    return (await tokenStore.getTokens())?.accessToken ?? null;
  }

  async function rotateTokens(requestSession, rejectedAccessToken) {
    const tokens = await tokenStore.getTokens();
    if (tokens?.accessToken !== rejectedAccessToken) {
      return {};
    }

    const result = await sendInSession(
      requestSession,
      createRefreshRequest(tokens),
    );
    if (result.data) {
      await tokenStore.setTokens(result.data);
    } else if (isUnauthorized(result)) {
      onSessionExpired();
    }
    return { error: result.error };
  }

  /** Concurrent callers share one refresh, and a token that is already replaced causes none. */
  function refreshTokens(rejectedAccessToken) {
    const requestSession = session;

    requestSession.pendingRefresh ??= rotateTokens(
      requestSession,
      rejectedAccessToken,
    ).finally(() => {
      requestSession.pendingRefresh = null;
    });
    return requestSession.pendingRefresh;
  }

  async function sendRequest(request) {
    const requestSession = session;
    const accessToken = await getAccessToken();

    const result = await sendInSession(requestSession, request, accessToken);
    if (!accessToken || !isUnauthorized(result)) {
      return result;
    }

    const { error } = await refreshTokens(accessToken);
    return error
      ? { error }
      : sendInSession(requestSession, request, await getAccessToken());
  }

  /** Resolves with true if the server no longer has the session of `tokens`. */
  async function revokeTokens(tokens) {
    const result = await sendWithToken(SIGN_OUT_REQUEST, tokens.accessToken);
    if (!isUnauthorized(result)) {
      return !result.error;
    }

    const refreshResult = await sendWithToken(createRefreshRequest(tokens));
    if (refreshResult.error) {
      return isUnauthorized(refreshResult);
    }

    const { accessToken } = refreshResult.data;
    return !(await sendWithToken(SIGN_OUT_REQUEST, accessToken)).error;
  }

  /** Uses a copy of the tokens, so that the device can sign out without waiting for the server. */
  async function revokeSession() {
    const tokens = await tokenStore.getTokens();

    if (tokens) {
      await revokeTokens(tokens);
    }
  }

  return {
    sendRequest,
    getAccessToken,
    refreshTokens,
    revokeTokens,
    revokeSession,
    sendPublicRequest: request => sendWithToken(request),
    checkHealth: () => sendWithToken(HEALTH_REQUEST),

    startSession(tokens) {
      session = { pendingRefresh: null };
      return tokenStore.setTokens(tokens);
    },

    endSession() {
      session = { pendingRefresh: null };
      return tokenStore.clearTokens();
    },
  };
}
