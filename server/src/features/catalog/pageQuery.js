import { MAX_TOTAL_COUNT } from '@calendula/domain/schemas/products.js';
import { queryRow } from '../../platform/database.js';
import { buildMatchConditions } from './matchSql.js';
import {
  createParameters,
  PRICING_JOINS,
  PRODUCT_COLUMNS,
} from './productSql.js';
import { buildRelevancePage } from './relevanceSql.js';
import { buildNamePage, buildPricePage } from './sortSql.js';
import { buildTextQueries } from './textQuery.js';

// A cursor is `<sort value>_<product id>` of the previous page's last row.
const FIRST_PAGE_CURSOR = `${Number.MIN_SAFE_INTEGER}_0`;

// Each takes a page context, and selects the page's rows as (sort value, id, name).
const PAGE_BUILDERS = {
  relevance: buildRelevancePage,
  name: buildNamePage,
  price: buildPricePage,
  priceDesc: buildPricePage,
};

function buildCursorSql(
  { addValue },
  { cursor = FIRST_PAGE_CURSOR, nameColumn },
) {
  const [sortValue, id] = cursor
    .split('_')
    .map(value => addValue(value, 'bigint'));

  return {
    sortValue,
    id,
    name: `coalesce((SELECT ${nameColumn} FROM products WHERE id = ${id}), '')`,
  };
}

/** Returns the request with the SQL fragments that every page builder uses. */
function createPageContext({ search, filters, sort, cursor, limit, pricing }) {
  const parameters = createParameters(pricing);
  const textQueries = search && buildTextQueries(search);
  const nameColumn = search && sort === 'relevance' ? 'name_key' : 'sort_name';
  const addLimit = search ? parameters.addHiddenValue : parameters.addValue;

  return {
    sort,
    pricing,
    parameters,
    textQueries,
    nameColumn,
    ...buildMatchConditions(parameters, { textQueries, filters, pricing }),
    cursorSql: buildCursorSql(parameters, { cursor, nameColumn }),
    rowLimit: addLimit(limit + 1, 'integer'),
  };
}

/** Counts the matches as `total`, selects the ids of the `page`, and prices only those products. */
function buildStatement(request) {
  const pageContext = createPageContext(request);
  const pageQuery = PAGE_BUILDERS[request.sort](pageContext);

  const text = `
    WITH total AS MATERIALIZED (
      SELECT count(*) AS match_count
      FROM (SELECT FROM products WHERE ${pageContext.scanCondition} LIMIT ${MAX_TOTAL_COUNT}) AS counted
    )
    SELECT
      (SELECT match_count FROM total) AS "totalCount",
      coalesce(json_agg(
        json_build_object('cursor', page.sort_value || '_' || page.id, 'product', product)
        ORDER BY page.sort_value, page.name, page.id
      ), '[]') AS entries
    FROM (${pageQuery}) AS page (sort_value, id, name),
    LATERAL (
      SELECT ${PRODUCT_COLUMNS}
      FROM products ${PRICING_JOINS}
      WHERE products.id = page.id
      OFFSET 0 -- Forces index look-ups, whatever the estimated page size.
    ) AS product
    WHERE (SELECT match_count FROM total) > 0`;
  return { text, values: pageContext.parameters.values };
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
