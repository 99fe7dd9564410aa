import { hasKnownHours } from '@calendula/domain/openingHours.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FavoriteButton from '../../components/pharmacy/FavoriteButton';
import MetroLabel from '../../components/pharmacy/MetroLabel';
import AppPressable from '../../components/view/AppPressable';
import AppText from '../../components/view/AppText';
import Icon from '../../components/view/Icon';
import { sizes, spacing } from '../../styles/layout';
import MapSheet from './MapSheet';
import PharmacyActions from './PharmacyActions';
import PharmacyBadges from './PharmacyBadges';
import StockRow from './StockRow';
import TodayHours from './TodayHours';
import WeekStrip from './WeekStrip';

/** `isCompact` leaves room for the marker on a small screen. */
export default function PharmacySheet({
  pharmacy,
  isCompact,
  onHeightChange,
  onClose,
  onOpen,
  onOrder,
}) {
  const { t } = useTranslation();
  const Hours = isCompact ? TodayHours : WeekStrip;

  return (
    <MapSheet
      onHeightChange={onHeightChange}
      onClose={onClose}
      onExpand={onOpen}
    >
      <View style={styles.header}>
        <AppPressable
          accessibilityHint={t('pharmacies.openDetailsHint')}
          style={styles.link}
          onPress={onOpen}
        >
          <View style={styles.title}>
            <AppText
              variant={isCompact ? 'subtitle' : 'title'}
              numberOfLines={isCompact ? 2 : 3}
              style={styles.address}
            >
              {pharmacy.address}
            </AppText>
            <Icon
              name="chevron-right"
              size={sizes.iconSmall}
              color="textSecondary"
            />
          </View>
          <MetroLabel pharmacy={pharmacy} />
        </AppPressable>
        <FavoriteButton pharmacyId={pharmacy.id} />
      </View>
      <PharmacyBadges pharmacy={pharmacy} />
      {hasKnownHours(pharmacy) && <Hours pharmacy={pharmacy} />}
      {pharmacy.stock && <StockRow stock={pharmacy.stock} />}
      <PharmacyActions
        phone={pharmacy.phone}
        isCompact={isCompact}
        onOrder={onOrder}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.sm },
  link: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
  },
  title: { flexDirection: 'row', alignItems: 'center' },
  address: { flexShrink: 1 },
});
