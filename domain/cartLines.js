export const MAX_LINE_QTY = 99;
export const MAX_CART_LINE_COUNT = 100;

/** Adds up lines for the same product, in order of first appearance. */
export function mergeCartLines(lines) {
  const qtyByProductId = new Map();
  for (const { productId, qty } of lines) {
    qtyByProductId.set(productId, (qtyByProductId.get(productId) ?? 0) + qty);
  }

  return [...qtyByProductId].map(([productId, qty]) => ({ productId, qty }));
}

export function hasInsufficientStock(line) {
  return line.availableQty < line.qty;
}

export function countPacks(lines) {
  return lines.reduce((packCount, line) => packCount + line.qty, 0);
}

/** Returns why a priced line cannot be ordered, or null. Without a `pharmacyId` stock is not checked. */
export function findLineError(line, { type, pharmacyId }) {
  const { productId, qty, availableQty } = line;

  if (!line.active) {
    return { code: 'PRODUCT_UNAVAILABLE', productId };
  }
  if (type === 'delivery' && line.rx) {
    return { code: 'RX_NOT_DELIVERABLE', productId };
  }
  if (type === 'delivery' && line.pickupOnly) {
    return { code: 'PICKUP_ONLY', productId };
  }
  if (pharmacyId && hasInsufficientStock(line)) {
    return { code: 'INSUFFICIENT_STOCK', productId, qty, availableQty };
  }
  return null;
}
