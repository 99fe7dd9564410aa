import { formatIntervals } from '@calendula/domain/client/formatOpeningHours.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';

export default function HoursRow({
  label,
  note,
  intervals,
  isHighlighted = false,
}) {
  const weight = isHighlighted ? 'bold' : 'regular';

  return (
    <View accessible style={[styles.row, isHighlighted && styles.highlighted]}>
      <View style={styles.cell}>
        <AppText variant="bodyLarge" weight={weight}>
          {label}
        </AppText>
        {Boolean(note) && (
          <AppText variant="caption" color="accentText">
            {note}
          </AppText>
        )}
      </View>
      <AppText
        variant="bodyLarge"
        weight={weight}
        color={intervals.length > 0 ? 'text' : 'textSecondary'}
        align="right"
        style={styles.cell}
      >
        {formatIntervals(intervals, '\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  highlighted: { backgroundColor: colors.accentTint },
  cell: { flexGrow: 1 },
});
