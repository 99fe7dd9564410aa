import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import PharmacySummary from '../../components/pharmacy/PharmacySummary';
import Card from '../../components/view/Card';
import EmptyState from '../../components/view/EmptyState';
import ListSeparator from '../../components/view/ListSeparator';
import useRefreshControl from '../../hooks/useRefreshControl';
import { screenPadding } from '../../styles/layout';

export default function PharmacyList({
  pharmacies,
  filters,
  onOpen,
  onRefresh,
  onResetFilters,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const refreshControl = useRefreshControl(onRefresh);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filters]);

  if (pharmacies.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('pharmacies.filters.noMatches')}
        message={t('pharmacies.filters.noMatchesHint')}
        action={{
          label: t('pharmacies.filters.reset'),
          onPress: onResetFilters,
        }}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={pharmacies}
      keyExtractor={pharmacy => pharmacy.id}
      renderItem={({ item: pharmacy }) => (
        <Card onPress={() => onOpen(pharmacy.id)}>
          <PharmacySummary pharmacy={pharmacy} stock={pharmacy.stock} />
        </Card>
      )}
      ItemSeparatorComponent={ListSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={screenPadding}
    />
  );
}
