import {
  IS_IN_STOCK_ANYWHERE,
  PHARMACY_PRODUCT_IDS,
  PROMOTED_PRODUCT_IDS,
} from './productSql.js';

function listFilterConditions({ addValue }, { filters, pricing }) {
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
    namePrefix && `sort_name ^@ ${addValue(namePrefix, 'text')}`,
    productIds && `id = ANY(${addValue(productIds, 'integer[]')})`,
    categoryIds && `category_id = ANY(${addValue(categoryIds, 'integer[]')})`,
    rx !== undefined && `rx = ${addValue(rx, 'boolean')}`,
    inStock &&
      (pricing.pharmacyId
        ? `id IN (${PHARMACY_PRODUCT_IDS})`
        : IS_IN_STOCK_ANYWHERE),
    promoted && `id IN (${PROMOTED_PRODUCT_IDS})`,
    promotionId &&
      `id IN (${PROMOTED_PRODUCT_IDS} AND promotion_id = ${addValue(promotionId, 'integer')})`,
  ].filter(Boolean);
}

/**
 * Returns two equivalent conditions on `products`: `scanCondition` finds the matches through
 * the GIN index, and `rowCondition` tests a row that was found otherwise.
 */
export function buildMatchConditions(parameters, request) {
  const filterCondition = [
    'active',
    ...listFilterConditions(parameters, request),
  ].join(' AND ');
  if (!request.textQueries) {
    return { scanCondition: filterCondition, rowCondition: filterCondition };
  }

  const { indexed, allTerms } = request.textQueries;
  const buildTextCondition = query =>
    `search_vector @@ ${parameters.addHiddenValue(query, 'tsquery')}`;
  const textCondition = buildTextCondition(allTerms);
  // IS TRUE keeps a condition out of the index scan.
  const rowCondition = `${filterCondition} AND (${textCondition}) IS TRUE`;

  return {
    rowCondition,
    scanCondition:
      indexed === allTerms
        ? `${filterCondition} AND ${textCondition}`
        : `${rowCondition} AND ${buildTextCondition(indexed)}`,
  };
}
