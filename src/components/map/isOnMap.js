import { MAP_BOUNDS } from '@calendula/domain/schemas/mapBridge.js';

export function isOnMap({ lat, lng }) {
  const { south, west, north, east } = MAP_BOUNDS;

  return lat >= south && lat <= north && lng >= west && lng <= east;
}
