/** Returns each cart line as a product with `qty`, prices and `error`. Without a quote, prices are the snapshot's. */
export function mergeQuoteLines(cartLines, quote) {
  return cartLines.map(({ productId, qty, product }) => {
    const isSameProduct = entry => entry.productId === productId;

    return {
      ...product,
      priceKopecks: product.finalPriceKopecks ?? product.priceKopecks,
      regularPriceKopecks: product.priceKopecks,
      ...quote?.lines.find(isSameProduct),
      qty,
      error: quote?.errors.find(isSameProduct),
    };
  });
}
