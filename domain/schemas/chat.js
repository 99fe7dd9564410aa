import { z } from 'zod';
import {
  clientIdSchema,
  createPageSchema,
  createTextSchema,
  dateTimeSchema,
  pageQuerySchema,
  serialIdSchema,
  uuidSchema,
} from './common.js';
import { productSummarySchema } from './products.js';

export const MAX_MESSAGE_LENGTH = 4000;
export const ATTACHMENT_PATH_PREFIX = '/chat/attachments/';

const attachmentPathSchema = z.templateLiteral(
  [ATTACHMENT_PATH_PREFIX, uuidSchema],
  'invalidImage',
);
const imageSizeSchema = z.object({ width: z.int(), height: z.int() });

export const uploadedAttachmentSchema = imageSizeSchema.extend({
  attachment: attachmentPathSchema,
});

export const messageProductSchema = productSummarySchema.extend({
  id: serialIdSchema,
});

export const chatMessageSchema = z.object({
  id: uuidSchema,
  conversationId: uuidSchema,
  sequence: z.int(),
  clientId: clientIdSchema,
  sender: z.enum(['user', 'agent']),
  text: z.string(),
  attachment: attachmentPathSchema.nullable(),
  attachmentSize: imageSizeSchema.nullable(),
  productId: serialIdSchema.nullable(),
  product: messageProductSchema.nullable(),
  sentAt: dateTimeSchema,
  delivery: z.literal('sent'),
});

export const readStateSchema = z.object({ readSequence: z.int32().min(0) });

export const messagePageSchema = createPageSchema(chatMessageSchema).extend(
  readStateSchema.shape,
);

export const messageInputSchema = z
  .object({
    clientId: clientIdSchema,
    text: createTextSchema(MAX_MESSAGE_LENGTH)
      .nullish()
      .transform(text => text ?? ''),
    attachment: attachmentPathSchema.nullish(),
    productId: serialIdSchema.nullish(),
  })
  .refine(
    ({ text, attachment, productId }) => text || attachment || productId,
    {
      path: ['text'],
      error: 'required',
    },
  );

export const messageListQuerySchema = pageQuerySchema.extend({
  since: dateTimeSchema.optional(),
});

export const attachmentQuerySchema = z.object({
  size: z.enum(['preview', 'full']).default('full'),
});

export const conversationListQuerySchema = pageQuerySchema.extend({
  // The last row's sort key and id.
  cursor: z
    .templateLiteral(
      [z.string().regex(/^\d{1,15}$/), '_', uuidSchema],
      'invalidCursor',
    )
    .optional(),
});
