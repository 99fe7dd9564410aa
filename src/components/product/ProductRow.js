import {
  formatManufacturer,
  formatProductDetails,
} from '@calendula/domain/productLabels.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../styles/layout';
import AppText from '../view/AppText';
import Card from '../view/Card';
import AddToCartButton from './AddToCartButton';
import AvailabilityBadge from './AvailabilityBadge';
import DiscountBadge from './DiscountBadge';
import ListPrice from './ListPrice';
import PrescriptionBadge from './PrescriptionBadge';
import ProductImage from './ProductImage';
import ProductLink from './ProductLink';

const IMAGE_SIZE = 88;
const NARROW_IMAGE_SIZE = 64;

function ProductRow({ product, pharmacyId }) {
  const isNarrow = useIsNarrowWindow();
  const details = formatProductDetails(product);
  const manufacturer = formatManufacturer(product.manufacturer);

  return (
    <Card style={styles.card}>
      <ProductLink
        product={product}
        pharmacyId={pharmacyId}
        style={styles.summary}
      >
        <ProductImage
          product={product}
          size={isNarrow ? NARROW_IMAGE_SIZE : IMAGE_SIZE}
        />
        <View style={styles.texts}>
          <AppText variant="subtitle" numberOfLines={2}>
            {product.name}
          </AppText>
          {Boolean(details) && <AppText>{details}</AppText>}
          {Boolean(manufacturer) && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {manufacturer}
            </AppText>
          )}
          <View style={styles.badges}>
            {product.rx && <PrescriptionBadge rx />}
            <AvailabilityBadge product={product} pharmacyId={pharmacyId} />
          </View>
        </View>
        <DiscountBadge product={product} style={styles.discount} />
      </ProductLink>
      <View style={styles.priceRow}>
        {!isNarrow && <View style={styles.indent} />}
        <ListPrice product={product} style={styles.price} />
        <AddToCartButton product={product} style={styles.button} />
      </View>
    </Card>
  );
}

export default memo(ProductRow);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
  discount: { position: 'absolute', top: -spacing.xs, left: -spacing.xs },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // Aligns the price with the name, and yields its width to a long price.
  indent: { flexGrow: 1, maxWidth: IMAGE_SIZE + spacing.md },
  price: { marginRight: spacing.sm },
  button: { marginLeft: 'auto' },
});
