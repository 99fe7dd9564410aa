import { formatRelativeDateTime } from '@calendula/domain/client/formatDate.js';
import { useTranslation } from 'react-i18next';
import SummaryRow from './SummaryRow';

export default function OrderHistory({ order, now }) {
  const { t } = useTranslation();

  return (
    <section className="card order-history">
      <h3>{t('orders.history')}</h3>
      <dl>
        {order.history.map(({ status, createdAt }) => (
          <SummaryRow key={status} label={t(`orders.statuses.${status}`)}>
            {formatRelativeDateTime(createdAt, now)}
          </SummaryRow>
        ))}
      </dl>
    </section>
  );
}
