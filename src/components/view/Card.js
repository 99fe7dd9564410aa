import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import AppPressable from './AppPressable';

export default function Card({ style, ...containerProps }) {
  const Container = containerProps.onPress ? AppPressable : View;

  return <Container style={[styles.card, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
