import { useMemo, useState } from 'react';
import useNow from '../../hooks/useNow';
import { NO_FILTERS, filterPharmacies } from '../../utils/filterPharmacies';

export default function usePharmacyFilters(pharmacies, initialMinQty = 0) {
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    minQty: initialMinQty,
  });
  const now = useNow();
  // Null keeps the result, and so the map's markers, unchanged from minute to minute.
  const openAt = filters.isOpenNow ? now : null;

  const matches = useMemo(
    () => filterPharmacies(pharmacies, { ...filters, openAt }),
    [pharmacies, filters, openAt],
  );

  return {
    filters,
    matches,
    changeFilters: changes =>
      setFilters(current => ({ ...current, ...changes })),
    resetFilters: () => setFilters(NO_FILTERS),
  };
}
