import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProductImage from '../../components/product/ProductImage';
import AppText from '../../components/view/AppText';
import IconButton from '../../components/view/IconButton';
import { spacing } from '../../styles/layout';

const IMAGE_SIZE = 40;

export default function ProductBar({ product, onClear, style }) {
  const { t } = useTranslation();
  const details = formatProductDetails(product);

  return (
    <View style={[styles.bar, style]}>
      <ProductImage product={product} size={IMAGE_SIZE} />
      <View style={styles.texts}>
        <AppText weight="bold" numberOfLines={1}>
          {product.name}
        </AppText>
        {Boolean(details) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {details}
          </AppText>
        )}
      </View>
      {onClear && (
        <IconButton
          icon="close"
          label={t('pharmacies.stock.clearProduct')}
          variant="muted"
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
