import { formatDeliverySlot } from '@calendula/domain/client/describeOrder.js';
import { formatRelativeDateTime } from '@calendula/domain/client/formatDate.js';
import { formatKopecks } from '@calendula/domain/money.js';
import { mdiTruckOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { NavLink } from 'react-router';
import { selectIsAdmin } from '../../api/authApi';
import Badge from '../../components/Badge';
import OverdueBadge from './OverdueBadge';
import StatusBadge from './StatusBadge';

export default function OrderCard({ order, now, isStatusShown = false }) {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);

  return (
    <NavLink to={`/orders/${order.id}`} className="list-card">
      <span className="list-card__line">
        <strong>{t('orders.shortNumber', { number: order.number })}</strong>
        <strong>{formatKopecks(order.totalKopecks)}</strong>
      </span>
      <span className="list-card__line secondary">
        <span className="truncated">
          {order.customerName ?? t('orders.deletedCustomer')}
        </span>
        <time dateTime={order.createdAt}>
          {formatRelativeDateTime(order.createdAt, now)}
        </time>
      </span>
      {isAdmin && (
        <span className="secondary truncated">{order.pharmacyAddress}</span>
      )}
      <span className="badges">
        {isStatusShown && <StatusBadge status={order.status} />}
        <OverdueBadge order={order} now={now} />
        {order.slotStart && (
          <Badge tone="accent" icon={mdiTruckOutline}>
            {formatDeliverySlot(order.slotStart, now)}
          </Badge>
        )}
        {order.lines.some(line => line.rx) && (
          <Badge tone="info">{t('products.rx')}</Badge>
        )}
      </span>
    </NavLink>
  );
}
