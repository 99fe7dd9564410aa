import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import AppText from './AppText';

/** A row of a facts table or a price breakdown. */
export default function ValueRow({ label, value, valueColor }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText color={valueColor} align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xxs },
  label: { flex: 1 },
  value: { maxWidth: '55%' },
});
