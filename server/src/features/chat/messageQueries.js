import { ATTACHMENT_PATH_PREFIX } from '@calendula/domain/schemas/chat.js';
import { queryRow, queryRows } from '../../platform/database.js';

const MESSAGE_COLUMNS = `
  messages.id, conversation_id AS "conversationId", sequence, client_id AS "clientId",
  sender, text, sent_at AS "sentAt", 'sent' AS delivery,
  '${ATTACHMENT_PATH_PREFIX}' || attachment_id AS attachment,
  (
    SELECT json_build_object('width', width, 'height', height)
    FROM chat_attachments
    WHERE chat_attachments.id = attachment_id
  ) AS "attachmentSize",
  product_id::text AS "productId",
  (
    SELECT json_build_object(
      'id', products.id::text, 'sku', sku, 'name', name, 'form', form, 'dosage', dosage,
      'packSize', pack_size, 'rx', rx, 'images', images
    )
    FROM products
    WHERE products.id = product_id
  ) AS product`;

export function findMessageByClientId(
  client,
  { conversationId, sender, clientId },
) {
  return queryRow(
    client,
    `SELECT ${MESSAGE_COLUMNS}
     FROM chat_messages AS messages
     WHERE conversation_id = $1 AND sender = $2 AND client_id = $3`,
    [conversationId, sender, clientId],
  );
}

/**
 * Appends to a locked conversation. `sentAt` increases strictly in commit order, even if
 * `now` repeats or goes back, so that a `since` query skips and repeats nothing.
 */
export function appendMessage(
  client,
  { conversationId, sender, clientId, text, productId, attachmentId, now },
) {
  return queryRow(
    client,
    `WITH conversation AS (
       UPDATE chat_conversations
       SET last_sequence = last_sequence + 1,
           last_sent_at = greatest($7, last_sent_at + interval '1 millisecond'),
           waiting_since = CASE WHEN $2 = 'user' THEN coalesce(waiting_since, $7) END
       WHERE id = $1
       RETURNING last_sequence, last_sent_at
     )
     INSERT INTO chat_messages AS messages
       (conversation_id, sender, client_id, text, product_id, attachment_id, sequence, sent_at)
     SELECT $1, $2, $3, $4, $5, $6, last_sequence, last_sent_at
     FROM conversation
     RETURNING ${MESSAGE_COLUMNS}`,
    [conversationId, sender, clientId, text, productId, attachmentId, now],
  );
}

/** Lists oldest first. `cursor` is the sequence of the last message already read. */
export function listMessagesSince(
  client,
  { conversationId, since, cursor, limit },
) {
  return queryRows(
    client,
    `SELECT ${MESSAGE_COLUMNS}
     FROM chat_messages AS messages
     WHERE conversation_id = $1
       AND sent_at > greatest(
         $2,
         (SELECT sent_at FROM chat_messages WHERE conversation_id = $1 AND sequence = $3::bigint)
       )
     ORDER BY sent_at
     LIMIT $4`,
    [conversationId, since, cursor, limit],
  );
}

/** Lists newest first. `cursor` is the sequence of the last message already read. */
export function listLatestMessages(
  client,
  { conversationId, cursor = Number.MAX_SAFE_INTEGER, limit },
) {
  return queryRows(
    client,
    `SELECT ${MESSAGE_COLUMNS}
     FROM chat_messages AS messages
     WHERE conversation_id = $1 AND sequence < $2::bigint
     ORDER BY sequence DESC
     LIMIT $3`,
    [conversationId, cursor, limit],
  );
}

export function listLastMessages(client, conversationIds) {
  return queryRows(
    client,
    `SELECT ${MESSAGE_COLUMNS}
     FROM chat_conversations
     JOIN chat_messages AS messages
       ON conversation_id = chat_conversations.id AND sequence = last_sequence
     WHERE chat_conversations.id = ANY($1)`,
    [conversationIds],
  );
}

export function findProductId(client, productId) {
  return queryRow(client, 'SELECT id FROM products WHERE id = $1', [productId]);
}
