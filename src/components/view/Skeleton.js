import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/layout';

const MIN_OPACITY = 0.4;
const MAX_OPACITY = 0.8;
const FADE_DURATION_MS = 800;
const INFINITE_REPEAT_COUNT = -1;

export default function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.control,
  style,
}) {
  const opacity = useSharedValue(MAX_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS });
    opacity.set(withRepeat(fade, INFINITE_REPEAT_COUNT, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, borderRadius: radius },
        style,
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
});
