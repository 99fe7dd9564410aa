import { queryRow, queryRows } from '../../platform/database.js';
import { COUPON_COLUMNS } from './queries.js';

const SELECT_COUPONS = `
  SELECT position::text AS id, ${COUPON_COLUMNS}, listed, loyalty_cards.barcode AS "cardBarcode",
         EXISTS (SELECT FROM coupon_redemptions WHERE coupon_code = code) AS used,
         (SELECT count(*) FROM coupon_redemptions WHERE coupon_code = code) AS "redemptionCount"
  FROM coupons
  LEFT JOIN loyalty_cards USING (user_id)`;

function toCouponParameters(coupon) {
  return [
    coupon.code,
    coupon.title,
    coupon.discountType,
    coupon.value,
    coupon.minTotalKopecks,
    coupon.validUntil,
    coupon.listed,
    coupon.userId,
  ];
}

export function listStaffCoupons(client, { query, cursor, rowCount }) {
  return queryRows(
    client,
    `${SELECT_COUPONS}
     WHERE strpos(code, $1) > 0 AND position < $2
     ORDER BY position DESC
     LIMIT $3`,
    [query, cursor ?? Number.MAX_SAFE_INTEGER, rowCount],
  );
}

export function lockCoupon(client, code) {
  return queryRow(
    client,
    `${SELECT_COUPONS} WHERE code = $1 FOR NO KEY UPDATE OF coupons`,
    [code],
  );
}

export function findStaffCoupon(client, code) {
  return queryRow(client, `${SELECT_COUPONS} WHERE code = $1`, [code]);
}

/** Returns null if the code is taken. */
export function insertCoupon(client, coupon) {
  return queryRow(
    client,
    `INSERT INTO coupons (code, title, discount_type, value, min_total_kopecks, valid_until, listed, user_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (code) DO NOTHING
     RETURNING position::text AS id`,
    toCouponParameters(coupon),
  );
}

export async function updateCoupon(client, coupon) {
  await queryRows(
    client,
    `UPDATE coupons
     SET title = $2, discount_type = $3, value = $4, min_total_kopecks = $5,
         valid_until = $6, listed = $7, user_id = $8
     WHERE code = $1`,
    toCouponParameters(coupon),
  );
}

export async function deleteCoupon(client, code) {
  await queryRows(client, 'DELETE FROM coupons WHERE code = $1', [code]);
}
