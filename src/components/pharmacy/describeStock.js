export const MAX_LOW_STOCK_QTY = 3;

/** Returns the `tone` and `label` of an available quantity. */
export function describeStock(t, qty) {
  if (qty === 0) {
    return { tone: 'neutral', label: t('pharmacies.stock.none') };
  }

  return qty <= MAX_LOW_STOCK_QTY
    ? { tone: 'pending', label: t('pharmacies.stock.low', { qty }) }
    : { tone: 'success', label: t('pharmacies.stock.inStock', { qty }) };
}
