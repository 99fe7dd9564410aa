import { queryRow, queryRows } from '../../platform/database.js';
import { assertAuthenticated } from '../../platform/guards.js';

export function findUser(client, userId) {
  return queryRow(
    client,
    `SELECT users.id, email, name, phone, language,
            favorite_pharmacy_id::text AS "favoritePharmacyId",
            loyalty_cards.id AS "cardId",
            personal_data_consent_at IS NOT NULL AS "personalDataConsent",
            order_mail_enabled AS "orderMailEnabled",
            bonus_mail_enabled AS "bonusMailEnabled",
            users.created_at AS "createdAt"
     FROM users
     JOIN loyalty_cards ON loyalty_cards.user_id = users.id
     WHERE users.id = $1`,
    [userId],
  );
}

/** Returns the id of the user with `email`, who is created if necessary. */
export async function upsertUser(client, { email, language, now }) {
  const { id } = await queryRow(
    client,
    `INSERT INTO users (email, language, created_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET language = users.language
     RETURNING id`,
    [email, language, now],
  );

  return id;
}

/** Throws a 401 if the account was deleted after the request was authenticated. */
export async function lockUser(client, userId) {
  assertAuthenticated(
    await queryRow(
      client,
      'SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE',
      [userId],
    ),
  );
}

/**
 * Keeps the card's owner from being deleted until the transaction ends. Skips an owner whose
 * deletion has begun, since that deletion may be waiting for a row that the caller has locked.
 */
export function lockCardOwner(client, cardBarcode) {
  return queryRow(
    client,
    `SELECT users.id
     FROM users
     JOIN loyalty_cards ON loyalty_cards.user_id = users.id
     WHERE barcode = $1
     FOR KEY SHARE OF users SKIP LOCKED`,
    [cardBarcode],
  );
}

/** Changes only the fields that `changes` defines. */
export async function updateUser(client, { userId, changes, now }) {
  await queryRows(
    client,
    `UPDATE users
     SET name = coalesce($2, name),
         phone = coalesce($3, phone),
         language = coalesce($4, language),
         order_mail_enabled = coalesce($5, order_mail_enabled),
         bonus_mail_enabled = coalesce($6, bonus_mail_enabled),
         favorite_pharmacy_id = CASE WHEN $7 THEN $8 ELSE favorite_pharmacy_id END,
         personal_data_consent_at = CASE $9::boolean
           WHEN true THEN coalesce(personal_data_consent_at, $10)
           WHEN false THEN NULL
           ELSE personal_data_consent_at
         END
     WHERE id = $1`,
    [
      userId,
      changes.name,
      changes.phone,
      changes.language,
      changes.orderMailEnabled,
      changes.bonusMailEnabled,
      changes.favoritePharmacyId !== undefined,
      changes.favoritePharmacyId,
      changes.personalDataConsent,
      now,
    ],
  );
}

export function findActivePharmacyId(client, pharmacyId) {
  return queryRow(
    client,
    'SELECT id FROM pharmacies WHERE id = $1 AND active',
    [pharmacyId],
  );
}

export function findUserByEmail(client, email) {
  return queryRow(
    client,
    'SELECT id, email, language FROM users WHERE email = $1',
    [email],
  );
}

export async function deleteUser(client, userId) {
  await queryRows(client, 'DELETE FROM users WHERE id = $1', [userId]);
}
