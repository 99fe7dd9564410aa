import { queryRow, queryRows } from '../../platform/database.js';

const SELECT_TRANSACTIONS = `
  SELECT entry.id::text, entry.card_id AS "cardId", entry.amount, entry.type, entry.reason,
         entry.order_id AS "orderId", entry.expires_on AS "expiresAt", entry.created_at AS "createdAt",
         (SELECT number::text FROM orders WHERE orders.id = entry.order_id) AS "orderNumber",
         (SELECT pharmacies.address
          FROM pos_purchases
          JOIN pharmacies ON pharmacies.id = pos_purchases.pharmacy_id
          WHERE pos_purchases.id = entry.purchase_id) AS "pharmacyAddress"
  FROM bonus_transactions AS entry`;

/** Sorts by time, not by id, because an expiry is recorded later than it happens. */
export function listTransactions(client, { cardId, cursor, rowCount }) {
  return queryRows(
    client,
    `${SELECT_TRANSACTIONS}
     WHERE entry.card_id = $1
       AND (entry.created_at, entry.id) < (
         coalesce((SELECT created_at FROM bonus_transactions WHERE id = $2 AND card_id = $1), 'infinity'),
         coalesce($2, 0)
       )
     ORDER BY entry.created_at DESC, entry.id DESC
     LIMIT $3`,
    [cardId, cursor, rowCount],
  );
}

export function findTransaction(client, transactionId) {
  return queryRow(client, `${SELECT_TRANSACTIONS} WHERE entry.id = $1`, [
    transactionId,
  ]);
}

export function findTransactionByKey(client, { cardId, idempotencyKey }) {
  return queryRow(
    client,
    `${SELECT_TRANSACTIONS} WHERE entry.card_id = $1 AND entry.idempotency_key = $2`,
    [cardId, idempotencyKey],
  );
}
