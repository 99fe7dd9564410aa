import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';

export default function CancellationNotice({ order }) {
  const { t } = useTranslation();
  const { status, cancellationReason: reason } = order;

  if (status !== 'cancelled' && status !== 'expired') {
    return null;
  }

  return (
    <Notice
      tone="error"
      title={
        reason
          ? t('orders.outcomes.reason', { reason })
          : t(`orders.outcomes.${status}`)
      }
    >
      {t('orders.outcomes.restock')}
    </Notice>
  );
}
