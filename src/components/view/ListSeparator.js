import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';

/** The gap between the cards of a virtualized list. */
export default function ListSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.sm },
});
