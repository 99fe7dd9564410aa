import { createApiClient } from '../../../dev/createApiClient.js';

/** Parses a message between Jest and the server process, and gives each account in it its `api` back. */
export function parseMessage(text, apiUrl) {
  return JSON.parse(text, (_key, value) =>
    value?.accessToken
      ? Object.defineProperty(value, 'api', {
          value: createApiClient(apiUrl, value.accessToken),
        })
      : value,
  );
}
