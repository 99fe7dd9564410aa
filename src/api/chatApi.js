import { createClientError } from '@calendula/domain/client/apiErrors.js';
import {
  chatMessageSchema,
  messagePageSchema,
  readStateSchema,
  uploadedAttachmentSchema,
} from '@calendula/domain/schemas/chat.js';
import { errorResponseSchema } from '@calendula/domain/schemas/common.js';
import { z } from 'zod';
import { baseApi } from './baseApi';

export const MESSAGE_PAGE_SIZE = 50;

const ACK_TIMEOUT_MS = 10_000;
// Enough for a 1 MB photo at 100 kbit/s.
const IMAGE_TIMEOUT_MS = 120_000;
const IMAGE_CACHE_SECONDS = 300;

const ackSchema = z.union([
  z.object({ message: chatMessageSchema }),
  errorResponseSchema,
]);

function createHistoryRequest(params) {
  return {
    url: '/chat/messages',
    params: { ...params, limit: MESSAGE_PAGE_SIZE },
    schema: messagePageSchema,
  };
}

function readAsDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const chatApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOlderMessages: build.query({
      query: beforeSequence => createHistoryRequest({ cursor: beforeSequence }),
      extraOptions: { storage: 'none' },
    }),

    // An Image with its own request could not refresh the token, and would leave
    // a prescription in the system's disk cache after sign-out.
    getAttachment: build.query({
      query: ({ attachment, size }) => ({
        url: attachment,
        params: { size },
        timeoutMs: IMAGE_TIMEOUT_MS,
        responseType: 'blob',
      }),
      transformResponse: readAsDataUri,
      keepUnusedDataFor: IMAGE_CACHE_SECONDS,
      extraOptions: { storage: 'none' },
    }),
  }),
});

// The chat slice holds the results of the requests below, so they bypass the query cache.
// Each resolves with `{data}` or `{error}`.

/** Without `since`, fetches the latest page. */
export function fetchMessages({ apiClient }, since) {
  return apiClient.sendRequest(createHistoryRequest({ since }));
}

export function uploadReadSequence({ apiClient }, readSequence) {
  return apiClient.sendRequest({
    url: '/chat/read',
    method: 'POST',
    body: { readSequence },
    schema: readStateSchema,
  });
}

export function uploadImage({ apiClient, imagePicker }, image) {
  const body = new FormData();
  body.append('file', imagePicker.createUploadPart(image));

  return apiClient.sendRequest({
    url: '/chat/attachments',
    method: 'POST',
    body,
    timeoutMs: IMAGE_TIMEOUT_MS,
    schema: uploadedAttachmentSchema,
  });
}

function parseAck(ack) {
  const { message, error } = ackSchema.safeParse(ack).data ?? {
    error: createClientError('INVALID_RESPONSE'),
  };

  return { data: message, error };
}

export function emitMessage({ socket }, input) {
  // Socket.IO rejects on a timeout and on a disconnection.
  return socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck('message:send', input)
    .then(parseAck, () => ({
      error: createClientError(socket.connected ? 'TIMEOUT' : 'NETWORK_ERROR'),
    }));
}
