import { useTranslation } from 'react-i18next';
import Badge from '../view/Badge';
import { hasPromoPrice } from './hasPromoPrice';

export default function DiscountBadge({ product, style }) {
  const { t } = useTranslation();
  const { priceKopecks, finalPriceKopecks } = product;
  const percent = Math.round((1 - finalPriceKopecks / priceKopecks) * 100);

  if (!hasPromoPrice(product) || percent === 0) {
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
