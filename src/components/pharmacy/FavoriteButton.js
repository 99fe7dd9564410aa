import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useWrite from '../../hooks/useWrite';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';
import { changeFavoritePharmacy } from '../../redux/thunks/sessionThunks';
import IconButton from '../view/IconButton';

export default function FavoriteButton({ pharmacyId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFavorite = useSelector(selectFavoritePharmacyId) === pharmacyId;
  const [setFavorite, { isPending }] = useWrite(id =>
    dispatch(changeFavoritePharmacy(id)),
  );

  return (
    <IconButton
      role="switch"
      aria-checked={isFavorite}
      aria-busy={isPending}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={t('pharmacies.favorite.toggle')}
      variant="secondary"
      onPress={() => setFavorite(isFavorite ? null : pharmacyId)}
    />
  );
}
