import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { queryRow, queryRows } from '../../platform/database.js';
import { ApiError } from '../../platform/errors.js';

export const COUPON_COLUMNS = `
  code, title, value,
  discount_type AS "discountType",
  min_total_kopecks AS "minTotalKopecks",
  valid_until AS "validUntil",
  coupons.user_id IS NOT NULL AS personal`;

const SELECT_COUPONS_OF_USER = `
  SELECT ${COUPON_COLUMNS},
         EXISTS (SELECT FROM coupon_redemptions
                 WHERE coupon_redemptions.user_id = $1 AND coupon_code = code) AS used
  FROM coupons`;

/** Returns a general coupon or one of the user's own. `userId` is null for a guest. */
export function findCoupon(client, { code, userId }) {
  return queryRow(
    client,
    `${SELECT_COUPONS_OF_USER}
     WHERE code = $2 AND (user_id IS NULL OR user_id = $1)`,
    [userId, code],
  );
}

export function listCoupons(client, { userId, now }) {
  return queryRows(
    client,
    `${SELECT_COUPONS_OF_USER}
     WHERE valid_until >= $2 AND (user_id = $1 OR (user_id IS NULL AND listed))
     ORDER BY valid_until, position`,
    [userId, getMoscowDate(now)],
  );
}

export async function redeemCoupon(client, { code, userId, orderId }) {
  const redemption = await queryRow(
    client,
    `INSERT INTO coupon_redemptions (user_id, coupon_code, order_id)
     SELECT $1, code, $3 FROM coupons WHERE code = $2 FOR KEY SHARE
     RETURNING order_id`,
    [userId, code, orderId],
  );

  if (!redemption) {
    throw new ApiError(
      422,
      'COUPON_NOT_FOUND',
      'The coupon was deleted during checkout',
    );
  }
}

export async function releaseCoupon(client, orderId) {
  await queryRows(
    client,
    'DELETE FROM coupon_redemptions WHERE order_id = $1',
    [orderId],
  );
}
