import i18n from 'i18next';

/** Creates an error that the server did not describe. `code` is a key of errors.json. */
export function createClientError(
  code,
  { status = null, details = null } = {},
) {
  return { code, message: i18n.t(`errors.${code}`), details, status };
}

export function isConnectionError(error) {
  return error?.code === 'NETWORK_ERROR' || error?.code === 'TIMEOUT';
}

/** A request that the server rejected with a 4xx would fail again unchanged. */
export function isRetryableError({ status }) {
  return !(status >= 400 && status < 500);
}
