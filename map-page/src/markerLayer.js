import { marker as createLeafletMarker } from 'leaflet';
import Supercluster from 'supercluster';
import { createClusterIcon, createPharmacyIcon } from './icons.js';

// A cluster takes the tone of its best-stocked marker.
const TONES_BY_PRIORITY = ['success', 'pending', 'neutral', 'accent'];

// Markers this far outside the screen, as a share of its size, are ready for a drag.
const OVERSCAN_RATIO = 0.5;
const SELECTED_Z_INDEX_OFFSET = 1000;

const CLUSTER_OPTIONS = {
  // With Leaflet's tile size as the extent, the radius is in pixels.
  extent: 256,
  radius: 58,
  maxZoom: 16,
  map: ({ stock }) => ({
    toneIndex: TONES_BY_PRIORITY.indexOf(stock?.tone ?? 'accent'),
  }),
  reduce(cluster, { toneIndex }) {
    cluster.toneIndex = Math.min(cluster.toneIndex, toneIndex);
  },
};

function createClusterIndex(markers) {
  return new Supercluster(CLUSTER_OPTIONS).load(
    markers.map(marker => ({
      type: 'Feature',
      properties: marker,
      geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
    })),
  );
}

/** Draws only the markers near the screen, in clusters; the selected one is never clustered. */
export function createMarkerLayer(map, viewport, onMarkerPress) {
  let markers = [];
  let clusterLabel = '';
  let selectedId = null;
  let clusterIndex = createClusterIndex([]);
  let selectedLayer = null;
  let layersByKey = new Map();

  function addButton({ point, label, onPress, ...options }) {
    const layer = createLeafletMarker(point, {
      autoPanOnFocus: false,
      ...options,
    });

    layer.on('click keypress', onPress).addTo(map);
    layer.getElement().setAttribute('aria-label', label);

    return layer;
  }

  function addMarker(marker) {
    const isSelected = marker.id === selectedId;

    return addButton({
      point: marker,
      label: marker.label,
      icon: createPharmacyIcon(marker, isSelected),
      zIndexOffset: isSelected ? SELECTED_Z_INDEX_OFFSET : 0,
      onPress: () => onMarkerPress(marker.id),
    });
  }

  function addCluster({ geometry, properties }) {
    const [lng, lat] = geometry.coordinates;
    const { cluster_id: clusterId, point_count: markerCount } = properties;
    const tone = TONES_BY_PRIORITY[properties.toneIndex];

    return addButton({
      point: { lat, lng },
      label: `${clusterLabel}: ${markerCount}`,
      icon: createClusterIcon(markerCount, tone),
      onPress: () =>
        viewport.moveTo({
          center: { lat, lng },
          zoom: clusterIndex.getClusterExpansionZoom(clusterId),
        }),
    });
  }

  function addFeature(feature) {
    return feature.properties.cluster
      ? addCluster(feature)
      : addMarker(feature.properties);
  }

  function drawFeatures(features) {
    const staleLayers = layersByKey;
    layersByKey = new Map();

    for (const feature of features) {
      const key = feature.properties.cluster_id ?? feature.properties.id;
      layersByKey.set(key, staleLayers.get(key) ?? addFeature(feature));
      staleLayers.delete(key);
    }

    staleLayers.forEach(layer => layer.remove());
  }

  function drawVisibleFeatures() {
    const bounds = map.getBounds().pad(OVERSCAN_RATIO);
    const boundingBox = bounds.toBBoxString().split(',').map(Number);

    drawFeatures(clusterIndex.getClusters(boundingBox, map.getZoom()));
  }

  function findSelectedMarker() {
    return markers.find(marker => marker.id === selectedId) ?? null;
  }

  function redrawAll() {
    const selectedMarker = findSelectedMarker();
    selectedLayer?.remove();
    selectedLayer = selectedMarker && addMarker(selectedMarker);

    clusterIndex = createClusterIndex(
      markers.filter(marker => marker !== selectedMarker),
    );
    drawFeatures([]);
    drawVisibleFeatures();
  }

  map.on('moveend', drawVisibleFeatures);

  return {
    setMarkers(command) {
      ({ markers, clusterLabel } = command);
      redrawAll();
    },
    selectMarker({ id }) {
      selectedId = id;
      redrawAll();
      viewport.setFocusPoint(findSelectedMarker());
    },
  };
}
