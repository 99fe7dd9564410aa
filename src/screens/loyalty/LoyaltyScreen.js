import { useTranslation } from 'react-i18next';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import CardholderOnly from './CardholderOnly';
import CardOverview from './CardOverview';

export default function LoyaltyScreen() {
  const { t } = useTranslation();

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.tabs.loyalty')} hasBackButton={false} />
      }
    >
      <CardholderOnly>
        <CardOverview />
      </CardholderOnly>
    </Screen>
  );
}
