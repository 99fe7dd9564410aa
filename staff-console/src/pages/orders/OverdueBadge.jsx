import { isOrderOverdue } from '@calendula/domain/orderDelays.js';
import { mdiClockAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';

export default function OverdueBadge({ order, now }) {
  const { t } = useTranslation();

  return isOrderOverdue(order, now) ? (
    <Badge tone="error" icon={mdiClockAlertOutline}>
      {t('orders.overdue')}
    </Badge>
  ) : null;
}
