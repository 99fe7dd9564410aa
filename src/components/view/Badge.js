import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import AppText from './AppText';

export default function Badge({ label, tone = 'neutral', style }) {
  const { foreground, background } = tones[tone];

  // The outer row keeps the fill as wide as the label in a parent that stretches its children.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <AppText variant="caption" weight="bold" color={foreground}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
});
