import { formatInteger } from '@calendula/domain/money.js';

export function formatProductCount(t, count) {
  return t('catalog.productCount', { count, amount: formatInteger(count) });
}
