import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/view/ListRow';
import useFavoritePharmacy from '../../hooks/useFavoritePharmacy';

export default function FavoritePharmacyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pharmacy, isInactive } = useFavoritePharmacy();

  return (
    <ListRow
      icon="heart-outline"
      title={t('profile.favorite.title')}
      subtitle={
        pharmacy?.address ??
        t(isInactive ? 'cart.pharmacy.inactive' : 'profile.favorite.none')
      }
      onPress={() =>
        navigation.navigate('PharmacyMap', {
          initialView: pharmacy ? 'map' : 'list',
        })
      }
    />
  );
}
