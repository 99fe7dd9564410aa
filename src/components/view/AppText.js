import { Text } from 'react-native';
import { colors } from '../../styles/colors';
import { fonts, typography } from '../../styles/typography';

/** `variant`, `weight` and `color` are keys of `typography`, `fonts` and `colors`. */
export default function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  'aria-live': liveRegion,
  ...textProps
}) {
  // Unlike View, Text does not convert aria-live to the native prop.
  return (
    <Text
      accessibilityLiveRegion={liveRegion}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
