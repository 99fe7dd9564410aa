import Price from './Price';
import { hasPromoPrice } from './hasPromoPrice';

/** Strikes the regular price through for a promotion only: a card's discount applies to every row. */
export default function ListPrice({ product, ...priceProps }) {
  return (
    <Price
      priceKopecks={product.finalPriceKopecks}
      oldPriceKopecks={hasPromoPrice(product) ? product.priceKopecks : null}
      {...priceProps}
    />
  );
}
