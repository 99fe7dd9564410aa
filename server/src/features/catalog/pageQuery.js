import { MAX_TOTAL_COUNT } from '@calendula/domain/schemas/products.js';
import { queryRow } from '../../platform/database.js';
import { buildMatchConditions } from './matchSql.js';
import {
  buildFinalPriceSql,
  createParameters,
  PRICING_JOINS,
  PRODUCT_COLUMNS,
  PROMO_PRICE,
  PROMOTED_PRODUCT_IDS,
  STOCK_JOIN,
} from './productSql.js';
import { buildRelevancePage } from './relevanceSql.js';
import { buildTextQueries } from './textQuery.js';

const FIRST_PAGE_CURSOR = `${Number.MIN_SAFE_INTEGER}_0`;

function buildNamePage({ scanCondition, textQueries, after, rowLimit }) {
  // For a search, OFFSET 0 stops the planner from reading the whole catalog in name order.
  return `
    SELECT 0 AS sort_value, id, sort_name
    FROM (
      SELECT id, sort_name FROM products WHERE ${scanCondition} ${textQueries ? 'OFFSET 0' : ''}
    ) AS matches
    WHERE 0 >= ${after.sortValue} AND (sort_name, id) > (${after.name}, ${after.id})
    ORDER BY sort_name, id
    LIMIT ${rowLimit}`;
}

function buildPricePage({ scanCondition, sort, after, rowLimit }) {
  // One hash look-up spares most rows the search for a promo price.
  const finalPrice = buildFinalPriceSql(
    `CASE WHEN id IN (${PROMOTED_PRODUCT_IDS}) THEN (SELECT price_kopecks FROM ${PROMO_PRICE}) END`,
  );

  return `
    SELECT sort_value, id, sort_name
    FROM (
      SELECT ${sort === 'priceDesc' ? '-' : ''}${finalPrice} AS sort_value, id, sort_name
      FROM products ${STOCK_JOIN}
      WHERE ${scanCondition}
      OFFSET 0 -- Computes the price once for both the condition and the sort.
    ) AS priced
    WHERE (sort_value, sort_name, id) > (${after.sortValue}, ${after.name}, ${after.id})
    ORDER BY sort_value, sort_name, id
    LIMIT ${rowLimit}`;
}

// Each selects a page as (sort value, id, name).
const PAGE_BUILDERS = {
  relevance: buildRelevancePage,
  name: buildNamePage,
  price: buildPricePage,
  priceDesc: buildPricePage,
};

function buildCursorSql({ add }, { cursor = FIRST_PAGE_CURSOR, nameColumn }) {
  const [sortValue, id] = cursor.split('_').map(value => add(value, 'bigint'));

  return {
    sortValue,
    id,
    name: `coalesce((SELECT ${nameColumn} FROM products WHERE id = ${id}), '')`,
  };
}

function buildStatement({ search, filters, sort, cursor, limit, pricing }) {
  const parameters = createParameters(pricing);
  const textQueries = search && buildTextQueries(search);
  const conditions = buildMatchConditions(parameters, {
    textQueries,
    filters,
    pricing,
  });
  const nameColumn = search && sort === 'relevance' ? 'name_key' : 'sort_name';
  const addLimit = search ? parameters.addHidden : parameters.add;

  const page = PAGE_BUILDERS[sort]({
    ...conditions,
    parameters,
    textQueries,
    pricing,
    sort,
    nameColumn,
    after: buildCursorSql(parameters, { cursor, nameColumn }),
    rowLimit: addLimit(limit + 1, 'integer'),
  });

  const text = `
    WITH total AS MATERIALIZED (
      SELECT count(*) AS match_count
      FROM (SELECT FROM products WHERE ${conditions.scanCondition} LIMIT ${MAX_TOTAL_COUNT}) AS counted
    )
    SELECT
      (SELECT match_count FROM total) AS "totalCount",
      coalesce(json_agg(
        json_build_object('cursor', page.sort_value || '_' || page.id, 'product', product)
        ORDER BY page.sort_value, page.name, page.id
      ), '[]') AS entries
    FROM (${page}) AS page (sort_value, id, name),
    LATERAL (
      SELECT ${PRODUCT_COLUMNS}
      FROM products ${PRICING_JOINS}
      WHERE products.id = page.id
      OFFSET 0 -- Forces index look-ups, whatever the estimated page size.
    ) AS product
    WHERE (SELECT match_count FROM total) > 0`;
  return { text, values: parameters.values };
}

// Without search text, the best index depends on the size of the category. Rare combinations
// are not prepared either, since each plan stays in the memory of every connection.
function isPlanReusable({ search, sort, filters }) {
  return (
    search && sort === 'relevance' && !filters.promoted && !filters.promotionId
  );
}

/** Returns `totalCount` and up to `limit + 1` `entries` of `{cursor, product}`. */
export async function readProductPage(client, request) {
  const { text, values } = buildStatement(request);

  if (isPlanReusable(request)) {
    return queryRow(client, text, values);
  }
  const { rows } = await client.query(text, values);
  return rows[0];
}
