import { formatRelativeDay } from '@calendula/domain/client/formatDate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import useNow from '../../hooks/useNow';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';

export default function DaySeparator({ instant }) {
  // The date's text depends on the language.
  useTranslation();
  const now = useNow();

  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <AppText
        role="heading"
        variant="caption"
        weight="bold"
        color="textSecondary"
      >
        {formatRelativeDay(instant, now)}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
