import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/view/EmptyState';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import { colors } from '../../styles/colors';
import ProductDetails from './ProductDetails';
import ProductFooter from './ProductFooter';
import ProductSkeleton from './ProductSkeleton';
import useProductPage from './useProductPage';

export default function ProductScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const page = useProductPage(params);
  const { product } = page;

  return (
    <Screen
      header={
        <ScreenHeader
          title={product?.name ?? t('product.title')}
          style={styles.header}
        />
      }
      footer={product && <ProductFooter product={product} />}
    >
      {page.isMissing ? (
        <EmptyState
          icon="package-variant-remove"
          title={t('product.missing.title')}
          message={t('product.missing.message')}
          action={{
            label: t('product.missing.action'),
            onPress: () =>
              navigation.replace('Search', { initialFocus: 'field' }),
          }}
        />
      ) : (
        <QueryState query={page.productQuery} skeleton={<ProductSkeleton />}>
          {() => <ProductDetails page={page} pharmacyId={params.pharmacyId} />}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.divider },
});
