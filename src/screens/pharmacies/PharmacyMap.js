import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native';
import MapView from '../../components/map/MapView';
import { describeStock } from '../../components/pharmacy/describeStock';
import Notice from '../../components/view/Notice';
import { sizes, spacing } from '../../styles/layout';
import PharmacySheet from './PharmacySheet';
import StockLegend from './StockLegend';

const CHIP_ROW_HEIGHT = sizes.touchTarget + spacing.xs;
const MIN_HEIGHT_FOR_WEEK_STRIP = 500;
const MIN_HEIGHT_FOR_OVERLAYS = 190;

function createMarker(t, { id, lat, lng, name, address, stock }) {
  const marker = { id, lat, lng, label: `${name}, ${address}`, stock: null };
  if (!stock) {
    return marker;
  }

  const { tone, label } = describeStock(t, stock.qty);

  return {
    ...marker,
    label: `${marker.label}, ${label}`,
    stock: { qty: stock.qty, tone },
  };
}

/** `focus` is the result of useMapFocus. */
export default function PharmacyMap({
  pharmacies,
  focus,
  filterChips,
  hasStock,
  isActive,
  onOpen,
  onOrder,
  onResetFilters,
}) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [mapHeight, setMapHeight] = useState(Infinity);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { view, selectedPharmacy, selectPharmacy, showPoint } = focus;
  const coveredHeight = selectedPharmacy ? sheetHeight : 0;
  // In a narrow strip above the sheet, the chips and the legend would cover the marker.
  const hasOverlays =
    !selectedPharmacy || mapHeight - sheetHeight >= MIN_HEIGHT_FOR_OVERLAYS;

  const markers = useMemo(
    () => pharmacies.map(pharmacy => createMarker(t, pharmacy)),
    [pharmacies, t],
  );

  function handleSelect(pharmacyId) {
    Keyboard.dismiss();
    selectPharmacy(pharmacyId);
  }

  return (
    <View
      aria-hidden={!isActive}
      style={styles.container}
      onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
    >
      <MapView
        view={view}
        markers={markers}
        selectedId={selectedPharmacy?.id}
        topPadding={hasOverlays ? CHIP_ROW_HEIGHT : 0}
        bottomPadding={coveredHeight}
        legend={hasStock && hasOverlays && <StockLegend />}
        locateLabel={t('pharmacies.map.locate')}
        onLocate={showPoint}
        onMapPress={() => handleSelect(null)}
        onMarkerPress={handleSelect}
      />
      {isActive && hasOverlays && (
        <View style={styles.chips}>{filterChips}</View>
      )}
      {isActive && pharmacies.length === 0 && (
        <Notice
          tone="accent"
          icon="map-search-outline"
          title={t('pharmacies.filters.noMatches')}
          action={{
            label: t('pharmacies.filters.reset'),
            onPress: onResetFilters,
          }}
          style={styles.notice}
        />
      )}
      {isActive && selectedPharmacy && (
        <PharmacySheet
          pharmacy={selectedPharmacy}
          isCompact={mapHeight < MIN_HEIGHT_FOR_WEEK_STRIP * fontScale}
          onHeightChange={setSheetHeight}
          onClose={() => selectPharmacy(null)}
          onOpen={() => onOpen(selectedPharmacy.id)}
          onOrder={() => onOrder(selectedPharmacy.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  chips: { position: 'absolute', top: spacing.xs, left: 0, maxWidth: '100%' },
  notice: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xxl,
    left: spacing.lg,
  },
});
