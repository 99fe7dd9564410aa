import { formatKopecks } from '@calendula/domain/money.js';
import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/modals/BottomSheet';
import ProductImage from '../../components/product/ProductImage';
import AppText from '../../components/view/AppText';
import ListRow from '../../components/view/ListRow';

/** `onSelect` runs after the sheet has closed, because it removes the line that holds the sheet. */
export default function AnalogueSheet({
  isVisible,
  analogues,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const selectedAnalogueRef = useRef(null);

  function handlePress(analogue) {
    selectedAnalogueRef.current = analogue;
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('cart.analogues.title')}
      onClose={onClose}
      onHidden={() =>
        selectedAnalogueRef.current && onSelect(selectedAnalogueRef.current)
      }
    >
      <AppText color="textSecondary">{t('cart.analogues.hint')}</AppText>
      {analogues.map(analogue => (
        <ListRow
          key={analogue.id}
          leading={<ProductImage product={analogue} size={48} />}
          title={analogue.name}
          subtitle={
            <AppText variant="caption" color="textSecondary">
              {t('cart.analogues.details', {
                details: formatProductDetails(analogue),
                qty: analogue.availableQty,
              })}
            </AppText>
          }
          trailing={
            <AppText weight="bold">
              {formatKopecks(analogue.finalPriceKopecks)}
            </AppText>
          }
          hasChevron={false}
          onPress={() => handlePress(analogue)}
        />
      ))}
    </BottomSheet>
  );
}
