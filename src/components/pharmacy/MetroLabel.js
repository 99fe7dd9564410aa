import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../styles/colors';
import { formatDistance } from '../../utils/formatDistance';
import AppText from '../view/AppText';
import Icon from '../view/Icon';
import { findMetroColor } from './findMetroColor';

const ICON_SIZE = 18;

/** The metro station and the distance, or whichever of them the pharmacy has. */
export default function MetroLabel({ pharmacy, style }) {
  const { t } = useTranslation();
  const { metro, distanceMeters = null } = pharmacy;
  const distance =
    distanceMeters !== null &&
    t('pharmacies.distance', { distance: formatDistance(distanceMeters) });

  if (!metro && !distance) {
    return null;
  }

  return (
    <View style={[styles.row, style]}>
      {metro ? (
        <View aria-hidden>
          <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 18 18">
            <Circle
              cx={9}
              cy={9}
              r={8.5}
              fill={findMetroColor(pharmacy) ?? colors.neutral}
            />
            <Path
              d="M5.4 12.2V5.8L9 10.6l3.6-4.8v6.4"
              fill="none"
              stroke={colors.surface}
              strokeWidth={1.6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      ) : (
        <Icon name="walk" size={ICON_SIZE} color="textSecondary" />
      )}
      <AppText color="textSecondary" style={styles.label}>
        {[metro, distance].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
