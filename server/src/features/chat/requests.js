import { attachmentQuerySchema } from '@calendula/domain/schemas/chat.js';
import { uuidParamsSchema } from '@calendula/domain/schemas/common.js';
import { parseInput } from '../../platform/errors.js';

export function parseAttachmentRequest({ params, query }) {
  return {
    attachmentId: parseInput(uuidParamsSchema, params).id,
    size: parseInput(attachmentQuerySchema, query).size,
  };
}
