import { queryRow, queryRows } from '../../platform/database.js';

/** Returns a general coupon or one of the user's own. `userId` is null for a guest. */
export function findCoupon(client, { code, userId }) {
  return queryRow(
    client,
    `SELECT code, title, value,
            discount_type AS "discountType",
            min_total_kopecks AS "minTotalKopecks",
            valid_until AS "validUntil",
            user_id IS NOT NULL AS personal,
            EXISTS (SELECT FROM coupon_redemptions
                    WHERE coupon_redemptions.user_id = $1 AND coupon_code = code) AS used
     FROM coupons
     WHERE code = $2 AND (user_id IS NULL OR user_id = $1)`,
    [userId, code],
  );
}

export async function redeemCoupon(client, { code, userId, orderId }) {
  await queryRows(
    client,
    'INSERT INTO coupon_redemptions (user_id, coupon_code, order_id) VALUES ($1, $2, $3)',
    [userId, code, orderId],
  );
}

export async function releaseCoupon(client, orderId) {
  await queryRows(
    client,
    'DELETE FROM coupon_redemptions WHERE order_id = $1',
    [orderId],
  );
}
