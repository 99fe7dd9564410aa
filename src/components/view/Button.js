import { ActivityIndicator, StyleSheet } from 'react-native';
import { getButtonColors } from '../../styles/buttonVariants';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/** `size` is `large` or `small`. `value` is text at the trailing edge, such as a total. */
export default function Button({
  label,
  value,
  icon,
  variant = 'primary',
  size = 'large',
  disabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const { foreground, background } = getButtonColors(variant, disabled);
  const textVariant = size === 'large' ? 'bodyLarge' : 'body';

  return (
    <AppPressable
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        Boolean(value) && styles.withValue,
        variant === 'text' && styles.unpadded,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={sizes.iconSmall} color={foreground} />
      )}
      <AppText
        variant={textVariant}
        weight="bold"
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
      {Boolean(value) && (
        <AppText variant={textVariant} weight="bold" color={foreground}>
          {value}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  unpadded: { paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  withValue: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
  },
});
