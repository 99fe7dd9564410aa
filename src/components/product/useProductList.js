import { useSelector } from 'react-redux';
import { useGetProductsInfiniteQuery } from '../../api/productsApi';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';

/** The paged query of GET /products. `params.pharmacyId` defaults to the favorite pharmacy. */
export default function useProductList(params, options) {
  const favoritePharmacyId = useSelector(selectFavoritePharmacyId);

  return useGetProductsInfiniteQuery(
    { ...params, pharmacyId: params.pharmacyId ?? favoritePharmacyId },
    options,
  );
}
