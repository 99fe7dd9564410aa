import { queryRow, queryRows } from '../../platform/database.js';

/** Stores a code unless one was created after `resendCutoff`. Returns null in that case. */
export function upsertCode(
  client,
  { email, purpose, codeHash, now, expiresAt, resendCutoff },
) {
  return queryRow(
    client,
    `INSERT INTO one_time_codes (email, purpose, code_hash, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email, purpose) DO UPDATE
       SET code_hash = $3, created_at = $4, expires_at = $5, attempt_count = 0
       WHERE one_time_codes.created_at <= $6
     RETURNING email`,
    [email, purpose, codeHash, now, expiresAt, resendCutoff],
  );
}

export function findCode(client, { email, purpose }) {
  return queryRow(
    client,
    `SELECT created_at AS "createdAt"
     FROM one_time_codes
     WHERE email = $1 AND purpose = $2`,
    [email, purpose],
  );
}

/** Counts and compares in one statement, so that concurrent guesses cannot share an attempt. */
export function countCodeAttempt(client, { email, purpose, codeHash, now }) {
  return queryRow(
    client,
    `UPDATE one_time_codes
     SET attempt_count = attempt_count + 1
     WHERE email = $1 AND purpose = $2 AND expires_at > $4
     RETURNING attempt_count AS "attemptCount", code_hash = $3 AS "isMatch"`,
    [email, purpose, codeHash, now],
  );
}

export function deleteCode(client, { email, purpose, codeHash }) {
  return queryRow(
    client,
    `DELETE FROM one_time_codes
     WHERE email = $1 AND purpose = $2 AND code_hash = $3
     RETURNING email`,
    [email, purpose, codeHash],
  );
}

export async function deleteExpiredCodes(client, now) {
  await queryRows(client, 'DELETE FROM one_time_codes WHERE expires_at <= $1', [
    now,
  ]);
}

export async function deleteCodesOfEmail(client, email) {
  await queryRows(client, 'DELETE FROM one_time_codes WHERE email = $1', [
    email,
  ]);
}
