import { formatFullDate } from '@calendula/domain/client/formatDate.js';
import { getDatePart, joinDateTime } from '@calendula/domain/localTime.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FieldMessage from '../../components/form/FieldMessage';
import AppText from '../../components/view/AppText';
import Icon from '../../components/view/Icon';
import useFormField from '../../hooks/useFormField';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import PickerButton from './PickerButton';

// Midnight does not exist on a daylight saving date in some time zones.
const PICKER_TIME = '12:00';

export default function StartDateField({ name }) {
  const { t } = useTranslation();
  const { value: date, error, setValue } = useFormField(name);
  const label = t('calendar.form.startDate');

  return (
    <View>
      <PickerButton
        mode="date"
        value={joinDateTime(date, PICKER_TIME)}
        aria-label={`${label}, ${formatFullDate(date)}`}
        style={styles.field}
        onPick={dateTime => setValue(getDatePart(dateTime))}
      >
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="bodyLarge">{formatFullDate(date)}</AppText>
        </View>
        <Icon name="calendar-month-outline" color="accentText" />
      </PickerButton>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.textField,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
});
