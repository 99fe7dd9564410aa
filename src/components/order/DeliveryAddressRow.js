import { formatAddress } from '@calendula/domain/client/formatAddress.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useGetAddressesQuery } from '../../api/usersApi';
import { cartAddressSelected, selectCart } from '../../redux/slices/cartSlice';
import RadioRow from '../form/RadioRow';
import BottomSheet from '../modals/BottomSheet';
import Button from '../view/Button';
import ListRow from '../view/ListRow';

export default function DeliveryAddressRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { addressId } = useSelector(selectCart);
  const { currentData: addresses = [] } = useGetAddressesQuery();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedAddress = addresses.find(({ id }) => id === addressId);

  function openAddressForm() {
    setIsSheetVisible(false);
    navigation.navigate('AddressForm', { selectForCart: true });
  }

  function selectAddress({ id }) {
    dispatch(cartAddressSelected(id));
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="truck-outline"
        title={
          selectedAddress
            ? formatAddress(selectedAddress)
            : t('cart.address.choose')
        }
        subtitle={selectedAddress?.comment}
        onPress={
          addresses.length > 0 ? () => setIsSheetVisible(true) : openAddressForm
        }
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('cart.address.title')}
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label={t('cart.address.add')}
            onPress={openAddressForm}
          />
        }
        onClose={() => setIsSheetVisible(false)}
      >
        {addresses.map(address => (
          <RadioRow
            key={address.id}
            title={formatAddress(address)}
            subtitle={address.comment}
            isSelected={address.id === addressId}
            onPress={() => selectAddress(address)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
