import { ScrollView, StyleSheet } from 'react-native';
import useRefreshControl from '../../hooks/useRefreshControl';
import { screenPadding, spacing } from '../../styles/layout';

export default function ScreenScrollView({
  onRefresh,
  isPadded = true,
  contentContainerStyle,
  ...scrollViewProps
}) {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        isPadded && styles.padded,
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
  padded: screenPadding,
});
