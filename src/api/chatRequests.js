import { createClientError } from '@calendula/domain/client/apiErrors.js';
import {
  chatMessageSchema,
  messagePageSchema,
  readStateSchema,
  uploadedAttachmentSchema,
} from '@calendula/domain/schemas/chat.js';
import { errorResponseSchema } from '@calendula/domain/schemas/common.js';
import { z } from 'zod';

// The chat slice holds the results of these requests, so they bypass the query cache.
// Each resolves with `{data}` or `{error}`.

export const MESSAGE_PAGE_SIZE = 50;

const ACK_TIMEOUT_MS = 10_000;
// Enough for a 1 MB photo at 100 kbit/s.
export const IMAGE_TIMEOUT_MS = 120_000;

const ackSchema = z.union([
  z.object({ message: chatMessageSchema }),
  errorResponseSchema,
]);

export function createHistoryRequest(params) {
  return {
    url: '/chat/messages',
    params: { ...params, limit: MESSAGE_PAGE_SIZE },
    schema: messagePageSchema,
  };
}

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
