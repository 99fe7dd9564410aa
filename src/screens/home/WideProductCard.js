import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AddToCartButton from '../../components/product/AddToCartButton';
import ListPrice from '../../components/product/ListPrice';
import ProductLine from '../../components/product/ProductLine';
import Card from '../../components/view/Card';
import { spacing } from '../../styles/layout';

function WideProductCard({ product, width }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={[styles.card, { width }]}>
      <ProductLine
        product={product}
        lineCount={1}
        note={product.rx && t('product.rx')}
        price={<ListPrice product={product} variant="subtitle" />}
        control={<AddToCartButton product={product} />}
        onPress={() =>
          navigation.navigate('Product', {
            productId: product.id,
            initialProduct: product,
          })
        }
      />
    </Card>
  );
}

export default memo(WideProductCard);

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 0 },
});
