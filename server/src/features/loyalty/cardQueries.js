import { BONUS_EXPIRING_WINDOW_DAYS } from '@calendula/domain/bonuses.js';
import { addDays, getMoscowDate } from '@calendula/domain/moscowTime.js';
import { queryRow, queryRows } from '../../platform/database.js';

/** Locks a customer's card, which serializes their checkouts and every change of their balance. */
export function lockCardOfUser(client, userId) {
  return queryRow(
    client,
    'SELECT id FROM loyalty_cards WHERE user_id = $1 FOR NO KEY UPDATE',
    [userId],
  );
}

export function findCardOfUser(client, userId) {
  return queryRow(client, 'SELECT id FROM loyalty_cards WHERE user_id = $1', [
    userId,
  ]);
}

export function findCardByBarcode(client, barcode) {
  return queryRow(
    client,
    'SELECT id, user_id AS "userId" FROM loyalty_cards WHERE barcode = $1',
    [barcode],
  );
}

export function lockCardByBarcode(client, barcode) {
  return queryRow(
    client,
    'SELECT id FROM loyalty_cards WHERE barcode = $1 FOR NO KEY UPDATE',
    [barcode],
  );
}

export function findCardWithBalance(client, { cardId, now }) {
  const today = getMoscowDate(now);

  return queryRow(
    client,
    `SELECT id, user_id AS "userId", barcode, paid_total_kopecks AS "paidTotalKopecks",
            lots.balance, lots.expiring AS "expiringBonuses"
     FROM loyalty_cards, (
       SELECT coalesce(sum(remaining), 0)::bigint AS balance,
              coalesce(
                json_agg(json_build_object('amount', remaining, 'expiresAt', expires_on) ORDER BY expires_on)
                  FILTER (WHERE expires_on <= $3),
                '[]'
              ) AS expiring
       FROM bonus_lots
       WHERE card_id = $1 AND remaining > 0 AND expires_on >= $2
     ) AS lots
     WHERE id = $1`,
    [cardId, today, addDays(today, BONUS_EXPIRING_WINDOW_DAYS)],
  );
}

/** Inserts nothing if the user has a card or the barcode is taken. */
export async function insertCard(client, { userId, barcode }) {
  await queryRows(
    client,
    `INSERT INTO loyalty_cards (user_id, barcode)
     VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [userId, barcode],
  );
}
