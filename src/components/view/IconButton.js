import { StyleSheet } from 'react-native';
import { getButtonColors } from '../../styles/buttonVariants';
import { colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/layout';
import AppPressable from './AppPressable';
import Icon from './Icon';

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  size = sizes.touchTarget,
  iconSize,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { foreground, background } = getButtonColors(variant, disabled);

  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
