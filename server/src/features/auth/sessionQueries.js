import { queryRow, queryRows } from '../../platform/database.js';

export function insertSession(client, { userId, expiresAt }) {
  return queryRow(
    client,
    'INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id',
    [userId, expiresAt],
  );
}

export async function insertTokenPair(
  client,
  { sessionId, accessTokenHash, refreshTokenHash, accessExpiresAt },
) {
  await queryRows(
    client,
    `INSERT INTO session_tokens (session_id, access_token_hash, refresh_token_hash, access_expires_at)
     VALUES ($1, $2, $3, $4)`,
    [sessionId, accessTokenHash, refreshTokenHash, accessExpiresAt],
  );
}

/** Extends and locks the unexpired session that holds the refresh token. */
export function extendSession(client, { refreshTokenHash, now, expiresAt }) {
  return queryRow(
    client,
    `UPDATE sessions
     SET expires_at = $3
     FROM session_tokens
     WHERE refresh_token_hash = $1 AND sessions.id = session_id AND expires_at > $2
     RETURNING sessions.id`,
    [refreshTokenHash, now, expiresAt],
  );
}

/** Deletes the predecessor and the siblings of a pair, when its refresh token is first used. */
export async function retireOtherTokenPairs(client, refreshTokenHash) {
  await queryRows(
    client,
    `WITH first_use AS (
       UPDATE session_tokens
       SET refreshed = true
       WHERE refresh_token_hash = $1 AND NOT refreshed
       RETURNING session_id
     )
     DELETE FROM session_tokens
     WHERE session_id = (SELECT session_id FROM first_use) AND refresh_token_hash <> $1`,
    [refreshTokenHash],
  );
}

export function findSessionByAccessToken(client, { accessTokenHash, now }) {
  return queryRow(
    client,
    `SELECT sessions.id AS "sessionId", sessions.user_id AS "userId",
            loyalty_cards.id AS "cardId", paid_total_kopecks AS "paidTotalKopecks"
     FROM session_tokens
     JOIN sessions ON sessions.id = session_id
     JOIN loyalty_cards USING (user_id)
     WHERE access_token_hash = $1 AND access_expires_at > $2`,
    [accessTokenHash, now],
  );
}

export async function deleteSession(client, sessionId) {
  await queryRows(client, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteExpiredSessions(client, now) {
  await queryRows(client, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
