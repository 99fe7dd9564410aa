import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { tones } from '../../styles/colors';
import Petals from '../artwork/Petals';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const ARTWORK_SIZE = 120;
const NARROW_ARTWORK_SIZE = 80;
const ICON_SIZE_RATIO = 0.3;

/** `action` and `secondaryAction` are Button props. The content scrolls if it does not fit. */
export default function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  secondaryAction,
}) {
  const { foreground } = tones[tone];
  const size = useIsNarrowWindow() ? NARROW_ARTWORK_SIZE : ARTWORK_SIZE;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={[styles.artwork, { width: size, height: size }]}>
        <Petals
          size={size}
          color="accent"
          centerColor="surface"
          centerRadius={27}
          style={styles.petals}
        />
        <Icon name={icon} size={size * ICON_SIZE_RATIO} color={foreground} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="bodyLarge" color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  petals: { top: 0, left: 0 },
  actions: {
    gap: spacing.xs,
    minWidth: 220,
    maxWidth: '100%',
    marginTop: spacing.md,
  },
});
