import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';

/** Returns the great-circle distance between two `{lat, lng}` points. */
export function calculateDistanceMeters(from, to) {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** `serviceArea` is a GeoJSON FeatureCollection of polygons; its boundary is inside. */
export function isInServiceArea({ lat, lng }, serviceArea) {
  return serviceArea.features.some(feature =>
    booleanPointInPolygon([lng, lat], feature),
  );
}
