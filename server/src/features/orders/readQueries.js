import { queryRow, queryRows } from '../../platform/database.js';

// History is sorted by status: the order_status enum is declared in chronological order.
const ORDER_COLUMNS = `
  id, number::text, type, status, address,
  user_id AS "userId",
  customer_name AS "customerName",
  customer_phone AS "customerPhone",
  pharmacy_id::text AS "pharmacyId",
  pharmacy_name AS "pharmacyName",
  pharmacy_address AS "pharmacyAddress",
  address_id AS "addressId",
  slot_start AS "slotStart",
  coupon_code AS "couponCode",
  subtotal_kopecks AS "subtotalKopecks",
  savings_kopecks AS "savingsKopecks",
  discount_kopecks AS "discountKopecks",
  bonus_spent AS "bonusSpent",
  total_kopecks AS "totalKopecks",
  bonus_accrual AS "bonusAccrual",
  pickup_code AS "pickupCode",
  ready_until AS "readyUntil",
  cancellation_reason AS "cancellationReason",
  created_at AS "createdAt",
  (SELECT json_agg(line)
   FROM (SELECT product_id::text AS "productId", qty, products.sku, products.images,
                order_lines.name, order_lines.form, order_lines.dosage, order_lines.rx,
                order_lines.pack_size AS "packSize",
                order_lines.price_kopecks AS "priceKopecks",
                regular_price_kopecks AS "regularPriceKopecks"
         FROM order_lines
         JOIN products ON products.id = product_id
         WHERE order_id = orders.id
         ORDER BY line_index) AS line) AS lines,
  (SELECT json_agg(step)
   FROM (SELECT history.status,
                to_char(history.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt"
         FROM order_status_history AS history
         WHERE order_id = orders.id
         ORDER BY history.status) AS step) AS history`;

const FILTER_COLUMNS = {
  userId: 'user_id',
  pharmacyId: 'pharmacy_id',
  status: 'status',
  number: 'number',
  customerPhone: 'customer_phone',
};

export function findOrder(client, orderId) {
  return queryRow(client, `SELECT ${ORDER_COLUMNS} FROM orders WHERE id = $1`, [
    orderId,
  ]);
}

/** Reads `limit + 1` orders. `filters` has keys of FILTER_COLUMNS; an undefined value does not filter. */
export function listOrders(client, { filters, active, sort, cursor, limit }) {
  const values = [limit + 1];
  const addParameter = value => `$${values.push(value)}`;
  const [direction, cursorOperator] =
    sort === 'oldest' ? ['ASC', '>'] : ['DESC', '<'];

  const conditions = Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${FILTER_COLUMNS[key]} = ${addParameter(value)}`);
  if (active !== undefined) {
    // A literal, so that the prepared plan can use the partial indexes.
    conditions.push(active ? 'active' : 'NOT active');
  }
  if (cursor) {
    conditions.push(`number ${cursorOperator} ${addParameter(cursor)}`);
  }

  return queryRows(
    client,
    `SELECT ${ORDER_COLUMNS}
     FROM orders
     WHERE ${conditions.join(' AND ') || 'true'}
     ORDER BY orders.number ${direction}
     LIMIT $1`,
    values,
  );
}

export function getCheckoutState(client, { userId, idempotencyKey }) {
  return queryRow(
    client,
    `SELECT name, phone, personal_data_consent_at IS NOT NULL AS "personalDataConsent",
            (SELECT id FROM orders WHERE user_id = $1 AND idempotency_key = $2) AS "existingOrderId",
            (SELECT count(*) FROM orders WHERE user_id = $1 AND active) AS "activeOrderCount"
     FROM users
     WHERE id = $1`,
    [userId, idempotencyKey],
  );
}

export async function hasActiveOrders(client, userId) {
  return Boolean(
    await queryRow(
      client,
      'SELECT id FROM orders WHERE user_id = $1 AND active LIMIT 1',
      [userId],
    ),
  );
}
