import {
  formatDeliverySlot,
  formatOrderDestination,
} from '@calendula/domain/client/describeOrder.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import PharmacyStatusText from '../../components/order/PharmacyStatusText';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';

export default function OrderDestinationCard({ order, pharmacy, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const destination = formatOrderDestination(order);

  if (order.type === 'delivery') {
    return (
      <ListCard>
        <ListRow
          icon="truck-outline"
          title={destination}
          subtitle={order.address?.comment}
        />
        <ListRow
          icon="clock-outline"
          title={formatDeliverySlot(order.slotStart, now)}
          subtitle={t('cart.slot.title')}
        />
      </ListCard>
    );
  }

  return (
    <ListCard>
      <ListRow
        icon="map-marker-outline"
        title={destination}
        subtitle={
          pharmacy ? (
            <PharmacyStatusText pharmacy={pharmacy} />
          ) : (
            order.pharmacyName
          )
        }
        onPress={
          pharmacy
            ? () => navigation.navigate('Pharmacy', { pharmacyId: pharmacy.id })
            : undefined
        }
      />
    </ListCard>
  );
}
