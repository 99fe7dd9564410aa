import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Price from '../../components/product/Price';
import ProductLink from '../../components/product/ProductLink';
import AppText from '../../components/view/AppText';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';

export default function VariantCard({ variant, pharmacyId }) {
  const { t } = useTranslation();

  return (
    <ProductLink product={variant} pharmacyId={pharmacyId} style={styles.card}>
      <AppText style={styles.details}>
        {formatProductDetails(variant) || variant.name}
      </AppText>
      <Price variant="body" priceKopecks={variant.finalPriceKopecks} />
      {!variant.inStockAnywhere && (
        <AppText variant="caption" color="textSecondary">
          {t('product.availability.none')}
        </AppText>
      )}
    </ProductLink>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 220,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  details: { flexGrow: 1 },
});
