import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/view/Button';
import { spacing } from '../../styles/layout';

const ACTIONS = [
  { state: 'taken', labelKey: 'calendar.dose.take', icon: 'check' },
  { state: 'skipped', labelKey: 'calendar.dose.skip', variant: 'secondary' },
];

/** `doseName` tells a screen reader which dose the buttons belong to. */
export default function DoseActions({ doseName, onMark }) {
  const { t } = useTranslation();

  return (
    <View style={styles.actions}>
      {ACTIONS.map(({ state, labelKey, ...buttonProps }) => (
        <Button
          key={state}
          size="small"
          label={t(labelKey)}
          aria-label={`${t(labelKey)}: ${doseName}`}
          style={styles.action}
          onPress={() => onMark(state)}
          {...buttonProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  action: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
