import {
  describeOrderStatus,
  formatDeliverySlot,
  getPickupDeadline,
} from '@calendula/domain/client/describeOrder.js';
import { formatDateTime } from '@calendula/domain/client/formatDate.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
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
  const hasPickupCode = order.status === 'ready';
  const hasIcon = !(useIsNarrowWindow() && hasPickupCode);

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
        icon={hasIcon && icon}
        tone={tone}
        title={t(`orders.headlines.${order.status}`)}
        subtitle={describeNextStep()}
        trailing={
          hasPickupCode && <CompactPickupCode code={order.pickupCode} />
        }
        hasChevron={!hasPickupCode}
        onPress={() =>
          navigation.navigate('OrderDetail', { orderId: order.id })
        }
      />
    </ListCard>
  );
}
