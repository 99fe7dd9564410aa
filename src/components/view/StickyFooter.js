import { StyleSheet, View } from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import { colors } from '../../styles/colors';
import { shadows, spacing } from '../../styles/layout';

export default function StickyFooter({ style, children }) {
  const bottomInset = useBottomInset();

  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: bottomInset + spacing.md },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...shadows.top,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
});
