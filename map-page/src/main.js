import {
  CITY_VIEW,
  MAP_BOUNDS,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '@calendula/domain/schemas/mapBridge.js';
import { latLngBounds, map as createLeafletMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { createBaseLayer } from './baseLayer.js';
import { sendEvent, subscribeToCommands } from './bridge.js';
import { createMarkerLayer } from './markerLayer.js';
import { createOverlays } from './overlays.js';
import './styles.css';
import { createViewport, toPoint } from './viewport.js';

// Lets a point at the edge of the tiles reach the center of the screen.
const BOUNDS_PADDING_RATIO = 0.3;

const map = createLeafletMap('map', {
  ...CITY_VIEW,
  minZoom: MIN_MAP_ZOOM,
  maxZoom: MAX_MAP_ZOOM,
  maxBounds: latLngBounds(
    [MAP_BOUNDS.south, MAP_BOUNDS.west],
    [MAP_BOUNDS.north, MAP_BOUNDS.east],
  ).pad(BOUNDS_PADDING_RATIO),
  maxBoundsViscosity: 1,
  bounceAtZoomLimits: false,
  // The viewport tracks the size, and the app draws the controls and the attribution.
  trackResize: false,
  zoomControl: false,
  attributionControl: false,
});

const baseLayer = createBaseLayer(document.getElementById('tiles').textContent);
const viewport = createViewport(map, view =>
  sendEvent({ type: 'viewChanged', ...view }),
);
const markerLayer = createMarkerLayer(map, viewport, id =>
  sendEvent({ type: 'markerPressed', id }),
);
const overlays = createOverlays(map, point =>
  sendEvent({ type: 'pinMoved', point }),
);

map.on('click', ({ latlng }) =>
  sendEvent({ type: 'mapPressed', point: toPoint(latlng) }),
);

subscribeToCommands({
  setPadding: viewport.setPadding,
  // Tiles wait for the first view, so that the city is not drawn only to be replaced.
  setView(view) {
    viewport.setView(view);
    baseLayer.addTo(map);
  },
  changeZoom: viewport.changeZoom,
  ...markerLayer,
  ...overlays,
});
sendEvent({ type: 'ready' });
