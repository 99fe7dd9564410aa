import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/view/EmptyState';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import SkeletonList from '../../components/view/SkeletonList';
import useOrderHere from '../../hooks/useOrderHere';
import { colors } from '../../styles/colors';
import PharmaciesHeader from './PharmaciesHeader';
import PharmacyFilterChips from './PharmacyFilterChips';
import PharmacyList from './PharmacyList';
import PharmacyMap from './PharmacyMap';
import useMapFocus from './useMapFocus';
import usePharmacyFilters from './usePharmacyFilters';
import useStockedPharmacies from './useStockedPharmacies';

/** Serves both the tab and the PharmacyMap route. */
export default function PharmaciesScreen({ navigation, route }) {
  const { productId, pharmacyId, initialView = 'map' } = route.params ?? {};
  const { t } = useTranslation();
  const [viewMode, setViewMode] = useState(initialView);
  const { query, pharmacies, product, refetchAll } =
    useStockedPharmacies(productId);
  const { filters, matches, changeFilters, resetFilters } = usePharmacyFilters(
    pharmacies,
    route.params?.minQty,
  );
  const focus = useMapFocus({ pharmacyId, matches, searchText: filters.text });
  const { minQty } = filters;
  const orderHere = useOrderHere({ product, minQty });

  const filterChips = (
    <PharmacyFilterChips
      filters={filters}
      product={product}
      onChange={changeFilters}
    />
  );

  function openPharmacy(id) {
    navigation.navigate('Pharmacy', { pharmacyId: id, productId, minQty });
  }

  function renderContent() {
    if (pharmacies.length === 0) {
      return (
        <EmptyState
          icon="map-marker-outline"
          title={t('pharmacies.empty.title')}
          message={t('pharmacies.empty.message')}
          action={{ label: t('pharmacies.empty.refresh'), onPress: refetchAll }}
        />
      );
    }

    // The list covers the map, which stays mounted and so keeps its position.
    return (
      <>
        <PharmacyMap
          pharmacies={matches}
          focus={focus}
          filterChips={filterChips}
          hasStock={Boolean(product)}
          isActive={viewMode === 'map'}
          onOpen={openPharmacy}
          onOrder={orderHere}
          onResetFilters={resetFilters}
        />
        {viewMode === 'list' && (
          <View style={styles.list}>
            <PharmacyList
              pharmacies={matches}
              filters={filters}
              onOpen={openPharmacy}
              onRefresh={refetchAll}
              onResetFilters={resetFilters}
            />
          </View>
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <PharmaciesHeader
          viewMode={viewMode}
          product={product}
          searchText={filters.text}
          filterChips={filterChips}
          hasBackButton={route.name === 'PharmacyMap'}
          onViewModeChange={setViewMode}
          onProductClear={() => navigation.setParams({ productId: undefined })}
          onSearchChange={text => changeFilters({ text })}
          onSearchFocus={() => focus.selectPharmacy(null)}
          onSearchSubmit={() => focus.selectPharmacy(matches[0]?.id)}
        />
      }
    >
      <QueryState query={query} skeleton={<SkeletonList imageSize={0} />}>
        {renderContent}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
});
