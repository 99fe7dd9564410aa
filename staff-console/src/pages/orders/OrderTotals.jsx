import { formatKopecks, KOPECKS_PER_RUBLE } from '@calendula/domain/money.js';
import { isOrderActive } from '@calendula/domain/orderStatus.js';
import { useTranslation } from 'react-i18next';
import SummaryRow from './SummaryRow';

export default function OrderTotals({ order }) {
  const { t } = useTranslation();

  return (
    <section className="card">
      <h3>{t('orders.totals.title')}</h3>
      <dl>
        <SummaryRow label={t('orders.totals.products')}>
          {formatKopecks(order.subtotalKopecks)}
        </SummaryRow>
        {order.discountKopecks > 0 && (
          <SummaryRow
            label={t('orders.totals.coupon', { code: order.couponCode })}
          >
            {formatKopecks(-order.discountKopecks)}
          </SummaryRow>
        )}
        {order.bonusSpent > 0 && (
          <SummaryRow label={t('orders.totals.bonuses')}>
            {formatKopecks(-order.bonusSpent * KOPECKS_PER_RUBLE)}
          </SummaryRow>
        )}
        <SummaryRow
          label={t(
            isOrderActive(order) ? 'orders.amountDue' : 'orders.totals.total',
          )}
        >
          <strong>{formatKopecks(order.totalKopecks)}</strong>
        </SummaryRow>
      </dl>
    </section>
  );
}
