import { errorResponseSchema } from '../schemas/common.js';
import { createClientError } from './apiErrors.js';

const REQUEST_TIMEOUT_MS = 10_000;

function formatQueryString(params = {}) {
  const entries = Object.entries(params).filter(
    ([, value]) => (value ?? '') !== '',
  );

  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
}

function encodeBody(body) {
  // fetch sets the multipart Content-Type itself, with the boundary.
  if (body === undefined || body instanceof FormData) {
    return { body };
  }
  return {
    body: JSON.stringify(body),
    headers: { 'Content-Type': 'application/json' },
  };
}

function parseBody(text, schema) {
  try {
    return { data: schema.parse(text === '' ? null : JSON.parse(text)) };
  } catch (error) {
    return { parseError: error.message };
  }
}

function parseResponse({ ok, status }, text, schema) {
  if (status >= 500) {
    return { error: createClientError('SERVER_ERROR', { status }) };
  }

  const { data, parseError } = parseBody(
    text,
    ok ? schema : errorResponseSchema,
  );
  if (parseError) {
    // `status` stays null: a 401 or 404 page from a proxy or a captive portal is not a response of the API.
    return {
      error: createClientError('INVALID_RESPONSE', {
        details: { status, parseError },
      }),
    };
  }
  return ok ? { data } : { error: { ...data.error, status } };
}

/** Resolves with `{data}` parsed by `request.schema`, or with `{error: {code, message, details, status}}`. */
export async function sendHttpRequest(
  services,
  request,
  { accessToken, language },
) {
  const url =
    services.config.apiUrl + request.url + formatQueryString(request.params);
  const { body, headers: bodyHeaders } = encodeBody(request.body);
  const headers = {
    Accept: 'application/json',
    'Accept-Language': language,
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    ...bodyHeaders,
    ...request.headers,
  };

  const controller = new AbortController();
  const timeoutId = setTimeout(
    () => controller.abort(),
    request.timeoutMs ?? REQUEST_TIMEOUT_MS,
  );

  try {
    const response = await services.fetch(url, {
      method: request.method ?? 'GET',
      headers,
      body,
      signal: controller.signal,
    });

    if (response.ok && request.responseType === 'blob') {
      return { data: await response.blob() };
    }
    return parseResponse(response, await response.text(), request.schema);
  } catch (error) {
    const code = controller.signal.aborted ? 'TIMEOUT' : 'NETWORK_ERROR';

    return {
      error: createClientError(code, { details: { cause: error.message } }),
    };
  } finally {
    clearTimeout(timeoutId);
  }
}
