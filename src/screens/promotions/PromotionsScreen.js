import { useTranslation } from 'react-i18next';
import useCurrentPromotions from '../../components/promotion/useCurrentPromotions';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import SkeletonCards from '../../components/view/SkeletonCards';
import PromotionList from './PromotionList';

export default function PromotionsScreen() {
  const { t } = useTranslation();
  const query = useCurrentPromotions();

  return (
    <Screen header={<ScreenHeader title={t('promotions.title')} />}>
      <QueryState
        query={query}
        skeleton={<SkeletonCards heights={[200, 200]} />}
      >
        {promotions => <PromotionList promotions={promotions} query={query} />}
      </QueryState>
    </Screen>
  );
}
