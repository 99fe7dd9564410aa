import { getMoscowDate } from '@calendula/domain/moscowTime.js';

// SQL fragments for statements whose first parameters are those of `listPricingValues`.
// A parameter in a subquery is hidden from the planner, which therefore reuses one generic plan.
// Planning these statements takes several times as long as running them.

const INACTIVE_PHARMACY_IDS =
  'ARRAY(SELECT id FROM pharmacies WHERE NOT active)';
const PHARMACY_ID = `(SELECT $1::integer WHERE $1 <> ALL(${INACTIVE_PHARMACY_IDS}))`;
export const USER_ID = '(SELECT $2::uuid)';
const TODAY = '(SELECT $3::date)';
const DISCOUNT_PERCENT = '$4::integer';

export function listPricingValues({ pharmacyId, user, now }) {
  return [pharmacyId, user?.id, getMoscowDate(now), user?.discountPercent ?? 0];
}

/** Collects the parameters of a statement that is composed from optional parts. */
export function createParameters(pricing) {
  const values = listPricingValues(pricing);
  const addValue = (value, type) => `$${values.push(value)}::${type}`;

  return {
    values,
    addValue,
    addHiddenValue: (value, type) => `(SELECT ${addValue(value, type)})`,
  };
}

// These are scalar subqueries because the planner may run EXISTS by hashing all the stock rows.
export const IS_IN_STOCK_AT_PHARMACY = `(
  SELECT qty > 0
  FROM available_stock
  WHERE pharmacy_id = ${PHARMACY_ID} AND product_id = products.id
) IS TRUE`;

export const IS_IN_STOCK_ANYWHERE = `(
  SELECT true
  FROM available_stock
  WHERE product_id = products.id
    AND qty > 0
    AND pharmacy_id <> ALL(${INACTIVE_PHARMACY_IDS})
  LIMIT 1
) IS TRUE`;

export const PHARMACY_PRODUCT_IDS = `
  SELECT product_id FROM available_stock WHERE pharmacy_id = ${PHARMACY_ID} AND qty > 0`;

export const PROMOTED_PRODUCT_IDS = `
  SELECT product_id
  FROM promotions
  JOIN promotion_products ON promotion_id = promotions.id
  WHERE ${TODAY} BETWEEN starts_on AND ends_on
    AND (user_id IS NULL OR user_id = ${USER_ID})`;

export const PROMO_PRICE = `find_promo_price(products.id, $2::uuid, $3::date)`;

export const STOCK_JOIN = `
  LEFT JOIN available_stock AS stock
    ON stock.pharmacy_id = ${PHARMACY_ID} AND stock.product_id = products.id`;

export const PRICING_JOINS = `${STOCK_JOIN}
  LEFT JOIN ${PROMO_PRICE} AS promo
    ON promo.price_kopecks < coalesce(stock.price_kopecks, products.price_kopecks)`;

const REGULAR_PRICE = 'coalesce(stock.price_kopecks, products.price_kopecks)';

export function buildFinalPriceSql(promoPrice = 'promo.price_kopecks') {
  return `calculate_line_price(${REGULAR_PRICE}, ${DISCOUNT_PERCENT}, ${promoPrice})`;
}

export const PRODUCT_COLUMNS = `
  products.id::text, sku, name, manufacturer, active_ingredient AS "activeIngredient",
  form, dosage, pack_size AS "packSize", category_id::text AS "categoryId",
  rx, pickup_only AS "pickupOnly", description, images,
  ARRAY(
    SELECT CASE
      WHEN barcode ^@ '000000' THEN right(barcode, 8)
      WHEN barcode ^@ '0' THEN right(barcode, 13)
      ELSE barcode
    END
    FROM unnest(barcodes) AS barcode
  ) AS ean,
  ${REGULAR_PRICE} AS "priceKopecks",
  promo.price_kopecks AS "promoPriceKopecks",
  promo.ends_on AS "promoEndsAt",
  ${buildFinalPriceSql()} AS "finalPriceKopecks",
  CASE WHEN $1::integer IS NOT NULL THEN coalesce(stock.qty, 0) END AS "availableQty",
  (stock.qty > 0) IS TRUE OR ${IS_IN_STOCK_ANYWHERE} AS "inStockAnywhere"`;
