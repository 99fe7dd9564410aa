import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useGetAddressesQuery } from '../../api/usersApi';
import {
  cartAddressSelected,
  cartSlotSelected,
  selectCart,
} from '../../redux/slices/cartSlice';

/** Preselects the newest address and the earliest slot, so that a delivery also takes two taps. */
export default function useDeliveryDefaults(currentQuote) {
  const dispatch = useDispatch();
  const { type, addressId, slotStart } = useSelector(selectCart);
  const isActive = useIsFocused() && type === 'delivery';
  const { currentData: addresses, isFetching } = useGetAddressesQuery(
    undefined,
    { skip: type !== 'delivery' },
  );

  const needsAddress =
    isActive && !isFetching && addresses?.every(({ id }) => id !== addressId);
  const defaultAddressId = addresses?.[0]?.id ?? null;
  useEffect(() => {
    if (needsAddress) {
      dispatch(cartAddressSelected(defaultAddressId));
    }
  }, [dispatch, needsAddress, defaultAddressId]);

  // The address selects the hub, and the hub's hours the slots.
  const defaultSlotStart =
    isActive &&
    addressId &&
    !slotStart &&
    currentQuote?.deliverySlots[0]?.start;
  useEffect(() => {
    if (defaultSlotStart) {
      dispatch(cartSlotSelected(defaultSlotStart));
    }
  }, [dispatch, defaultSlotStart]);
}
