import { geoJSON, marker as createLeafletMarker } from 'leaflet';
import { colors } from '../../src/styles/colors.js';
import { createAddressIcon, createUserLocationIcon } from './icons.js';
import { toPoint } from './viewport.js';

const SERVICE_AREA_STYLE = {
  color: colors.accentText,
  weight: 1.5,
  fillColor: colors.accent,
  fillOpacity: 0.1,
};

/** The user's location, the address pin and the delivery service area. */
export function createOverlays(map, onPinMove) {
  const userLocation = createLeafletMarker(map.getCenter(), {
    icon: createUserLocationIcon(),
    interactive: false,
    keyboard: false,
    pane: 'shadowPane',
  });
  const pin = createLeafletMarker(map.getCenter(), {
    icon: createAddressIcon(),
    draggable: true,
    autoPan: true,
    keyboard: false,
  });
  const serviceArea = geoJSON(null, {
    style: SERVICE_AREA_STYLE,
    interactive: false,
  }).addTo(map);

  pin.on('dragend', () => onPinMove(toPoint(pin.getLatLng())));

  function setMarkerPoint(marker, point) {
    if (point) {
      marker.setLatLng(point).addTo(map);
    } else {
      marker.remove();
    }
  }

  return {
    setUserLocation: ({ point }) => setMarkerPoint(userLocation, point),
    setPin: ({ point }) => setMarkerPoint(pin, point),
    setServiceArea({ polygons }) {
      serviceArea.clearLayers();
      for (const coordinates of polygons) {
        serviceArea.addData({ type: 'Polygon', coordinates });
      }
    },
  };
}
