import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QuantitySheet from '../../components/product/QuantitySheet';
import Chip from '../../components/view/Chip';

const INITIAL_QTY = 2;

/** Asks for the least quantity that a pharmacy must hold. A `minQty` of 1 is no filter. */
export default function MinQtyChip({ minQty, productName, onChange }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const isSelected = minQty > 1;

  return (
    <>
      <Chip
        label={
          isSelected
            ? t('product.stock.minQty', { qty: minQty })
            : t('product.stock.chooseQty')
        }
        trailingIcon={isSelected ? 'close' : 'chevron-down'}
        isSelected={isSelected}
        onPress={() => (isSelected ? onChange(1) : setIsEditing(true))}
      />
      {isEditing && (
        <QuantitySheet
          qty={INITIAL_QTY}
          productName={productName}
          onSubmit={onChange}
          onHidden={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
