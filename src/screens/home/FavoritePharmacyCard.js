import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import QueryState from '../../components/view/QueryState';
import SkeletonList from '../../components/view/SkeletonList';
import usePharmacy from '../../hooks/usePharmacy';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';
import FavoritePharmacyRow from './FavoritePharmacyRow';

export default function FavoritePharmacyCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pharmacyId = useSelector(selectFavoritePharmacyId);
  const { query, pharmacy, isInactive } = usePharmacy(pharmacyId);
  const skeleton = (
    <SkeletonList rowCount={1} imageSize={40} isPadded={false} />
  );

  if (pharmacyId && !pharmacy && !isInactive) {
    return (
      <QueryState isCompact query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryState>
    );
  }

  return (
    <ListCard>
      {pharmacy ? (
        <FavoritePharmacyRow pharmacy={pharmacy} />
      ) : (
        <ListRow
          icon={isInactive ? 'heart-off-outline' : 'heart-outline'}
          title={t('home.pharmacy.choose')}
          subtitle={t(
            isInactive ? 'home.pharmacy.inactive' : 'home.pharmacy.benefit',
          )}
          onPress={() => navigation.navigate('PharmaciesTab')}
        />
      )}
    </ListCard>
  );
}
