import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useGetAddressesQuery } from '../../api/usersApi';
import EmptyState from '../../components/view/EmptyState';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import SignInPrompt from '../../components/view/SignInPrompt';
import { selectIsSignedIn } from '../../redux/slices/sessionSlice';
import AddressForm from './AddressForm';

export default function AddressFormScreen({ navigation, route }) {
  const { addressId, selectForCart = false } = route.params ?? {};
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const query = useGetAddressesQuery(undefined, {
    skip: !addressId || !isSignedIn,
  });
  const address = query.currentData?.find(({ id }) => id === addressId);

  const header = (
    <ScreenHeader
      title={t(
        addressId ? 'addresses.form.editTitle' : 'addresses.form.newTitle',
      )}
      hasCartButton={false}
    />
  );

  if (!addressId || address) {
    return (
      <AddressForm
        header={header}
        address={address}
        selectForCart={selectForCart}
      />
    );
  }

  return (
    <Screen header={header}>
      {isSignedIn ? (
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="home-map-marker"
              title={t('addresses.deleted')}
              action={{
                label: t('common.back'),
                onPress: () => navigation.goBack(),
              }}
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
