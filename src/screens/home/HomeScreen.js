import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Logo from '../../components/artwork/Logo';
import NextDoseTile from '../../components/calendar/NextDoseTile';
import CategoryGrid from '../../components/category/CategoryGrid';
import BonusTile from '../../components/loyalty/BonusTile';
import ActiveOrderCard from '../../components/order/ActiveOrderCard';
import SearchLink from '../../components/product/SearchLink';
import PromotionCarousel from '../../components/promotion/PromotionCarousel';
import AppText from '../../components/view/AppText';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import SectionHeader from '../../components/view/SectionHeader';
import { spacing } from '../../styles/layout';
import FavoritePharmacyCard from './FavoritePharmacyCard';
import ProductCarousel from './ProductCarousel';
import Shortcuts from './Shortcuts';
import useHomeContent from './useHomeContent';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const content = useHomeContent();

  function createLink(label, routeName) {
    return { label, onPress: () => navigation.navigate(routeName) };
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common.appName')}
          leading={<Logo size={36} />}
          hasBackButton={false}
        >
          <SearchLink />
        </ScreenHeader>
      }
    >
      <ScreenScrollView onRefresh={content.refetchAll}>
        {content.activeOrders.map(order => (
          <ActiveOrderCard key={order.id} order={order} />
        ))}
        <PromotionCarousel style={styles.edgeToEdge} />
        <Shortcuts />
        <FavoritePharmacyCard />
        <View style={styles.tiles}>
          <BonusTile style={styles.tile} />
          <NextDoseTile style={styles.tile} />
        </View>
        <ProductCarousel
          hasWideCards
          title={t('home.buyAgain')}
          action={createLink(t('home.allOrders'), 'Orders')}
          products={content.purchasedProducts}
        />
        <ProductCarousel
          title={t('home.promoted')}
          action={createLink(t('home.allPromotions'), 'Promotions')}
          products={content.promotedProducts}
        />
        {content.hasCategories && (
          <>
            <SectionHeader
              title={t('catalog.categories')}
              action={createLink(t('home.wholeCatalog'), 'CatalogTab')}
            />
            <CategoryGrid />
          </>
        )}
        <ProductCarousel
          title={t('home.fromCatalog')}
          products={content.suggestedProducts}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('product.contraindications')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
