import { formatKopecks } from '@calendula/domain/money.js';
import { parseRubleInput } from '@calendula/domain/rubleInput.js';
import { mdiClose } from '@mdi/js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import LabeledControl from '../../components/form/LabeledControl';
import IconButton from '../../components/IconButton';
import ProductSummary from '../../components/ProductSummary';

function PromotionProductRow({
  product,
  fieldName,
  error,
  onChange,
  onRemove,
}) {
  const { t } = useTranslation();
  const {
    productId,
    name,
    priceKopecks,
    promoPriceKopecks: priceText,
  } = product;

  const isReduced = (parseRubleInput(priceText) ?? 0) < priceKopecks;
  const hintKey = isReduced
    ? 'promotions.products.regularPrice'
    : 'promotions.products.notReduced';

  return (
    <li className="promotion-product" aria-label={name}>
      <ProductSummary product={product} />
      <LabeledControl
        name={fieldName}
        inputMode="decimal"
        label={t('promotions.products.price')}
        hint={t(hintKey, { price: formatKopecks(priceKopecks) })}
        value={priceText}
        error={error}
        onChange={onChange}
      />
      <IconButton
        icon={mdiClose}
        label={t('common.removeItem', { name })}
        onClick={() => onRemove(productId)}
      />
    </li>
  );
}

// A promotion may have 1,000 rows, so a row takes props and does not subscribe to the whole form.
export default memo(PromotionProductRow);
