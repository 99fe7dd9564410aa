import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import {
  describePromotion,
  formatPromotionEnd,
} from '../../components/promotion/describePromotion';
import EmptyState from '../../components/view/EmptyState';
import ListSeparator from '../../components/view/ListSeparator';
import useRefreshControl from '../../hooks/useRefreshControl';
import { screenPadding } from '../../styles/layout';
import PromotionCard from './PromotionCard';

export default function PromotionList({ promotions, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(onRefresh);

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
    <FlashList
      data={promotions}
      keyExtractor={promotion => promotion.id}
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
      ItemSeparatorComponent={ListSeparator}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={screenPadding}
    />
  );
}
