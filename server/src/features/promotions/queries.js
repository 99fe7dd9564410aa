import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { queryRow, queryRows } from '../../platform/database.js';

export const PROMOTION_COLUMNS = `
  promotions.id::text, title, description, image, starts_on AS "startsAt", ends_on AS "endsAt",
  promotions.user_id IS NOT NULL AS personal`;

// $1 is the customer (NULL for a guest), and $2 the Moscow date.
const SELECT_CURRENT_PROMOTIONS = `
  SELECT ${PROMOTION_COLUMNS}, offer.product_ids AS "productIds",
         offer.max_discount_percent AS "maxDiscountPercent"
  FROM promotions,
  LATERAL (
    SELECT coalesce(array_agg(products.id::text ORDER BY products.id), '{}') AS product_ids,
           greatest(
             max((price_kopecks - promo_price_kopecks) * 100 / nullif(price_kopecks, 0)), 0
           ) AS max_discount_percent
    FROM promotion_products
    JOIN products ON products.id = promotion_products.product_id
    WHERE promotion_id = promotions.id AND products.active
  ) AS offer
  WHERE (user_id IS NULL OR user_id = $1) AND $2 BETWEEN starts_on AND ends_on`;

export function listCurrentPromotions(client, { userId, now }) {
  return queryRows(
    client,
    `${SELECT_CURRENT_PROMOTIONS} ORDER BY personal DESC, ends_on, promotions.id`,
    [userId, getMoscowDate(now)],
  );
}

export function findCurrentPromotion(client, { promotionId, userId, now }) {
  return queryRow(
    client,
    `${SELECT_CURRENT_PROMOTIONS} AND promotions.id = $3`,
    [userId, getMoscowDate(now), promotionId],
  );
}
