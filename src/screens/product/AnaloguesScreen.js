import { useTranslation } from 'react-i18next';
import { useGetAnaloguesQuery } from '../../api/productsApi';
import ProductRow from '../../components/product/ProductRow';
import EmptyState from '../../components/view/EmptyState';
import PagedList from '../../components/view/PagedList';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import AnalogueNote from './AnalogueNote';
import useProductArgs from './useProductArgs';

export default function AnaloguesScreen({ route }) {
  const { t } = useTranslation();
  const { product, pharmacyId } = route.params;
  const query = useGetAnaloguesQuery(
    useProductArgs({ productId: product.id, pharmacyId }),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('product.analogues.title')}
          subtitle={product.name}
        />
      }
    >
      <QueryState query={query}>
        {analogues => (
          <PagedList
            query={query}
            data={analogues}
            renderItem={({ item }) => (
              <ProductRow product={item} pharmacyId={pharmacyId} />
            )}
            ListHeaderComponent={<AnalogueNote product={product} />}
            ListEmptyComponent={
              <EmptyState
                icon="swap-horizontal"
                title={t('product.analogues.none')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
