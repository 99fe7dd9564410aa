import { useEffect, useRef } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const PEAK_SCALE = 1.25;
const SCALE_DURATION_MS = 130;

/** Returns a style that scales up and back when `value` changes. Reanimated skips it under reduced motion. */
export default function usePulseStyle(value) {
  const scale = useSharedValue(1);
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (value === previousValueRef.current) {
      return;
    }

    previousValueRef.current = value;
    scale.set(
      withSequence(
        withTiming(PEAK_SCALE, { duration: SCALE_DURATION_MS }),
        withTiming(1, { duration: SCALE_DURATION_MS }),
      ),
    );
  }, [value, scale]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
