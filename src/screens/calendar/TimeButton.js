import { getTimePart, joinDateTime } from '@calendula/domain/localTime.js';
import { StyleSheet } from 'react-native';
import AppText from '../../components/view/AppText';
import Icon from '../../components/view/Icon';
import { sizes, spacing } from '../../styles/layout';
import PickerButton from './PickerButton';

// The picker needs a date. This one has no daylight saving change, so every time exists on it.
const PICKER_DATE = '2025-01-15';

/** Opens the time picker at `time`, and calls `onPick` with `HH:mm`. */
export default function TimeButton({
  time,
  label,
  icon,
  color,
  style,
  onPick,
  ...pressableProps
}) {
  return (
    <PickerButton
      mode="time"
      value={joinDateTime(PICKER_DATE, time)}
      aria-label={label}
      style={[styles.button, style]}
      onPick={dateTime => onPick(getTimePart(dateTime))}
      {...pressableProps}
    >
      <Icon name={icon} size={sizes.iconSmall} color="accentText" />
      <AppText variant="subtitle" color={color}>
        {label}
      </AppText>
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
