import { formatAddress } from '@calendula/domain/client/formatAddress.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useGetAddressesQuery } from '../../api/usersApi';
import useSheet from '../../hooks/useSheet';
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
  const { sheetProps, openSheet, closeSheet, closeAndRun } = useSheet();
  const selectedAddress = addresses.find(({ id }) => id === addressId);

  function openAddressForm() {
    navigation.navigate('AddressForm', { selectForCart: true });
  }

  function selectAddress({ id }) {
    dispatch(cartAddressSelected(id));
    closeSheet();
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
        onPress={addresses.length > 0 ? openSheet : openAddressForm}
      />
      <BottomSheet
        {...sheetProps}
        title={t('cart.address.title')}
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label={t('cart.address.add')}
            onPress={() => closeAndRun(openAddressForm)}
          />
        }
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
