import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import { getToneIcon } from './getToneIcon';

/** `action` is `{label, onPress}`. `children` are drawn under the text. */
export default function Notice({
  title,
  message,
  tone = 'info',
  icon = getToneIcon(tone),
  action,
  style,
  children,
}) {
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.row}
      >
        <Icon name={icon} size={sizes.iconSmall} color={foreground} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <AppText weight="bold" color={foreground}>
              {title}
            </AppText>
          )}
          {Boolean(message) && <AppText>{message}</AppText>}
        </View>
      </View>
      {action && <Button variant="surface" size="small" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
