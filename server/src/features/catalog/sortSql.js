import {
  buildFinalPriceSql,
  PROMO_PRICE,
  PROMOTED_PRODUCT_IDS,
  STOCK_JOIN,
} from './productSql.js';

export function buildNamePage({
  scanCondition,
  textQueries,
  cursorSql,
  rowLimit,
}) {
  // For a search, OFFSET 0 stops the planner from reading the whole catalog in name order.
  // The sort value is always 0, but a statement must use each of its parameters.
  return `
    SELECT 0 AS sort_value, id, sort_name
    FROM (
      SELECT id, sort_name FROM products WHERE ${scanCondition} ${textQueries ? 'OFFSET 0' : ''}
    ) AS matches
    WHERE 0 >= ${cursorSql.sortValue} AND (sort_name, id) > (${cursorSql.name}, ${cursorSql.id})
    ORDER BY sort_name, id
    LIMIT ${rowLimit}`;
}

export function buildPricePage({ scanCondition, sort, cursorSql, rowLimit }) {
  // The hashed IN skips the promo price look-up for products that are in no promotion.
  const finalPrice = buildFinalPriceSql(
    `CASE WHEN id IN (${PROMOTED_PRODUCT_IDS}) THEN (SELECT price_kopecks FROM ${PROMO_PRICE}) END`,
  );
  // Negation lets a descending sort use the ascending cursor comparison.
  const sign = sort === 'priceDesc' ? '-' : '';

  return `
    SELECT sort_value, id, sort_name
    FROM (
      SELECT ${sign}${finalPrice} AS sort_value, id, sort_name
      FROM products ${STOCK_JOIN}
      WHERE ${scanCondition}
      OFFSET 0 -- Computes the price once for both the condition and the sort.
    ) AS priced
    WHERE (sort_value, sort_name, id) > (${cursorSql.sortValue}, ${cursorSql.name}, ${cursorSql.id})
    ORDER BY sort_value, sort_name, id
    LIMIT ${rowLimit}`;
}
