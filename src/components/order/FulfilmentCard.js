import ListCard from '../view/ListCard';
import DeliveryAddressRow from './DeliveryAddressRow';
import DeliverySlotRow from './DeliverySlotRow';
import PickupPharmacyRow from './PickupPharmacyRow';

/** Shows and changes where and when the cart is fulfilled. `children` are further rows. */
export default function FulfilmentCard({ type, deliverySlots = [], children }) {
  return (
    <ListCard>
      {type === 'pickup' ? <PickupPharmacyRow /> : <DeliveryAddressRow />}
      {type === 'delivery' && deliverySlots.length > 0 && (
        <DeliverySlotRow slots={deliverySlots} />
      )}
      {children}
    </ListCard>
  );
}
