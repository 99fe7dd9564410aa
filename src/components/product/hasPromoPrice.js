/** False when the card's discount is greater than the promotion's, because the two never stack. */
export function hasPromoPrice({ promoPriceKopecks, finalPriceKopecks }) {
  return promoPriceKopecks === finalPriceKopecks;
}
