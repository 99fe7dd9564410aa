import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../components/view/Badge';
import useOpeningStatus from '../../hooks/useOpeningStatus';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';
import { spacing } from '../../styles/layout';

export default function PharmacyBadges({ pharmacy }) {
  const { t } = useTranslation();
  const { label, tone } = useOpeningStatus(pharmacy);
  const isFavorite = useSelector(selectFavoritePharmacyId) === pharmacy.id;

  return (
    <View style={styles.badges}>
      <Badge label={label} tone={tone} />
      {isFavorite && (
        <Badge label={t('pharmacies.favorite.badge')} tone="accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
