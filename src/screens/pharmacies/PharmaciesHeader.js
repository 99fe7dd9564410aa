import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SearchField from '../../components/form/SearchField';
import IconButton from '../../components/view/IconButton';
import ScreenHeader from '../../components/view/ScreenHeader';
import UnderlineTabs from '../../components/view/UnderlineTabs';
import { spacing } from '../../styles/layout';
import ProductBar from './ProductBar';

const MAX_SEARCH_LENGTH = 100;

/** In the map view the search field collapses into a button, which gives the map its height. */
export default function PharmaciesHeader({
  viewMode,
  product,
  searchText,
  filterChips,
  hasBackButton,
  onViewModeChange,
  onProductClear,
  onSearchChange,
  onSearchFocus,
  onSearchSubmit,
}) {
  const { t } = useTranslation();
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isList = viewMode === 'list';
  const hasSearchField = isList || isSearchFocused || searchText !== '';

  return (
    <ScreenHeader
      title={t('common.tabs.pharmacies')}
      hasBackButton={hasBackButton}
      trailing={
        !hasSearchField && (
          <IconButton
            icon="magnify"
            label={t('pharmacies.filters.search')}
            onPress={() => setIsSearchFocused(true)}
          />
        )
      }
    >
      <UnderlineTabs
        tabs={[
          {
            value: 'map',
            label: t('pharmacies.views.map'),
            icon: 'map-outline',
          },
          {
            value: 'list',
            label: t('pharmacies.views.list'),
            icon: 'format-list-bulleted',
          },
        ]}
        value={viewMode}
        onChange={onViewModeChange}
      />
      {(product || hasSearchField) && (
        <View style={styles.toolbar}>
          {product && (
            <ProductBar
              product={product}
              style={styles.productBar}
              onClear={onProductClear}
            />
          )}
          {hasSearchField && (
            <SearchField
              value={searchText}
              label={t('pharmacies.filters.search')}
              placeholder={t('pharmacies.filters.placeholder')}
              maxLength={MAX_SEARCH_LENGTH}
              autoFocus={isSearchFocused}
              style={styles.searchField}
              onChangeText={onSearchChange}
              onFocus={() => {
                setIsSearchFocused(true);
                onSearchFocus();
              }}
              onBlur={() => setIsSearchFocused(false)}
              onSubmitEditing={onSearchSubmit}
            />
          )}
          {isList && filterChips}
        </View>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, paddingVertical: 6 },
  productBar: { paddingHorizontal: spacing.lg },
  searchField: { paddingTop: spacing.xxs, paddingBottom: spacing.xxs },
});
