import { randomInt } from 'node:crypto';
import { calculateCheckDigit } from '@calendula/domain/barcodes.js';
import {
  BONUS_EXPIRING_WINDOW_DAYS,
  getLoyaltyTier,
} from '@calendula/domain/bonuses.js';
import { addDays, getMoscowDate } from '@calendula/domain/moscowTime.js';
import { queryRow, queryRows } from '../../platform/database.js';
import { assertFound } from '../../platform/errors.js';

// GS1 reserves the prefix 2 for use inside one company.
function generateCardBarcode() {
  const digits = String(randomInt(200_000_000_000, 300_000_000_000));

  return digits + calculateCheckDigit(digits);
}

/** Locks a customer's card, which serializes their checkouts and every change of their balance. */
export function lockCardOfUser(client, userId) {
  return queryRow(
    client,
    'SELECT id FROM loyalty_cards WHERE user_id = $1 FOR NO KEY UPDATE',
    [userId],
  );
}

export async function lockCardByBarcode(client, barcode) {
  const card = await queryRow(
    client,
    'SELECT id FROM loyalty_cards WHERE barcode = $1 FOR NO KEY UPDATE',
    [barcode],
  );

  return assertFound(card, 'CARD_NOT_FOUND');
}

/** Returns the card's `id` and `userId`. */
export async function resolveCardBarcode(client, barcode) {
  const card = await queryRow(
    client,
    'SELECT id, user_id AS "userId" FROM loyalty_cards WHERE barcode = $1',
    [barcode],
  );

  return assertFound(card, 'CARD_NOT_FOUND');
}

export async function getCard(client, { cardId, now }) {
  const today = getMoscowDate(now);
  const card = await queryRow(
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
  assertFound(card, 'CARD_NOT_FOUND');

  const { tier, discountPercent } = getLoyaltyTier(card.paidTotalKopecks);
  return { ...card, tier, discountPercent };
}

export async function ensureCard(client, userId) {
  // Repeats only if the random barcode is taken.
  while (
    !(await queryRow(
      client,
      'SELECT id FROM loyalty_cards WHERE user_id = $1',
      [userId],
    ))
  ) {
    await queryRows(
      client,
      `INSERT INTO loyalty_cards (user_id, barcode)
       VALUES ($1, $2)
       ON CONFLICT DO NOTHING`,
      [userId, generateCardBarcode()],
    );
  }
}
