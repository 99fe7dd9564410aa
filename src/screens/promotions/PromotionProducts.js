import { formatDayMonth } from '@calendula/domain/client/formatDate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProductList from '../../components/product/ProductList';
import useProductList from '../../components/product/useProductList';
import AppText from '../../components/view/AppText';
import EmptyState from '../../components/view/EmptyState';
import SectionHeader from '../../components/view/SectionHeader';
import { spacing } from '../../styles/layout';
import PromotionCard from './PromotionCard';

export default function PromotionProducts({ promotion }) {
  const { t } = useTranslation();
  const query = useProductList({ promotionId: promotion.id });
  const period = t('promotions.period', {
    startDate: formatDayMonth(promotion.startsAt),
    endDate: formatDayMonth(promotion.endsAt),
  });

  return (
    <ProductList
      query={query}
      header={
        <View style={styles.header}>
          <PromotionCard
            promotion={promotion}
            details={period}
            description={promotion.description}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            {t('product.contraindications')}
          </AppText>
          <SectionHeader title={t('promotions.products')} />
        </View>
      }
      empty={
        <EmptyState icon="package-variant" title={t('promotions.noProducts')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: spacing.sm },
});
