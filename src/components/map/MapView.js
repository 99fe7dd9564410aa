import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import mapPage from '../../../map-page/dist/mapPage';
import useServices from '../../hooks/useServices';
import { selectPosition } from '../../redux/slices/locationSlice';
import MapControls from './MapControls';
import useMapBridge from './useMapBridge';

const NO_MARKERS = [];

function listPolygons(serviceArea) {
  return (serviceArea?.features ?? []).flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  );
}

/**
 * The map moves to `view` (`{center, zoom}`) each time that object changes identity.
 * `topPadding` and `bottomPadding` are the heights that the parent's overlays cover.
 */
export default function MapView({
  view,
  topPadding: top = 0,
  bottomPadding: bottom = 0,
  markers = NO_MARKERS,
  selectedId = null,
  pin = null,
  serviceArea,
  legend,
  locateLabel,
  onLocate,
  onMapPress,
  onMarkerPress,
  onPinMove,
}) {
  const { t } = useTranslation();
  const { WebView } = useServices();
  const position = useSelector(selectPosition);
  const [zoom, setZoom] = useState(view.zoom);
  const clusterLabel = t('pharmacies.map.cluster');

  const { webViewRef, sendCommand, handleMessage } = useMapBridge({
    viewChanged: event => setZoom(event.zoom),
    mapPressed: event => onMapPress(event.point),
    markerPressed: event => onMarkerPress?.(event.id),
    pinMoved: event => onPinMove?.(event.point),
  });

  useEffect(() => {
    sendCommand({ type: 'setPadding', top, bottom });
  }, [sendCommand, top, bottom]);

  useEffect(() => {
    sendCommand({ type: 'setMarkers', markers, clusterLabel });
  }, [sendCommand, markers, clusterLabel]);

  useEffect(() => {
    sendCommand({ type: 'setView', ...view });
  }, [sendCommand, view]);

  useEffect(() => {
    sendCommand({ type: 'selectMarker', id: selectedId });
  }, [sendCommand, selectedId]);

  useEffect(() => {
    sendCommand({ type: 'setUserLocation', point: position });
  }, [sendCommand, position]);

  useEffect(() => {
    sendCommand({ type: 'setPin', point: pin });
  }, [sendCommand, pin]);

  useEffect(() => {
    sendCommand({
      type: 'setServiceArea',
      polygons: listPolygons(serviceArea),
    });
  }, [sendCommand, serviceArea]);

  return (
    <View style={styles.fill}>
      <WebView
        ref={webViewRef}
        html={mapPage}
        style={styles.fill}
        onMessage={handleMessage}
      />
      <MapControls
        padding={{ top, bottom }}
        zoom={zoom}
        legend={legend}
        locateLabel={locateLabel}
        onZoomChange={delta => sendCommand({ type: 'changeZoom', delta })}
        onLocate={onLocate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
