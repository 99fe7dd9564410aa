import { formatKopecks } from '@calendula/domain/money.js';
import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import ProductImage from '../product/ProductImage';
import AppText from '../view/AppText';

export default function OrderLineRow({ line }) {
  const { t } = useTranslation();
  const details = formatProductDetails(line);

  return (
    <View style={styles.row}>
      <ProductImage product={line} size={48} />
      <View style={styles.texts}>
        <AppText weight="bold" numberOfLines={3}>
          {line.name}
        </AppText>
        {Boolean(details) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
        )}
        <View style={styles.amounts}>
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.unitPrice}
          >
            {t('orders.lineAmount', {
              qty: line.qty,
              price: formatKopecks(line.priceKopecks),
            })}
            {line.rx && (
              <AppText variant="caption" weight="bold" color="info">
                {` · ${t('product.rx')}`}
              </AppText>
            )}
          </AppText>
          <AppText weight="bold">
            {formatKopecks(line.priceKopecks * line.qty)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  unitPrice: { flexGrow: 1 },
});
