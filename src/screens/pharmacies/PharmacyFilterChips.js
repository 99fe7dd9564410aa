import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QuantitySheet from '../../components/product/QuantitySheet';
import Chip from '../../components/view/Chip';
import ChipRow from '../../components/view/ChipRow';

export default function PharmacyFilterChips({ filters, product, onChange }) {
  const { t } = useTranslation();
  const [isEditingQty, setIsEditingQty] = useState(false);
  const { isOpenNow, is24h, minQty } = filters;

  return (
    <>
      <ChipRow>
        <Chip
          label={t('pharmacies.filters.openNow')}
          isSelected={isOpenNow}
          onPress={() => onChange({ isOpenNow: !isOpenNow })}
        />
        <Chip
          label={t('pharmacies.filters.open24h')}
          isSelected={is24h}
          onPress={() => onChange({ is24h: !is24h })}
        />
        {product && (
          <>
            <Chip
              label={t('pharmacies.filters.inStock')}
              isSelected={minQty > 0}
              onPress={() => onChange({ minQty: minQty > 0 ? 0 : 1 })}
            />
            <Chip
              label={
                minQty > 1
                  ? t('pharmacies.filters.minQty', { qty: minQty })
                  : t('pharmacies.filters.qty')
              }
              trailingIcon="chevron-down"
              onPress={() => setIsEditingQty(true)}
            />
          </>
        )}
      </ChipRow>
      {isEditingQty && (
        <QuantitySheet
          qty={Math.max(minQty, 1)}
          productName={product.name}
          onSubmit={qty => onChange({ minQty: qty })}
          onHidden={() => setIsEditingQty(false)}
        />
      )}
    </>
  );
}
