import { useSelector } from 'react-redux';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';

/** The argument of a product's queries. `pharmacyId` defaults to the favorite pharmacy. */
export default function useProductArgs({ productId, pharmacyId }) {
  const favoritePharmacyId = useSelector(selectFavoritePharmacyId);

  return { productId, pharmacyId: pharmacyId ?? favoritePharmacyId };
}
