import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QueryState from '../../components/view/QueryState';
import ProductSection from './ProductSection';
import SectionSkeleton from './SectionSkeleton';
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
      <QueryState isCompact query={query} skeleton={<SectionSkeleton />}>
        {() => (
          <StockAvailabilityList
            offers={offers}
            productName={product.name}
            minQty={minQty}
            onMinQtyChange={setMinQty}
          />
        )}
      </QueryState>
    </ProductSection>
  );
}
