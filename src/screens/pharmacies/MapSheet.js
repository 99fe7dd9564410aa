import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../styles/colors';
import { radii, shadows, spacing } from '../../styles/layout';

const DRAG_START_DISTANCE = 10;
const SWIPE_DISTANCE = 48;

/** A sheet without a backdrop, so that the map above it stays interactive. */
export default function MapSheet({
  onHeightChange,
  onClose,
  onExpand,
  children,
}) {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: [-DRAG_START_DISTANCE, DRAG_START_DISTANCE],
    onUpdate: ({ translationY }) => offset.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > SWIPE_DISTANCE) {
        onClose();
      } else if (translationY < -SWIPE_DISTANCE) {
        onExpand();
      }
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        style={[styles.sheet, animatedStyle]}
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) =>
          onHeightChange(nativeEvent.layout.height)
        }
      >
        <View style={styles.handle} />
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...shadows.top,
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
});
