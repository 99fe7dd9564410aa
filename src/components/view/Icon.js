import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../styles/colors';
import { sizes } from '../../styles/layout';

export default function Icon({
  name,
  size = sizes.icon,
  color = 'text',
  style,
}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
