import { queryRow, queryRows } from '../../platform/database.js';

/** Inserts a placed order with its lines and first history row, and returns its id. */
export async function insertOrder(
  client,
  {
    userId,
    idempotencyKey,
    customer,
    type,
    pharmacy,
    address,
    slotStart,
    pickupCode,
    quote,
    now,
  },
) {
  const { id } = await queryRow(
    client,
    `WITH new_order AS (
       INSERT INTO orders (
         status, user_id, idempotency_key, customer_name, customer_phone, type,
         pharmacy_id, pharmacy_name, pharmacy_address, address_id, address, slot_start, pickup_code,
         coupon_code, subtotal_kopecks, savings_kopecks, discount_kopecks, bonus_spent,
         total_kopecks, bonus_accrual, created_at
       )
       VALUES (
         'placed', $1, $2, $3, $4, $5,
         $6, $7, $8, $9, $10::jsonb - 'id' - 'userId', $11, $12,
         $13, $14, $15, $16, $17,
         $18, $19, $20
       )
       RETURNING id
     ), new_lines AS (
       INSERT INTO order_lines (
         order_id, line_index, product_id, qty, price_kopecks, regular_price_kopecks,
         name, form, dosage, pack_size, rx
       )
       SELECT new_order.id, line.ordinality, "productId", qty, "priceKopecks", "regularPriceKopecks",
              name, form, dosage, "packSize", rx
       FROM new_order,
       ROWS FROM (json_to_recordset($21) AS (
         "productId" integer, qty integer, "priceKopecks" bigint, "regularPriceKopecks" bigint,
         name text, form text, dosage text, "packSize" text, rx boolean
       )) WITH ORDINALITY AS line
     )
     INSERT INTO order_status_history (order_id, status, actor, created_at)
     SELECT id, 'placed', 'customer', $20 FROM new_order
     RETURNING order_id AS id`,
    [
      userId,
      idempotencyKey,
      customer.name,
      customer.phone,
      type,
      pharmacy.id,
      pharmacy.name,
      pharmacy.address,
      address?.id,
      address,
      slotStart,
      pickupCode,
      quote.coupon?.code,
      quote.subtotalKopecks,
      quote.savingsKopecks,
      quote.discountKopecks,
      quote.bonusSpent,
      quote.totalKopecks,
      quote.bonusAccrual,
      now,
      JSON.stringify(quote.lines),
    ],
  );

  return id;
}

export function lockOrder(client, orderId) {
  return queryRow(
    client,
    `SELECT id, user_id AS "userId", pharmacy_id::text AS "pharmacyId"
     FROM orders
     WHERE id = $1
     FOR NO KEY UPDATE`,
    [orderId],
  );
}

export function claimOverdueOrder(client, now) {
  return queryRow(
    client,
    `SELECT id
     FROM orders
     WHERE status = 'ready' AND ready_until < $1
     ORDER BY ready_until
     LIMIT 1
     FOR NO KEY UPDATE SKIP LOCKED`,
    [now],
  );
}

export async function updateOrderStatus(
  client,
  { orderId, status, actor, staffId, readyUntil, reason, now },
) {
  await queryRows(
    client,
    `WITH updated AS (
       UPDATE orders
       SET status = $2::order_status,
           ready_until = coalesce($5, ready_until),
           cancellation_reason = $6,
           bonus_accrual = CASE WHEN $2::order_status IN ('cancelled', 'expired') THEN 0 ELSE bonus_accrual END
       WHERE id = $1
     )
     INSERT INTO order_status_history (order_id, status, actor, staff_id, created_at)
     VALUES ($1, $2, $3, $4, $7)`,
    [orderId, status, actor, staffId, readyUntil, reason, now],
  );
}

export function claimActiveOrder(client, userId) {
  return queryRow(
    client,
    'SELECT id FROM orders WHERE user_id = $1 AND active LIMIT 1 FOR NO KEY UPDATE',
    [userId],
  );
}

/** A coupon's code and a cancellation reason are free text that may name the customer. */
export async function anonymizeOrders(client, userId) {
  await queryRows(
    client,
    `UPDATE orders
     SET user_id = NULL, idempotency_key = NULL, customer_name = NULL, customer_phone = NULL,
         address_id = NULL, address = NULL, pickup_code = NULL, coupon_code = NULL,
         cancellation_reason = NULL
     WHERE user_id = $1`,
    [userId],
  );
}
