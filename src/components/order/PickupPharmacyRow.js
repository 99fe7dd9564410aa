import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import usePharmacy from '../../hooks/usePharmacy';
import { selectCartPharmacyId } from '../../redux/slices/cartSlice';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';
import ListRow from '../view/ListRow';
import PharmacyStatusText from './PharmacyStatusText';

export default function PickupPharmacyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favoritePharmacyId = useSelector(selectFavoritePharmacyId);
  const { pharmacy, isInactive } = usePharmacy(
    useSelector(selectCartPharmacyId),
  );

  const content = pharmacy
    ? {
        title: pharmacy.address,
        subtitle: <PharmacyStatusText pharmacy={pharmacy} />,
      }
    : {
        title: t('cart.pharmacy.choose'),
        subtitle: t(
          isInactive ? 'cart.pharmacy.inactive' : 'cart.pharmacy.chooseHint',
        ),
      };

  return (
    <ListRow
      {...content}
      icon={
        pharmacy?.id === favoritePharmacyId ? 'heart' : 'storefront-outline'
      }
      accessibilityHint={t('cart.pharmacy.choose')}
      onPress={() => navigation.navigate('PharmacyChoice')}
    />
  );
}
