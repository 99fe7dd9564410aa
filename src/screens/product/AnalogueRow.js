import { formatKopecks } from '@calendula/domain/money.js';
import {
  formatManufacturer,
  formatProductDetails,
} from '@calendula/domain/productLabels.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AvailabilityBadge from '../../components/product/AvailabilityBadge';
import PrescriptionBadge from '../../components/product/PrescriptionBadge';
import Price from '../../components/product/Price';
import ProductImage from '../../components/product/ProductImage';
import ProductLink from '../../components/product/ProductLink';
import AppText from '../../components/view/AppText';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';

export default function AnalogueRow({
  analogue,
  referencePriceKopecks,
  pharmacyId,
}) {
  const { t } = useTranslation();
  const savingKopecks = referencePriceKopecks - analogue.finalPriceKopecks;
  const details = [
    formatProductDetails({ ...analogue, form: null }),
    formatManufacturer(analogue.manufacturer),
  ];

  return (
    <ProductLink
      product={analogue}
      pharmacyId={pharmacyId}
      style={styles.analogue}
    >
      <ProductImage product={analogue} size={56} />
      <View style={styles.texts}>
        <View style={styles.row}>
          <AppText weight="bold" numberOfLines={2} style={styles.name}>
            {analogue.name}
          </AppText>
          <Price variant="subtitle" priceKopecks={analogue.finalPriceKopecks} />
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
        {analogue.rx && <PrescriptionBadge rx />}
        <View style={styles.row}>
          <AvailabilityBadge product={analogue} pharmacyId={pharmacyId} />
          {savingKopecks > 0 && (
            <AppText variant="caption" weight="bold" color="success">
              {t('product.analogues.cheaper', {
                amount: formatKopecks(savingKopecks),
              })}
            </AppText>
          )}
        </View>
      </View>
    </ProductLink>
  );
}

const styles = StyleSheet.create({
  analogue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  texts: { flex: 1, gap: spacing.xxs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  name: { flexGrow: 1, flexBasis: '50%' },
});
