import { recordStaffAction } from '../../platform/audit.js';
import { runInTransaction } from '../../platform/database.js';
import { assertFound } from '../../platform/errors.js';
import { createPage } from '../../platform/paging.js';
import { retainAttachment } from './attachments.js';
import {
  advanceReadSequence,
  lockConversation,
} from './conversationQueries.js';
import {
  appendMessage,
  findMessageByClientId,
  findProductId,
  listLatestMessages,
  listMessagesSince,
} from './messageQueries.js';

async function storeMessage(client, { userId, staff, input, now }) {
  const { clientId, text, productId, attachment } = input;
  const conversation = assertFound(
    await lockConversation(client, userId),
    'CONVERSATION_NOT_FOUND',
  );
  const key = {
    conversationId: conversation.id,
    sender: staff ? 'agent' : 'user',
    clientId,
  };

  const storedMessage = await findMessageByClientId(client, key);
  if (storedMessage) {
    return { message: storedMessage, isNew: false };
  }

  // An inactive product is accepted: it may have been withdrawn while the message was queued.
  if (productId) {
    assertFound(await findProductId(client, productId), 'PRODUCT_NOT_FOUND');
  }
  const attachmentId =
    attachment &&
    (await retainAttachment(client, { attachmentPath: attachment, userId }));

  const message = await appendMessage(client, {
    ...key,
    text,
    productId,
    attachmentId,
    now,
  });
  if (staff) {
    await recordStaffAction(client, {
      staff,
      action: 'chat.reply',
      entityId: message.id,
      now,
    });
  }
  return { message, isNew: true };
}

/**
 * Adds a message to the conversation of `userId`: from the pharmacist if `staff` is given,
 * otherwise from the customer. A repeated `clientId` returns the stored message and emits nothing.
 */
export async function sendMessage(
  { pool, clock, realtime },
  { userId, staff, input },
) {
  const { message, isNew } = await runInTransaction(pool, client =>
    storeMessage(client, { userId, staff, input, now: clock.getNow() }),
  );

  if (isNew) {
    realtime.emitToUser(userId, 'message:new', message);
    realtime.signalStaff('chat:changed');
  }
  return message;
}

/**
 * A page's items are oldest first. With `since`, pages run forward from that time; without it,
 * back from the latest message. `conversation` is null for a customer who has never written.
 */
export async function getMessagePage(
  client,
  conversation,
  { since, cursor, limit },
) {
  if (!conversation) {
    return { items: [], nextCursor: null, readSequence: 0 };
  }

  const range = { conversationId: conversation.id, cursor, limit: limit + 1 };
  const rows = since
    ? await listMessagesSince(client, { ...range, since: new Date(since) })
    : await listLatestMessages(client, range);
  const { items, nextCursor } = createPage(rows, limit, message =>
    String(message.sequence),
  );

  return {
    items: since ? items : items.reverse(),
    nextCursor,
    readSequence: conversation.readSequence,
  };
}

export async function markMessagesRead(
  { pool, realtime },
  { userId, readSequence },
) {
  const readState = assertFound(
    await advanceReadSequence(pool, { userId, readSequence }),
    'CONVERSATION_NOT_FOUND',
  );

  realtime.emitToUser(userId, 'chat:read', readState);
  return readState;
}
