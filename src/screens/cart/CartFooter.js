import { formatInteger, formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FooterReason from '../../components/order/FooterReason';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import StickyFooter from '../../components/view/StickyFooter';
import { spacing } from '../../styles/layout';

export default function CartFooter({
  quote,
  estimatedTotalKopecks,
  isUpdating,
  blockingReason,
  onCheckout,
}) {
  const { t } = useTranslation();

  function getTotalLabel() {
    if (!quote) {
      return t('cart.estimatedTotal');
    }
    return quote.bonusAccrual > 0
      ? t('cart.totalWithAccrual', {
          count: quote.bonusAccrual,
          amount: formatInteger(quote.bonusAccrual),
        })
      : t('orders.total');
  }

  return (
    <StickyFooter>
      {Boolean(blockingReason) && <FooterReason reason={blockingReason} />}
      <View style={styles.row}>
        <View accessible style={styles.total}>
          <AppText variant="caption" color="textSecondary">
            {getTotalLabel()}
          </AppText>
          <AppText variant="display">
            {formatKopecks(quote?.totalKopecks ?? estimatedTotalKopecks)}
          </AppText>
        </View>
        <Button
          label={t('cart.checkOut')}
          disabled={Boolean(blockingReason)}
          isLoading={isUpdating && !blockingReason}
          style={styles.button}
          onPress={onCheckout}
        />
      </View>
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  total: { flexGrow: 1 },
  button: { flexGrow: 3, flexBasis: 108, paddingHorizontal: spacing.xxs },
});
