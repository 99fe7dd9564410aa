import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import ValueRow from '../../components/view/ValueRow';
import { spacing } from '../../styles/layout';

// A vaccine's list of ingredients has hundreds of characters, too many for half of the width.
const MAX_INLINE_VALUE_LENGTH = 50;

export default function FactRow({ label, value }) {
  if (value.length <= MAX_INLINE_VALUE_LENGTH) {
    return <ValueRow label={label} value={value} />;
  }

  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xxs },
});
