import { useTranslation } from 'react-i18next';
import Badge from '../view/Badge';

/** Drawn only if the promo price is the one that the cart charges. */
export default function DiscountBadge({ product, style }) {
  const { t } = useTranslation();
  const { priceKopecks, promoPriceKopecks, finalPriceKopecks } = product;
  const percent = Math.round((1 - finalPriceKopecks / priceKopecks) * 100);

  if (promoPriceKopecks !== finalPriceKopecks || percent === 0) {
    return null;
  }

  return (
    <Badge
      label={t('product.discount', { percent })}
      tone="promo"
      style={style}
    />
  );
}
