import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import SignInPrompt from '../../components/view/SignInPrompt';
import { selectIsSignedIn } from '../../redux/slices/sessionSlice';
import OrderList from './OrderList';

export default function OrdersScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);

  return (
    <Screen header={<ScreenHeader title={t('orders.title')} />}>
      {isSignedIn ? (
        <OrderList />
      ) : (
        <SignInPrompt
          icon="receipt-text-outline"
          title={t('orders.guest.title')}
          message={t('orders.guest.message')}
        />
      )}
    </Screen>
  );
}
