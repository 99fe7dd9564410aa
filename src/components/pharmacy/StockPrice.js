import Price from '../product/Price';

/** The price of a stock row. Not drawn when there is nothing to buy. */
export default function StockPrice({ stock }) {
  if (stock.qty === 0) {
    return null;
  }

  return (
    <Price
      isInline
      priceKopecks={stock.finalPriceKopecks}
      oldPriceKopecks={stock.priceKopecks}
      variant="subtitle"
    />
  );
}
