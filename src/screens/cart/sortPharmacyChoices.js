import { isOpenAt } from '@calendula/domain/openingHours.js';

function countMissingPacks({ missingLines }) {
  return missingLines.reduce(
    (packCount, line) => packCount + line.qty - line.availableQty,
    0,
  );
}

/** Sorts by coverage of the cart, then open before closed. Ties keep the order of `pharmacies`, which is by distance. */
export function sortPharmacyChoices({ pharmacies, coverage, now }) {
  const coverageByPharmacyId = new Map(
    coverage.map(entry => [entry.pharmacyId, entry]),
  );

  return pharmacies
    .filter(pharmacy => coverageByPharmacyId.has(pharmacy.id))
    .map(pharmacy => ({
      ...coverageByPharmacyId.get(pharmacy.id),
      pharmacy,
      isOpen: isOpenAt(pharmacy, now),
    }))
    .sort(
      (left, right) =>
        right.coveredLineCount - left.coveredLineCount ||
        countMissingPacks(left) - countMissingPacks(right) ||
        Number(right.isOpen) - Number(left.isOpen),
    );
}
