import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import PharmacySummary from '../../components/pharmacy/PharmacySummary';
import Card from '../../components/view/Card';
import EmptyState from '../../components/view/EmptyState';
import PagedList from '../../components/view/PagedList';

export default function PharmacyList({
  pharmacies,
  filters,
  onOpen,
  onRefresh,
  onResetFilters,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);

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
    <PagedList
      ref={listRef}
      query={{ refetch: onRefresh }}
      data={pharmacies}

      renderItem={({ item: pharmacy }) => (
        <Card onPress={() => onOpen(pharmacy.id)}>
          <PharmacySummary pharmacy={pharmacy} stock={pharmacy.stock} />
        </Card>
      )}

      keyboardDismissMode="on-drag"
    />
  );
}
