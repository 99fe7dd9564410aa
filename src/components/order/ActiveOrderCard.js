import {
  describeOrderStatus,
  formatDeliverySlot,
  getPickupDeadline,
} from '@calendula/domain/client/describeOrder.js';
import { formatDateTime } from '@calendula/domain/client/formatDate.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useNow from '../../hooks/useNow';
import usePharmacy from '../../hooks/usePharmacy';
import ListCard from '../view/ListCard';
import ListRow from '../view/ListRow';
import CompactPickupCode from './CompactPickupCode';

export default function ActiveOrderCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { pharmacy } = usePharmacy(order.pharmacyId);
  const { icon, tone } = describeOrderStatus(order.status);

  function describeNextStep() {
    if (order.type === 'delivery') {
      return formatDeliverySlot(order.slotStart, now);
    }
    return order.status === 'ready'
      ? t('orders.collectBy', {
          time: formatDateTime(getPickupDeadline(order, pharmacy)),
        })
      : t(`orders.nextSteps.${order.status}`);
  }

  return (
    <ListCard>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`orders.headlines.${order.status}`)}
        subtitle={describeNextStep()}
        trailing={
          order.status === 'ready' && (
            <CompactPickupCode code={order.pickupCode} />
          )
        }
        hasChevron={order.status !== 'ready'}
        onPress={() =>
          navigation.navigate('OrderDetail', { orderId: order.id })
        }
      />
    </ListCard>
  );
}
