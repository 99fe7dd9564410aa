import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ProductSection from './ProductSection';
import SectionState from './SectionState';
import StockAvailabilityList from './StockAvailabilityList';
import useStockOffers from './useStockOffers';

export default function StockSection({ product, stockQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, offers } = useStockOffers(stockQuery);
  const [minQty, setMinQty] = useState(1);

  const action = offers.length > 0 && {
    label: t('product.stock.all'),
    onPress: () =>
      navigation.navigate('PharmacyMap', {
        productId: product.id,
        initialView: 'list',
        minQty,
      }),
  };

  return (
    <ProductSection title={t('product.stock.title')} action={action}>
      <SectionState query={query}>
        {() => (
          <StockAvailabilityList
            offers={offers}
            productName={product.name}
            minQty={minQty}
            onMinQtyChange={setMinQty}
          />
        )}
      </SectionState>
    </ProductSection>
  );
}
