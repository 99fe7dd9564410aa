import { formatKopecks } from '@calendula/domain/money.js';
import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/modals/BottomSheet';
import ProductImage from '../../components/product/ProductImage';
import AppText from '../../components/view/AppText';
import ListRow from '../../components/view/ListRow';

export default function AnalogueSheet({ analogues, onSelect, ...sheetProps }) {
  const { t } = useTranslation();

  return (
    <BottomSheet title={t('cart.analogues.title')} {...sheetProps}>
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
          onPress={() => onSelect(analogue)}
        />
      ))}
    </BottomSheet>
  );
}
