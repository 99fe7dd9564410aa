import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  describePromotion,
  formatPromotionEnd,
} from '../../components/promotion/describePromotion';
import EmptyState from '../../components/view/EmptyState';
import PagedList from '../../components/view/PagedList';
import PromotionCard from './PromotionCard';

export default function PromotionList({ promotions, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (promotions.length === 0) {
    return (
      <EmptyState
        icon="sale-outline"
        title={t('promotions.empty.title')}
        message={t('promotions.empty.message')}
        action={{
          label: t('promotions.empty.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'CatalogTab' }),
        }}
      />
    );
  }

  return (
    <PagedList
      query={query}
      data={promotions}
      renderItem={({ item }) => (
        <PromotionCard
          promotion={item}
          details={`${t('promotions.productCount', { count: item.productIds.length })} · ${formatPromotionEnd(item)}`}
          aria-label={describePromotion(item)}
          onPress={() =>
            navigation.navigate('Promotion', { promotionId: item.id })
          }
        />
      )}
    />
  );
}
