import { queryRow, queryRows } from '../../platform/database.js';

/** An account without a pharmacy sees no orders unless it is an admin. */
export function findStaffAccount(client, userId) {
  return queryRow(
    client,
    `SELECT users.id, coalesce(name, email) AS name, role,
            pharmacy_id::text AS "pharmacyId", role = 'admin' AS "isChainWide"
     FROM staff_accounts
     JOIN users ON users.id = user_id
     WHERE user_id = $1`,
    [userId],
  );
}

/** A token belongs to a system of the chain, and serves every pharmacy unless it names one. */
export function findStaffToken(client, tokenHash) {
  return queryRow(
    client,
    `SELECT id, name, role, pharmacy_id::text AS "pharmacyId", pharmacy_id IS NULL AS "isChainWide"
     FROM staff_tokens
     WHERE token_hash = $1 AND NOT revoked`,
    [tokenHash],
  );
}

export async function insertStaffToken(
  client,
  { tokenHash, name, role, pharmacyId },
) {
  await queryRows(
    client,
    'INSERT INTO staff_tokens (token_hash, name, role, pharmacy_id) VALUES ($1, $2, $3, $4)',
    [tokenHash, name, role, pharmacyId],
  );
}

export async function upsertStaffAccount(client, { userId, role, pharmacyId }) {
  await queryRows(
    client,
    `INSERT INTO staff_accounts (user_id, role, pharmacy_id)
     VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET role = $2, pharmacy_id = $3`,
    [userId, role, pharmacyId],
  );
}

export function listStaffAccess(client) {
  return queryRows(
    client,
    `SELECT kind, access.id, access.name, role, pharmacies.code AS "pharmacyCode"
     FROM (SELECT 'account' AS kind, users.id, email AS name, role, pharmacy_id
           FROM staff_accounts
           JOIN users ON users.id = user_id
           UNION ALL
           SELECT 'token', id, name, role, pharmacy_id
           FROM staff_tokens
           WHERE NOT revoked) AS access
     LEFT JOIN pharmacies ON pharmacies.id = pharmacy_id
     ORDER BY kind, access.name`,
  );
}

export async function revokeStaffIds(client, staffIds) {
  await queryRows(
    client,
    `WITH revoked_tokens AS (UPDATE staff_tokens SET revoked = true WHERE id = ANY ($1))
     DELETE FROM staff_accounts WHERE user_id = ANY ($1)`,
    [staffIds],
  );
}
