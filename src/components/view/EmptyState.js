import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import { tones } from '../../styles/colors';
import Petals from '../artwork/Petals';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const ARTWORK_SIZE = 120;
const ICON_SIZE = 36;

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

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.artwork}>
        <Petals
          size={ARTWORK_SIZE}
          color="accent"
          centerColor="surface"
          centerRadius={27}
          style={styles.petals}
        />
        <Icon name={icon} size={ICON_SIZE} color={foreground} />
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
    padding: spacing.xl,
  },
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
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
