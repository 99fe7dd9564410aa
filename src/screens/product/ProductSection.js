import { StyleSheet, View } from 'react-native';
import SectionHeader from '../../components/view/SectionHeader';
import { colors } from '../../styles/colors';
import { screenPadding, spacing } from '../../styles/layout';

export default function ProductSection({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      {Boolean(title) && <SectionHeader title={title} action={action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    ...screenPadding,
    gap: spacing.xs,
    backgroundColor: colors.surface,
  },
});
