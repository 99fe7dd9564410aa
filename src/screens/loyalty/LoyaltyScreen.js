import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import { selectIsSignedIn } from '../../redux/slices/sessionSlice';
import CardOverview from './CardOverview';
import GuestOffer from './GuestOffer';

export default function LoyaltyScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.tabs.loyalty')} hasBackButton={false} />
      }
    >
      {isSignedIn ? <CardOverview /> : <GuestOffer />}
    </Screen>
  );
}
