import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that the scaled image still covers its frame. */
function clampOffset({ x, y }, scale, { width, height }) {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;

  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

export default function ZoomableImage({ uri, label }) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const frameSize = useSharedValue({ width: 0, height: 0 });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y } = offset.get();
      offset.set(
        clampOffset(
          { x: x + changeX, y: y + changeY },
          scale.get(),
          frameSize.get(),
        ),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get(), scale.get(), frameSize.get());

    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
    };
  });

  function handleLayout({ nativeEvent: { layout } }) {
    frameSize.set({ width: layout.width, height: layout.height });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame} onLayout={handleLayout}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={[StyleSheet.absoluteFill, animatedStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
