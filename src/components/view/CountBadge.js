import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import AppText from './AppText';

const PEAK_SCALE = 1.25;
const SCALE_DURATION_MS = 130;

/** A count over its parent's top right corner. The parent's label must include the count. */
export default function CountBadge({ count }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(PEAK_SCALE, { duration: SCALE_DURATION_MS }),
        withTiming(1, { duration: SCALE_DURATION_MS }),
      ),
    );
  }, [count, scale]);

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
