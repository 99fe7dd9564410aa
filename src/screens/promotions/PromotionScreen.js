import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { useTranslation } from 'react-i18next';
import { useGetPromotionQuery } from '../../api/promotionsApi';
import EmptyState from '../../components/view/EmptyState';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import SkeletonCards from '../../components/view/SkeletonCards';
import useNow from '../../hooks/useNow';
import PromotionProducts from './PromotionProducts';

export default function PromotionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useGetPromotionQuery(route.params.promotionId);
  const today = getMoscowDate(useNow());
  const hasEnded = query.currentData
    ? query.currentData.endsAt < today
    : query.error?.code === 'PROMOTION_NOT_FOUND';

  return (
    <Screen header={<ScreenHeader title={t('promotions.detailsTitle')} />}>
      {hasEnded ? (
        <EmptyState
          icon="sale-outline"
          title={t('promotions.ended.title')}
          message={t('promotions.ended.message')}
          action={{
            label: t('promotions.ended.action'),
            onPress: () => navigation.popTo('Promotions'),
          }}
        />
      ) : (
        <QueryState
          query={query}
          skeleton={<SkeletonCards heights={[240, 160]} />}
        >
          {promotion => <PromotionProducts promotion={promotion} />}
        </QueryState>
      )}
    </Screen>
  );
}
