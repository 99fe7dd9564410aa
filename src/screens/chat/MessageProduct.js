import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import PrescriptionBadge from '../../components/product/PrescriptionBadge';
import ProductImage from '../../components/product/ProductImage';
import AppPressable from '../../components/view/AppPressable';
import AppText from '../../components/view/AppText';
import { spacing } from '../../styles/layout';
import ProductOffer from './ProductOffer';

const IMAGE_SIZE = 68;

export default function MessageProduct({ product, hasOffer }) {
  const navigation = useNavigation();
  const details = formatProductDetails(product);

  return (
    <View style={styles.card}>
      <AppPressable
        style={styles.summary}
        onPress={() => navigation.push('Product', { productId: product.id })}
      >
        <ProductImage product={product} size={IMAGE_SIZE} />
        <View style={styles.texts}>
          <AppText variant="subtitle" numberOfLines={3}>
            {product.name}
          </AppText>
          {Boolean(details) && (
            <AppText color="textSecondary">{details}</AppText>
          )}
          <PrescriptionBadge rx={product.rx} />
        </View>
      </AppPressable>
      {hasOffer && <ProductOffer productId={product.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.xs },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
