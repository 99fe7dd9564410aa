import { queryRow } from '../../platform/database.js';

/** Returns null if the user is deleted. */
export function insertAttachment(client, { userId, width, height, expiresAt }) {
  return queryRow(
    client,
    `INSERT INTO chat_attachments (user_id, width, height, expires_at)
     SELECT id, $2, $3, $4 FROM users WHERE id = $1 FOR KEY SHARE
     RETURNING id, user_id AS "userId"`,
    [userId, width, height, expiresAt],
  );
}

/** Without `userId`, finds an attachment of any user. */
export function findAttachment(client, { attachmentId, userId }) {
  return queryRow(
    client,
    `SELECT id, user_id AS "userId"
     FROM chat_attachments
     WHERE id = $1 AND user_id = coalesce($2, user_id)`,
    [attachmentId, userId],
  );
}

export function clearAttachmentExpiry(client, { attachmentId, userId }) {
  return queryRow(
    client,
    `UPDATE chat_attachments
     SET expires_at = NULL
     WHERE id = $1 AND user_id = $2
     RETURNING id`,
    [attachmentId, userId],
  );
}

export function deleteNextExpiredAttachment(client, now) {
  return queryRow(
    client,
    `DELETE FROM chat_attachments
     WHERE id = (
       SELECT id FROM chat_attachments WHERE expires_at <= $1 LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING id, user_id AS "userId"`,
    [now],
  );
}
