import {
  messageListQuerySchema,
  readStateSchema,
} from '@calendula/domain/schemas/chat.js';
import { parseInput } from '../../platform/errors.js';
import { requireUser } from '../../platform/guards.js';
import { processUpload } from '../../platform/uploads.js';
import { readAttachment, saveAttachment } from './attachments.js';
import { findConversationOfUser } from './conversationQueries.js';
import { getMessagePage, markMessagesRead } from './messages.js';
import { parseAttachmentRequest } from './requests.js';

const UPLOAD_LIMIT = {
  name: 'chatUpload',
  maxCount: 200,
  windowSeconds: 86_400,
};

export function registerChatRoutes(app, context) {
  const { pool, rateLimiter } = context;

  app.get('/chat/messages', requireUser, async (request, response) => {
    const query = parseInput(messageListQuerySchema, request.query);
    const conversation = await findConversationOfUser(pool, request.user.id);

    response.json(await getMessagePage(pool, conversation, query));
  });

  app.post('/chat/read', requireUser, async (request, response) => {
    const { readSequence } = parseInput(readStateSchema, request.body);

    response.json(
      await markMessagesRead(context, {
        userId: request.user.id,
        readSequence,
      }),
    );
  });

  app.post('/chat/attachments', requireUser, async (request, response) => {
    const userId = request.user.id;
    await rateLimiter.countAttempt(UPLOAD_LIMIT, userId);
    const attachment = await processUpload(request, response, bytes =>
      saveAttachment(context, { userId, bytes }),
    );

    response.status(201).json(attachment);
  });

  app.get('/chat/attachments/:id', requireUser, async (request, response) => {
    const bytes = await readAttachment(context, {
      ...parseAttachmentRequest(request),
      userId: request.user.id,
    });

    response.type('jpeg').send(bytes);
  });
}
