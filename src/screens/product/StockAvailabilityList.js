import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import { spacing } from '../../styles/layout';
import MinQtyChip from './MinQtyChip';
import StockOfferRow from './StockOfferRow';

const MAX_ROW_COUNT = 3;

export default function StockAvailabilityList({
  offers,
  productName,
  minQty,
  onMinQtyChange,
}) {
  const { t } = useTranslation();

  if (offers.length === 0) {
    return <AppText color="textSecondary">{t('product.stock.none')}</AppText>;
  }

  const matches = offers.filter(({ stock }) => stock.qty >= minQty);
  const summary =
    matches.length > 0
      ? t('product.stock.pharmacyCount', { count: matches.length })
      : t('product.stock.insufficient', {
          qty: Math.max(...offers.map(({ stock }) => stock.qty)),
        });

  return (
    <View>
      <View style={styles.summaryRow}>
        <AppText
          aria-live="polite"
          color="textSecondary"
          style={styles.summary}
        >
          {summary}
        </AppText>
        <MinQtyChip
          minQty={minQty}
          productName={productName}
          onChange={onMinQtyChange}
        />
      </View>
      {matches.slice(0, MAX_ROW_COUNT).map(offer => (
        <StockOfferRow key={offer.pharmacy.id} offer={offer} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  summary: { flexGrow: 1, maxWidth: '100%' },
});
