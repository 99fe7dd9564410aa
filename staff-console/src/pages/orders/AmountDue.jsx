import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';

export default function AmountDue({ order }) {
  const { t } = useTranslation();

  return (
    <p className="amount-due">
      <span className="secondary">{t('orders.amountDue')}</span>{' '}
      <strong>{formatKopecks(order.totalKopecks)}</strong>
    </p>
  );
}
