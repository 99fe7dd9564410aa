import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/layout';

/** `progress` is clamped to the range from 0 to 1. */
export default function ProgressBar({ progress, label, style }) {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  fill: {
    height: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
