import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';

/** Scrolls from edge to edge of the screen, or with `isWrapped` wraps inside its parent. */
export default function ChipRow({ isWrapped = false, style, children }) {
  if (isWrapped) {
    return <View style={[styles.wrapped, style]}>{children}</View>;
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
