const RUSSIA_BOUNDS = { minLat: 41, maxLat: 82, minLng: 19, maxLng: 180 };

export function isInRussia({ lat, lng }) {
  const { minLat, maxLat, minLng, maxLng } = RUSSIA_BOUNDS;

  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

export function hasSwappedCoordinates({ lat, lng }) {
  return !isInRussia({ lat, lng }) && isInRussia({ lat: lng, lng: lat });
}
