import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/** A checkbox if `isSelected` is a boolean, otherwise a button. */
export default function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  style,
  ...pressableProps
}) {
  const leadingIcon = isSelected ? 'check' : icon;
  const color = isSelected ? 'accentText' : 'text';

  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.touchTarget, style]}
      {...pressableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && (
          <Icon
            name={leadingIcon}
            size={sizes.iconSmall}
            color={isSelected ? color : 'textSecondary'}
          />
        )}
        <AppText color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon
            name={trailingIcon}
            size={sizes.iconSmall}
            color={color}
            style={styles.trailingIcon}
          />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: 280,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
  trailingIcon: { marginRight: -spacing.xs },
});
