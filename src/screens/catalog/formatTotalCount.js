import { formatInteger } from '@calendula/domain/money.js';
import { MAX_TOTAL_COUNT } from '@calendula/domain/schemas/products.js';

/** The server stops counting at MAX_TOTAL_COUNT. */
export function formatTotalCount(totalCount) {
  return formatInteger(totalCount) + (totalCount >= MAX_TOTAL_COUNT ? '+' : '');
}
