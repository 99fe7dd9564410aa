import { countPacks } from '@calendula/domain/cartLines.js';
import { formatKopecks, KOPECKS_PER_RUBLE } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ValueRow from '../view/ValueRow';

/** `totals` is a quote or an order. The rows add up to its `totalKopecks`. */
export default function PriceBreakdown({ totals, couponCode, type, style }) {
  const { t } = useTranslation();
  const reductions = [
    {
      label: t('orders.breakdown.savings'),
      amountKopecks: totals.savingsKopecks,
    },
    {
      label: t('orders.breakdown.coupon', { code: couponCode }),
      amountKopecks: totals.discountKopecks,
    },
    {
      label: t('orders.breakdown.bonuses'),
      amountKopecks: totals.bonusSpent * KOPECKS_PER_RUBLE,
    },
  ].filter(({ amountKopecks }) => amountKopecks > 0);

  return (
    <View style={style}>
      <ValueRow
        label={t('orders.breakdown.products', {
          qty: countPacks(totals.lines),
        })}
        value={formatKopecks(totals.subtotalKopecks + totals.savingsKopecks)}
      />
      {reductions.map(({ label, amountKopecks }) => (
        <ValueRow
          key={label}
          label={label}
          value={formatKopecks(-amountKopecks)}
          valueColor="success"
        />
      ))}
      {type === 'delivery' && (
        <ValueRow
          label={t('orders.breakdown.delivery')}
          value={t('orders.breakdown.free')}
        />
      )}
    </View>
  );
}
