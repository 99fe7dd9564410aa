import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import usePulseStyle from '../../hooks/usePulseStyle';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import AppText from './AppText';

/** A count over its parent's top right corner. The parent's label must include the count. */
export default function CountBadge({ count }) {
  const animatedStyle = usePulseStyle(count);

  return (
    <Animated.View aria-hidden style={[styles.badge, animatedStyle]}>
      <AppText
        variant="caption"
        weight="black"
        color="textInverse"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -8,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
