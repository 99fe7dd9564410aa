import { queryRow } from '../../platform/database.js';

const PURCHASE_COLUMNS = `
  id::text, card_id AS "cardId", pharmacy_id::text AS "pharmacyId", receipt_id AS "receiptId",
  subtotal_kopecks AS "subtotalKopecks", bonus_spent AS "bonusSpent", total_kopecks AS "totalKopecks",
  bonus_accrual AS "bonusAccrual", balance, created_at AS "createdAt"`;

export function findPurchase(client, { pharmacyId, receiptId }) {
  return queryRow(
    client,
    `SELECT ${PURCHASE_COLUMNS} FROM pos_purchases WHERE pharmacy_id = $1 AND receipt_id = $2`,
    [pharmacyId, receiptId],
  );
}

/** Returns null if the pharmacy has already reported the receipt. */
export function insertPurchase(
  client,
  { cardId, pharmacyId, receiptId, totals, balance, now },
) {
  return queryRow(
    client,
    `INSERT INTO pos_purchases (
       card_id, pharmacy_id, receipt_id, subtotal_kopecks, bonus_spent, total_kopecks,
       bonus_accrual, balance, created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (pharmacy_id, receipt_id) DO NOTHING
     RETURNING ${PURCHASE_COLUMNS}`,
    [
      cardId,
      pharmacyId,
      receiptId,
      totals.subtotalKopecks,
      totals.bonusSpent,
      totals.totalKopecks,
      totals.bonusAccrual,
      balance,
      now,
    ],
  );
}
