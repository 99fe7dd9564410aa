import { MAX_TIMES_PER_DAY } from '@calendula/domain/schemas/courses.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FieldMessage from '../../components/form/FieldMessage';
import Chip from '../../components/view/Chip';
import ChipRow from '../../components/view/ChipRow';
import IconButton from '../../components/view/IconButton';
import useFormField from '../../hooks/useFormField';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import TimeButton from './TimeButton';
import { TIME_PRESETS } from './coursePresets';

const NEW_TIME = '12:00';

export default function TimesField({ name }) {
  const { t } = useTranslation();
  const { value: times, error, setValue, setTouched } = useFormField(name);

  function changeTimes(nextTimes) {
    setTouched(true, false);
    setValue([...nextTimes].sort());
  }

  const listOtherTimes = index =>
    times.filter((_, otherIndex) => otherIndex !== index);

  return (
    <View>
      <ChipRow style={styles.presets}>
        {TIME_PRESETS.map(preset => (
          <Chip
            key={preset.length}
            role="radio"
            label={t('calendar.courses.frequency', { count: preset.length })}
            isSelected={preset.length === times.length}
            onPress={() =>
              changeTimes(preset.length === times.length ? times : preset)
            }
          />
        ))}
      </ChipRow>
      <View style={styles.times}>
        {times.map((time, index) => (
          <View
            key={index}
            style={[
              styles.time,
              listOtherTimes(index).includes(time) && styles.duplicate,
            ]}
          >
            <TimeButton
              time={time}
              label={time}
              aria-label={t('calendar.form.changeTime', { time })}
              icon="clock-outline"
              style={styles.timeButton}
              onPick={pickedTime =>
                changeTimes([...listOtherTimes(index), pickedTime])
              }
            />
            {times.length > 1 && (
              <IconButton
                icon="close"
                iconSize={sizes.iconSmall}
                variant="muted"
                label={t('calendar.form.removeTime', { time })}
                onPress={() => changeTimes(listOtherTimes(index))}
              />
            )}
          </View>
        ))}
      </View>
      <FieldMessage error={error} />
      {times.length < MAX_TIMES_PER_DAY && (
        <TimeButton
          time={NEW_TIME}
          label={t('calendar.form.addTime')}
          icon="plus"
          color="accentText"
          onPick={pickedTime => changeTimes([...times, pickedTime])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { marginHorizontal: -spacing.lg, marginBottom: spacing.xs },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: '48.8%',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  duplicate: { borderColor: colors.error },
  timeButton: { paddingLeft: spacing.md },
});
