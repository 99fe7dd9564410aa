import { parseScannedCode } from '@calendula/domain/barcodes.js';
import { createTextKey, splitWords } from '@calendula/domain/search/words.js';
import { createPage } from '../../platform/paging.js';
import { correctQuery } from './correction.js';
import { readProductPage } from './pageQuery.js';
import { listCategorySubtreeIds, listProductIdsByCode } from './queries.js';
import { buildBarcodeQuery } from './textQuery.js';

const EMPTY_RESULT = { entries: [], totalCount: 0 };
const SKU_PATTERN = /^(?=.*\d)[\p{L}\d._/-]+$/u;

function listCodeMatches(client, query) {
  const gtin = parseScannedCode(query);
  const sku = SKU_PATTERN.test(query) ? query : null;

  return gtin || sku
    ? listProductIdsByCode(client, {
        barcodeQuery: gtin && buildBarcodeQuery(gtin),
        sku,
      })
    : [];
}

/** Joins words as they are written: `магне б6`, `3%`. */
function formatQuery(words) {
  return words.join(' ').replace(/(?<= \p{L}) (?=\d)| (?=%)/gu, '');
}

async function searchText(client, query, request) {
  const words = splitWords(query);
  if (words.length === 0) {
    return EMPTY_RESULT;
  }

  const result = await readProductPage(client, {
    ...request,
    search: { words },
  });
  const search = result.totalCount === 0 && (await correctQuery(client, query));
  if (!search) {
    return result;
  }

  const isCorrected = createTextKey(search.words) !== createTextKey(words);
  return {
    ...(await readProductPage(client, { ...request, search })),
    correctedQuery: isCorrected ? formatQuery(search.words) : null,
    ignoredWords: search.ignoredWords,
  };
}

async function readQueryPage(client, query, request) {
  if (query === '') {
    return readProductPage(client, request);
  }

  const readFilteredPage = filters =>
    readProductPage(client, {
      ...request,
      filters: { ...request.filters, ...filters },
    });

  // The first letter typed lists the names that start with it.
  if (/^\p{L}$/u.test(query)) {
    const result = await readFilteredPage({ namePrefix: splitWords(query)[0] });
    if (result.totalCount > 0) {
      return result;
    }
  }

  const productIds = await listCodeMatches(client, query);
  return productIds.length > 0
    ? readFilteredPage({ productIds })
    : searchText(client, query, request);
}

/** `listQuery` is the output of productListQuerySchema. */
export async function searchProducts(client, listQuery, pricing) {
  const { query, sort, cursor, limit, categoryId, ...filters } = listQuery;
  const categoryIds =
    categoryId && (await listCategorySubtreeIds(client, categoryId));

  const {
    entries,
    totalCount,
    correctedQuery = null,
    ignoredWords = [],
  } = await readQueryPage(client, query, {
    filters: { ...filters, categoryIds },
    sort,
    cursor,
    limit,
    pricing,
  });

  const { items, nextCursor } = createPage(
    entries,
    limit,
    entry => entry.cursor,
  );
  return {
    items: items.map(entry => entry.product),
    nextCursor,
    totalCount,
    correctedQuery,
    ignoredWords,
  };
}
