import { formatInteger, formatKopecks } from '@calendula/domain/money.js';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/layout';
import Logo from '../artwork/Logo';
import AppText from '../view/AppText';
import Divider from '../view/Divider';
import RichText from '../view/RichText';

/** `totals` is a quote or an order. */
export default function OrderTotal({ totals, label, isAccrued = false }) {
  return (
    <View style={styles.total}>
      <Divider />
      <View accessible style={styles.amount}>
        <AppText variant="subtitle" weight="black">
          {label}
        </AppText>
        <AppText variant="display">
          {formatKopecks(totals.totalKopecks)}
        </AppText>
      </View>
      {totals.bonusAccrual > 0 && (
        <View style={styles.accrual}>
          <Logo size={sizes.iconSmall} />
          <RichText
            i18nKey={isAccrued ? 'orders.accrued' : 'orders.willAccrue'}
            count={totals.bonusAccrual}
            values={{ amount: formatInteger(totals.bonusAccrual) }}
            style={styles.accrualText}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: 6, marginTop: spacing.sm },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  accrual: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  accrualText: { flex: 1 },
});
