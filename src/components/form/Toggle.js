import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/layout';
import AppPressable from '../view/AppPressable';
import Icon from '../view/Icon';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const CHECKED_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const SLIDE_DURATION_MS = 150;

/** `label` is for screen readers only. */
export default function Toggle({
  label,
  isChecked,
  disabled = false,
  onChange,
}) {
  const thumbStyle = useAnimatedStyle(() => {
    const offset = isChecked ? CHECKED_THUMB_OFFSET : 0;

    return {
      transform: [
        { translateX: withTiming(offset, { duration: SLIDE_DURATION_MS }) },
      ],
    };
  });

  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      style={[styles.touchTarget, disabled && styles.disabled]}
      onPress={() => onChange(!isChecked)}
    >
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {isChecked && <Icon name="check" size={16} />}
        </Animated.View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  disabled: { opacity: 0.4 },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
