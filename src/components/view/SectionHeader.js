import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import AppText from './AppText';
import Button from './Button';

/** `action` is `{label, onPress}`. */
export default function SectionHeader({ title, action, trailing, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
      {action && (
        <Button variant="text" size="small" style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 32,
  },
  title: { flex: 1 },
  // The touch target overflows the row, so headers with and without an action are equally high.
  action: { marginVertical: -6 },
});
