import { formatKopecks } from '@calendula/domain/money.js';
import { parseRubleInput } from '@calendula/domain/rubleInput.js';
import { mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/form/FormField';
import IconButton from '../../components/IconButton';
import ProductSummary from '../../components/ProductSummary';

export default function PromotionProductRow({ product, index, onRemove }) {
  const { t } = useTranslation();
  const { name, priceKopecks } = product;

  const isReduced =
    (parseRubleInput(product.promoPriceKopecks) ?? 0) < priceKopecks;
  const hintKey = isReduced
    ? 'promotions.products.regularPrice'
    : 'promotions.products.notReduced';

  return (
    <li className="promotion-product" aria-label={name}>
      <ProductSummary product={product} />
      <FormField
        name={`products.${index}.promoPriceKopecks`}
        inputMode="decimal"
        label={t('promotions.products.price')}
        hint={t(hintKey, { price: formatKopecks(priceKopecks) })}
      />
      <IconButton
        icon={mdiClose}
        label={t('common.removeItem', { name })}
        onClick={onRemove}
      />
    </li>
  );
}
