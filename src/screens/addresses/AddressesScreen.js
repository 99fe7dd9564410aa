import { MAX_ADDRESS_COUNT } from '@calendula/domain/schemas/users.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useGetAddressesQuery } from '../../api/usersApi';
import Button from '../../components/view/Button';
import Notice from '../../components/view/Notice';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import SignInPrompt from '../../components/view/SignInPrompt';
import StickyFooter from '../../components/view/StickyFooter';
import { selectIsSignedIn } from '../../redux/slices/sessionSlice';
import AddressList from './AddressList';

export default function AddressesScreen({ navigation }) {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const query = useGetAddressesQuery(undefined, { skip: !isSignedIn });
  const addressCount = query.currentData?.length ?? 0;

  function handleAdd() {
    navigation.navigate('AddressForm');
  }

  const footer = addressCount > 0 && (
    <StickyFooter>
      {addressCount < MAX_ADDRESS_COUNT ? (
        <Button icon="plus" label={t('addresses.add')} onPress={handleAdd} />
      ) : (
        <Notice message={t('addresses.limitReached')} />
      )}
    </StickyFooter>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('addresses.title')} />}
      footer={footer}
    >
      {isSignedIn ? (
        <QueryState query={query}>
          {addresses => (
            <AddressList
              addresses={addresses}
              onAdd={handleAdd}
              onEdit={addressId =>
                navigation.navigate('AddressForm', { addressId })
              }
              onRefresh={query.refetch}
            />
          )}
        </QueryState>
      ) : (
        <SignInPrompt
          icon="home-map-marker"
          title={t('addresses.signInTitle')}
        />
      )}
    </Screen>
  );
}
