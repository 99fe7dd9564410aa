import { calculateDistanceMeters } from '@calendula/domain/geo.js';
import metroStations from '../../../map-page/dist/metroStations';
import { normalizePlaceName } from '../../utils/normalizePlaceName';

const stations = metroStations.map(station => ({
  ...station,
  name: normalizePlaceName(station.name),
}));

/** Returns the line color of the nearest station named `pharmacy.metro`, or null if the map has none. */
export function findMetroColor(pharmacy) {
  const name = normalizePlaceName(pharmacy.metro).replace(/^(м|метро) /, '');
  const [nearestStation] = stations
    .filter(station => station.name === name)
    .sort(
      (left, right) =>
        calculateDistanceMeters(pharmacy, left) -
        calculateDistanceMeters(pharmacy, right),
    );

  return nearestStation?.color ?? null;
}
