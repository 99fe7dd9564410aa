// Handlers for `app.interceptRequests` and the `handleRequest` option.

/** Never responds, like a network that has a signal but carries no data. */
export function hangRequest(_request, _forward, { signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

export function createErrorResponse(
  status,
  code = 'TEST_ERROR',
  message = 'Ошибка',
) {
  return Response.json({ error: { code, message, details: null } }, { status });
}

/** Passes the requests that start with `prefix` (`GET /orders`) to `handler`, and forwards the rest. */
export function matchRequests(prefix, handler) {
  return (request, forward, options) =>
    request.startsWith(prefix) ? handler(request, forward, options) : forward();
}

/** The server executes the request, but its response does not arrive. */
export async function dropResponse(_request, forward) {
  await forward();
  throw new TypeError('Network request failed');
}
