import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/view/EmptyState';

export default function InactivePharmacyState({ productId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="store-off-outline"
      title={t('pharmacies.inactive.title')}
      message={t('pharmacies.inactive.message')}
      action={{
        label: t('pharmacies.inactive.action'),
        onPress: () =>
          navigation.replace('PharmacyMap', { productId, initialView: 'list' }),
      }}
    />
  );
}
