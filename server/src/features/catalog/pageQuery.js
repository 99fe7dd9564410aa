import { MAX_TOTAL_COUNT } from '@calendula/domain/schemas/products.js';
import { createTextKey } from '@calendula/domain/search/words.js';
import { queryRow } from '../../platform/database.js';
import {
  buildFinalPriceSql,
  createParameters,
  IS_IN_STOCK_ANYWHERE,
  IS_IN_STOCK_AT_PHARMACY,
  PHARMACY_PRODUCT_IDS,
  PRICING_JOINS,
  PRODUCT_COLUMNS,
  PROMO_PRICE,
  PROMOTED_PRODUCT_IDS,
  STOCK_JOIN,
} from './productSql.js';
import { buildTextQueries } from './textQuery.js';

function buildConditions(
  { add, addHidden },
  { textQueries, filters, pricing },
) {
  const {
    namePrefix,
    productIds,
    categoryIds,
    rx,
    inStock,
    promoted,
    promotionId,
  } = filters;

  return [
    'active',
    textQueries &&
      `search_vector @@ ${addHidden(textQueries.indexed, 'tsquery')}`,
    // IS TRUE keeps the condition out of the index scan.
    textQueries &&
      `(search_vector @@ ${addHidden(textQueries.allTerms, 'tsquery')}) IS TRUE`,
    namePrefix && `sort_name ^@ ${add(namePrefix, 'text')}`,
    productIds && `id = ANY(${add(productIds, 'integer[]')})`,
    categoryIds && `category_id = ANY(${add(categoryIds, 'integer[]')})`,
    rx !== undefined && `rx = ${add(rx, 'boolean')}`,
    inStock &&
      (pricing.pharmacyId
        ? `id IN (${PHARMACY_PRODUCT_IDS})`
        : IS_IN_STOCK_ANYWHERE),
    promoted && `id IN (${PROMOTED_PRODUCT_IDS})`,
    promotionId &&
      `id IN (${PROMOTED_PRODUCT_IDS} AND promotion_id = ${add(promotionId, 'integer')})`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

// A relevance rank has three digits: the matched field, availability, and the position in the name.
function buildRankColumns({ add }, { search: { words }, textQueries }) {
  const { wholeWordsInName, allInName, someInName, someInIngredient } =
    textQueries;
  const matchQuery = query => `search_vector @@ ${add(query, 'tsquery')}`;

  return `
    CASE
      WHEN name_key = ${add(createTextKey(words), 'text')} THEN 0
      WHEN ${matchQuery(allInName)} THEN 100
      WHEN ${matchQuery(someInName)} THEN 200
      WHEN ${matchQuery(someInIngredient)} THEN 300
      ELSE 400
    END AS field_rank,
    CASE WHEN ${matchQuery(wholeWordsInName)} THEN 0 ELSE 1 END
      + CASE WHEN sort_name ^@ ${add(words[0], 'text')} THEN 0 ELSE 2 END AS position_rank`;
}

/**
 * Reads one segment (a field rank and an availability) after another until the page is full,
 * so stock is looked up for few of the matches. LATERAL keeps the order of the segments.
 */
function buildRelevancePage({ search, pricing, after, rowLimit }) {
  const rank = 'field_rank + stock_rank + position_rank';

  return `
    SELECT found.sort_value, found.sort_name, found.id
    FROM (
      SELECT field_rank, stock_rank
      FROM (${search ? 'SELECT DISTINCT field_rank FROM matches' : 'SELECT 0 AS field_rank'}) AS fields,
           generate_series(${pricing.pharmacyId ? 0 : 10}, 20, 10) AS stock_rank
      WHERE field_rank + stock_rank + 10 > ${after.sortValue}
      ORDER BY field_rank, stock_rank
    ) AS segment,
    LATERAL (
      SELECT sort_value, sort_name, id
      FROM (
        SELECT ${rank} AS sort_value, sort_name, id
        FROM matches
        WHERE field_rank = segment.field_rank
          AND ${rank} >= ${after.sortValue}
          AND (sort_name, id) > (
            CASE WHEN ${rank} = ${after.sortValue} THEN ${after.sortName} ELSE '' END,
            CASE WHEN ${rank} = ${after.sortValue} THEN ${after.id} ELSE 0 END
          )
        ORDER BY position_rank, sort_name, id
        OFFSET 0 -- Keeps the stock condition above the sort.
      ) AS products
      WHERE CASE stock_rank
        WHEN 0 THEN ${IS_IN_STOCK_AT_PHARMACY}
        WHEN 10 THEN NOT ${IS_IN_STOCK_AT_PHARMACY} AND ${IS_IN_STOCK_ANYWHERE}
        ELSE NOT ${IS_IN_STOCK_ANYWHERE}
      END
      LIMIT ${rowLimit}
    ) AS found
    LIMIT ${rowLimit}`;
}

function buildNamePage({ after, rowLimit }) {
  return `
    SELECT 0 AS sort_value, sort_name, id
    FROM matches
    WHERE 0 >= ${after.sortValue} AND (sort_name, id) > (${after.sortName}, ${after.id})
    ORDER BY sort_name, id
    LIMIT ${rowLimit}`;
}

function buildPricePage({ sort, after, rowLimit }) {
  // One hash look-up spares most rows the search for a promo price.
  const finalPrice = buildFinalPriceSql(
    `CASE WHEN id IN (${PROMOTED_PRODUCT_IDS}) THEN (SELECT price_kopecks FROM ${PROMO_PRICE}) END`,
  );

  return `
    SELECT sort_value, sort_name, id
    FROM (
      SELECT ${sort === 'priceDesc' ? '-' : ''}${finalPrice} AS sort_value, sort_name, id
      FROM matches AS products
      ${STOCK_JOIN}
      OFFSET 0 -- Computes the price once for both the condition and the sort.
    ) AS priced
    WHERE (sort_value, sort_name, id) > (${after.sortValue}, ${after.sortName}, ${after.id})
    ORDER BY sort_value, sort_name, id
    LIMIT ${rowLimit}`;
}

const PAGE_BUILDERS = {
  relevance: buildRelevancePage,
  name: buildNamePage,
  price: buildPricePage,
  priceDesc: buildPricePage,
};

function buildCursorSql({ add }, cursor = `${Number.MIN_SAFE_INTEGER}_0`) {
  const [sortValue, id] = cursor.split('_').map(value => add(value, 'bigint'));

  return {
    sortValue,
    sortName: `coalesce((SELECT sort_name FROM products WHERE id = ${id}), '')`,
    id,
  };
}

function buildStatement(request) {
  const { search, sort, cursor, limit, pricing } = request;
  const textQueries = search && buildTextQueries(search);
  const parameters = createParameters(pricing);

  const page = PAGE_BUILDERS[sort]({
    ...request,
    after: buildCursorSql(parameters, cursor),
    rowLimit: (search ? parameters.addHidden : parameters.add)(
      limit + 1,
      'integer',
    ),
  });
  const rankColumns =
    search && sort === 'relevance'
      ? buildRankColumns(parameters, { search, textQueries })
      : '0 AS field_rank, 0 AS position_rank';

  const text = `
    WITH matches AS ${search ? 'MATERIALIZED' : 'NOT MATERIALIZED'} (
      SELECT id, sort_name, price_kopecks, ${rankColumns}
      FROM products
      WHERE ${buildConditions(parameters, { ...request, textQueries })}
    )
    SELECT
      (SELECT count(*) FROM (SELECT FROM matches LIMIT ${MAX_TOTAL_COUNT}) AS counted) AS "totalCount",
      coalesce(json_agg(
        json_build_object('cursor', page.sort_value || '_' || page.id, 'product', product)
        ORDER BY page.sort_value, page.sort_name, page.id
      ), '[]') AS entries
    FROM (${page}) AS page,
    LATERAL (
      SELECT ${PRODUCT_COLUMNS}
      FROM products ${PRICING_JOINS}
      WHERE products.id = page.id
      OFFSET 0 -- Forces index look-ups, whatever the estimated page size.
    ) AS product`;
  return { text, values: parameters.values };
}

/** Returns `totalCount` and up to `limit + 1` `entries` of `{cursor, product}`. */
export async function readProductPage(client, request) {
  const { text, values } = buildStatement(request);

  if (request.search) {
    return queryRow(client, text, values);
  }
  // The best index depends on the size of the category, so each request is planned anew.
  const { rows } = await client.query(text, values);
  return rows[0];
}
