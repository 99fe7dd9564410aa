import { queryRow, queryRows } from '../../platform/database.js';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const CONVERSATION_COLUMNS = `
  chat_conversations.id, user_id AS "userId", name AS "customerName", phone AS "customerPhone",
  waiting_since AS "waitingSince", read_sequence AS "readSequence"`;

/**
 * Locks the user's conversation, creating it if necessary. Returns null if the user is deleted.
 * The user is locked first, as account deletion does.
 */
export function lockConversation(client, userId) {
  return queryRow(
    client,
    `INSERT INTO chat_conversations (user_id)
     SELECT id FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE SET read_sequence = chat_conversations.read_sequence
     RETURNING id`,
    [userId],
  );
}

export function findConversation(client, conversationId) {
  return queryRow(
    client,
    `SELECT ${CONVERSATION_COLUMNS}
     FROM chat_conversations
     JOIN users ON users.id = user_id
     WHERE chat_conversations.id = $1`,
    [conversationId],
  );
}

export function findConversationOfUser(client, userId) {
  return queryRow(
    client,
    'SELECT id, read_sequence AS "readSequence" FROM chat_conversations WHERE user_id = $1',
    [userId],
  );
}

export function listConversations(client, { cursor = `0_${NIL_UUID}`, limit }) {
  return queryRows(
    client,
    `SELECT ${CONVERSATION_COLUMNS}, sort_key || '_' || chat_conversations.id AS cursor
     FROM chat_conversations
     JOIN users ON users.id = user_id
     WHERE (sort_key, chat_conversations.id) > ($1, $2)
     ORDER BY sort_key, chat_conversations.id
     LIMIT $3`,
    [...cursor.split('_'), limit],
  );
}

export async function countWaitingConversations(client) {
  const { count } = await queryRow(
    client,
    'SELECT count(*) FROM chat_conversations WHERE waiting_since IS NOT NULL',
  );

  return count;
}

/** Returns null, and changes nothing, if a message after `readSequence` has arrived. */
export function clearWaitingState(client, { conversationId, readSequence }) {
  return queryRow(
    client,
    `UPDATE chat_conversations
     SET waiting_since = NULL
     WHERE id = $1 AND last_sequence <= $2
     RETURNING id`,
    [conversationId, readSequence],
  );
}

export function advanceReadSequence(client, { userId, readSequence }) {
  return queryRow(
    client,
    `UPDATE chat_conversations
     SET read_sequence = greatest(read_sequence, least($2, last_sequence))
     WHERE user_id = $1
     RETURNING read_sequence AS "readSequence"`,
    [userId, readSequence],
  );
}
