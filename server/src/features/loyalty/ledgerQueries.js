import { sumBonusAmounts } from '@calendula/domain/bonuses.js';
import {
  getMoscowDate,
  MOSCOW_UTC_OFFSET_MINUTES,
} from '@calendula/domain/moscowTime.js';
import { queryRow, queryRows } from '../../platform/database.js';

export async function getBonusBalance(client, { cardId, now }) {
  const { balance } = await queryRow(
    client,
    `SELECT coalesce(sum(remaining), 0)::bigint AS balance
     FROM bonus_lots
     WHERE card_id = $1 AND remaining > 0 AND expires_on >= $2`,
    [cardId, getMoscowDate(now)],
  );

  return balance;
}

export function insertTransaction(
  client,
  {
    cardId,
    amount,
    type,
    reason,
    orderId,
    purchaseId,
    idempotencyKey,
    expiresOn,
    now,
  },
) {
  return queryRow(
    client,
    `INSERT INTO bonus_transactions (
       card_id, amount, type, reason, order_id, purchase_id, idempotency_key, expires_on, created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING id::text`,
    [
      cardId,
      amount,
      type,
      reason,
      orderId,
      purchaseId,
      idempotencyKey,
      expiresOn,
      now,
    ],
  );
}

export async function creditLot(client, { cardId, amount, expiresOn }) {
  await queryRows(
    client,
    `INSERT INTO bonus_lots (card_id, remaining, expires_on)
     VALUES ($1, $2, $3)
     ON CONFLICT (card_id, expires_on) DO UPDATE SET remaining = bonus_lots.remaining + $2`,
    [cardId, amount, expiresOn],
  );
}

/** Takes up to `amount` from the lots that expire first, and returns how much it took. */
export async function debitLots(
  client,
  { cardId, transactionId, amount, now },
) {
  const debits = await queryRows(
    client,
    `WITH allocation AS (
       SELECT id,
              least(remaining, $3 - (sum(remaining) OVER (ORDER BY expires_on, id) - remaining)) AS amount
       FROM bonus_lots
       WHERE card_id = $1 AND remaining > 0 AND expires_on >= $4
     ), debited AS (
       UPDATE bonus_lots
       SET remaining = remaining - allocation.amount
       FROM allocation
       WHERE bonus_lots.id = allocation.id AND allocation.amount > 0
       RETURNING bonus_lots.id, allocation.amount
     )
     INSERT INTO bonus_lot_debits (transaction_id, lot_id, amount)
     SELECT $2, id, amount FROM debited
     RETURNING amount`,
    [cardId, transactionId, amount, getMoscowDate(now)],
  );

  return sumBonusAmounts(debits);
}

/** Returns an order's payment to those of its lots that have not expired, and returns that amount. */
export async function restoreLots(client, { orderId, now }) {
  const { amount } = await queryRow(
    client,
    `WITH restored AS (
       UPDATE bonus_lots
       SET remaining = remaining + bonus_lot_debits.amount
       FROM bonus_lot_debits
       JOIN bonus_transactions ON bonus_transactions.id = bonus_lot_debits.transaction_id
       WHERE bonus_transactions.order_id = $1
         AND bonus_lots.id = bonus_lot_debits.lot_id
         AND bonus_lots.expires_on >= $2
       RETURNING bonus_lot_debits.amount
     )
     SELECT coalesce(sum(amount), 0)::bigint AS amount FROM restored`,
    [orderId, getMoscowDate(now)],
  );

  return amount;
}

/** Empties each expired lot with a transaction dated at the Moscow midnight when it expired. */
export async function expireLots(client, { cardId, now }) {
  await queryRows(
    client,
    `WITH expired AS (
       SELECT id, remaining, expires_on
       FROM bonus_lots
       WHERE card_id = $1 AND remaining > 0 AND expires_on < $2
     ), emptied AS (
       UPDATE bonus_lots SET remaining = 0 WHERE id IN (SELECT id FROM expired)
     )
     INSERT INTO bonus_transactions (card_id, amount, type, created_at)
     SELECT $1, -remaining, 'expiry', (expires_on + 1)::timestamp AT TIME ZONE make_interval(mins => $3)
     FROM expired`,
    [cardId, getMoscowDate(now), MOSCOW_UTC_OFFSET_MINUTES],
  );
}

export async function addToPaidTotal(client, { cardId, paidKopecks }) {
  await queryRows(
    client,
    'UPDATE loyalty_cards SET paid_total_kopecks = paid_total_kopecks + $2 WHERE id = $1',
    [cardId, paidKopecks],
  );
}
