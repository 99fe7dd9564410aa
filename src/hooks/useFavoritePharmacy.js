import { useSelector } from 'react-redux';
import { selectFavoritePharmacyId } from '../redux/slices/sessionSlice';
import usePharmacy from './usePharmacy';

export default function useFavoritePharmacy() {
  return usePharmacy(useSelector(selectFavoritePharmacyId));
}
