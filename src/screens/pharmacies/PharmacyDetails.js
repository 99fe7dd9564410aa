import { hasKnownHours } from '@calendula/domain/openingHours.js';
import { formatPhone } from '@calendula/domain/phone.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FavoriteButton from '../../components/pharmacy/FavoriteButton';
import MetroLabel from '../../components/pharmacy/MetroLabel';
import AppText from '../../components/view/AppText';
import Card from '../../components/view/Card';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import useCallPhone from '../../hooks/useCallPhone';
import { spacing } from '../../styles/layout';
import PharmacyBadges from './PharmacyBadges';
import ProductBar from './ProductBar';
import SpecialHoursCard from './SpecialHoursCard';
import StockRow from './StockRow';
import WeekHoursCard from './WeekHoursCard';

export default function PharmacyDetails({
  pharmacy,
  product,
  onShowOnMap,
  onRefresh,
}) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              {pharmacy.address}
            </AppText>
            <AppText color="textSecondary">{pharmacy.name}</AppText>
          </View>
          <FavoriteButton pharmacyId={pharmacy.id} />
        </View>
        <MetroLabel pharmacy={pharmacy} />
        <PharmacyBadges pharmacy={pharmacy} />
      </Card>
      {product && (
        <Card style={styles.card}>
          <ProductBar product={product} />
          <StockRow stock={pharmacy.stock} />
        </Card>
      )}
      <SpecialHoursCard pharmacy={pharmacy} />
      {hasKnownHours(pharmacy) && <WeekHoursCard pharmacy={pharmacy} />}
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title={t('pharmacies.showOnMap')}
          onPress={onShowOnMap}
        />
        {pharmacy.phone && (
          <ListRow
            icon="phone-outline"
            title={formatPhone(pharmacy.phone)}
            onPress={() => callPhone(pharmacy.phone)}
          />
        )}
      </ListCard>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.sm },
  titles: { flex: 1 },
});
