import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AddToCartButton from '../../components/product/AddToCartButton';
import DiscountBadge from '../../components/product/DiscountBadge';
import ListPrice from '../../components/product/ListPrice';
import PrescriptionBadge from '../../components/product/PrescriptionBadge';
import ProductImage from '../../components/product/ProductImage';
import ProductLink from '../../components/product/ProductLink';
import AppText from '../../components/view/AppText';
import Card from '../../components/view/Card';
import { sizes, spacing } from '../../styles/layout';

function ProductCard({ product }) {
  return (
    <Card style={styles.card}>
      <ProductLink product={product} style={styles.summary}>
        <ProductImage
          product={product}
          size={sizes.stepperWidth}
          style={styles.image}
        />
        <AppText weight="bold" numberOfLines={2}>
          {product.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {formatProductDetails(product)}
        </AppText>
        {product.rx && <PrescriptionBadge rx />}
        <DiscountBadge product={product} style={styles.discount} />
      </ProductLink>
      <ListPrice product={product} variant="subtitle" />
      <AddToCartButton product={product} />
    </Card>
  );
}

export default memo(ProductCard);

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    width: sizes.stepperWidth + 2 * spacing.md,
    paddingHorizontal: spacing.md,
  },
  summary: { flexGrow: 1, gap: spacing.xxs },
  image: { marginBottom: spacing.xs },
  discount: { position: 'absolute', top: -spacing.xs, left: -spacing.xs },
});
