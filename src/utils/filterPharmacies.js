import { isOpenAt } from '@calendula/domain/openingHours.js';
import { normalizePlaceName } from './normalizePlaceName';

export const NO_FILTERS = {
  text: '',
  isOpenNow: false,
  is24h: false,
  minQty: 0,
};

function containsWords({ name, address, metro }, words) {
  return words.every(word =>
    normalizePlaceName(`${name} ${address} ${metro ?? ''}`).includes(word),
  );
}

/** `openAt` is a Date or null. `minQty` applies only to pharmacies that carry `stock`. */
export function filterPharmacies(pharmacies, { text, openAt, is24h, minQty }) {
  const words = normalizePlaceName(text)
    .split(' ')
    .filter(
      (word, index) => word && !(index === 0 && /^(м|метро)$/.test(word)),
    );

  return pharmacies.filter(
    pharmacy =>
      (!is24h || pharmacy.is24h) &&
      (!pharmacy.stock || pharmacy.stock.qty >= minQty) &&
      (!openAt || isOpenAt(pharmacy, openAt)) &&
      containsWords(pharmacy, words),
  );
}
