import { formatDeliverySlot } from '@calendula/domain/client/describeOrder.js';
import { formatAddress } from '@calendula/domain/client/formatAddress.js';
import {
  formatDateTime,
  formatFullDate,
} from '@calendula/domain/client/formatDate.js';
import {
  mdiAccountOutline,
  mdiClockOutline,
  mdiStorefrontOutline,
  mdiTruckOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import PhoneLink from '../../components/PhoneLink';
import OrderFact from './OrderFact';

export default function OrderFacts({ order, now }) {
  const { t } = useTranslation();
  const { address, slotStart } = order;

  return (
    <div className="card order-facts">
      <OrderFact
        icon={mdiAccountOutline}
        label={t('orders.facts.customer')}
        value={order.customerName ?? t('orders.deletedCustomer')}
      >
        <PhoneLink phone={order.customerPhone} />
      </OrderFact>
      <OrderFact
        icon={mdiStorefrontOutline}
        label={t(`orders.facts.${order.type}`)}
        value={order.pharmacyAddress}
      >
        {order.status === 'ready' &&
          t('orders.facts.heldUntil', {
            time: formatDateTime(order.readyUntil),
          })}
      </OrderFact>
      {address && (
        <OrderFact
          icon={mdiTruckOutline}
          label={t('orders.facts.address')}
          value={formatAddress(address)}
        >
          {address.comment}
        </OrderFact>
      )}
      {slotStart && (
        <OrderFact
          icon={mdiClockOutline}
          label={t('orders.facts.slot')}
          value={formatDeliverySlot(slotStart, now)}
        >
          {formatFullDate(slotStart)}
        </OrderFact>
      )}
    </div>
  );
}
