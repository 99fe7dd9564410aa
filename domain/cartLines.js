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

export function countCoveredLines(lines) {
  return lines.filter(line => !hasInsufficientStock(line)).length;
}

export function countPacks(lines) {
  return lines.reduce((packCount, line) => packCount + line.qty, 0);
}
