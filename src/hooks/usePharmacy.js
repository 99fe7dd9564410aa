import usePharmacies from './usePharmacies';

/** `pharmacy` is null while loading, without a `pharmacyId`, and when `isInactive`. */
export default function usePharmacy(pharmacyId) {
  const { query, pharmacies } = usePharmacies();
  const pharmacy = pharmacies.find(({ id }) => id === pharmacyId) ?? null;
  // A stored list may predate the pharmacy, so the current request must finish first.
  const isLoaded = query.currentData !== undefined && !query.isFetching;

  return {
    query,
    pharmacy,
    isInactive: Boolean(pharmacyId) && isLoaded && !pharmacy,
  };
}
