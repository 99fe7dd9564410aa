/** An HTTP client for scripts and tests. Each call resolves to `{status, headers, body}`. */
export function createApiClient(apiUrl, token) {
  async function sendRequest(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });

    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: response.headers.get('Content-Type')?.includes('json')
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    sendRequest,
    get: (path, headers) => sendRequest('GET', path, undefined, headers),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}

/** Returns the body of a 2xx response, and throws on any other. */
export function getSuccessBody({ status, body }) {
  if (status >= 300) {
    throw new Error(
      `Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}
