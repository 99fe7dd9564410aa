import { useState } from 'react';
import { useSelector } from 'react-redux';
import usePharmacy from '../../hooks/usePharmacy';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';

// Null omits a parameter from the request.
const NO_FILTERS = { categoryId: null, inStock: null, rx: null };

/** `inStock` takes effect only once there is a pharmacy to check, so it may be set before one is chosen. */
export default function useSearchFilters({
  categoryId = null,
  inStock = null,
  pharmacyId,
}) {
  const favoritePharmacyId = useSelector(selectFavoritePharmacyId);
  const { isInactive } = usePharmacy(favoritePharmacyId);
  const [selection, setSelection] = useState({
    ...NO_FILTERS,
    categoryId,
    inStock,
  });

  const stockPharmacyId =
    pharmacyId ?? (isInactive ? null : favoritePharmacyId);
  const values = {
    ...selection,
    inStock: (stockPharmacyId && selection.inStock) || null,
  };

  return {
    values,
    activeCount: Object.values(values).filter(value => value !== null).length,
    stockPharmacyId,
    stockScope: pharmacyId ? 'atPharmacy' : 'atFavorite',
    changeValues: changes =>
      setSelection(current => ({ ...current, ...changes })),
    resetValues: () => setSelection(NO_FILTERS),
  };
}
