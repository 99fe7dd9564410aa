import {
  conversationListQuerySchema,
  messageInputSchema,
  messageListQuerySchema,
  readStateSchema,
} from '@calendula/domain/schemas/chat.js';
import { uuidParamsSchema } from '@calendula/domain/schemas/common.js';
import { parseInput } from '../../platform/errors.js';
import { requireStaff } from '../../platform/guards.js';
import { processUpload } from '../../platform/uploads.js';
import { readAttachment, saveAttachment } from './attachments.js';
import {
  getConversation,
  getConversationPage,
  resolveConversation,
} from './conversations.js';
import { getMessagePage, sendMessage } from './messages.js';
import { parseAttachmentRequest } from './requests.js';

export function registerChatStaffRoutes(app, context) {
  const { pool } = context;
  const guard = requireStaff('pharmacist');

  function getRequestedConversation({ params }) {
    return getConversation(pool, parseInput(uuidParamsSchema, params).id);
  }

  app.get('/staff/chat/conversations', guard, async (request, response) => {
    const query = parseInput(conversationListQuerySchema, request.query);

    response.json(await getConversationPage(pool, query));
  });

  app.get('/staff/chat/conversations/:id', guard, async (request, response) => {
    response.json(await getRequestedConversation(request));
  });

  app.get(
    '/staff/chat/conversations/:id/messages',
    guard,
    async (request, response) => {
      const query = parseInput(messageListQuerySchema, request.query);
      const conversation = await getRequestedConversation(request);

      response.json(await getMessagePage(pool, conversation, query));
    },
  );

  app.post(
    '/staff/chat/conversations/:id/messages',
    guard,
    async (request, response) => {
      const input = parseInput(messageInputSchema, request.body);
      const { userId } = await getRequestedConversation(request);

      response
        .status(201)
        .json(
          await sendMessage(context, { userId, staff: request.staff, input }),
        );
    },
  );

  app.post(
    '/staff/chat/conversations/:id/attachments',
    guard,
    async (request, response) => {
      const { userId } = await getRequestedConversation(request);
      const attachment = await processUpload(request, response, bytes =>
        saveAttachment(context, { userId, bytes }),
      );

      response.status(201).json(attachment);
    },
  );

  app.post(
    '/staff/chat/conversations/:id/resolve',
    guard,
    async (request, response) => {
      const { readSequence } = parseInput(readStateSchema, request.body);
      const { id } = await getRequestedConversation(request);

      response.json(
        await resolveConversation(context, {
          conversationId: id,
          readSequence,
          staff: request.staff,
        }),
      );
    },
  );

  app.get('/staff/chat/attachments/:id', guard, async (request, response) => {
    const bytes = await readAttachment(
      context,
      parseAttachmentRequest(request),
    );

    response.type('jpeg').send(bytes);
  });
}
