import { formatFullDate } from '@calendula/domain/client/formatDate.js';
import { getEndDate } from '@calendula/domain/courses.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormTextField from '../../components/form/FormTextField';
import Chip from '../../components/view/Chip';
import ChipRow from '../../components/view/ChipRow';
import { spacing } from '../../styles/layout';
import { DAY_COUNT_PRESETS } from './coursePresets';
import { daysTextSchema } from './useCourseForm';

export default function DurationField() {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const { data: days } = daysTextSchema.safeParse(values.days);
  const endDate = days && getEndDate({ startDate: values.startDate, days });

  return (
    <>
      <FormTextField
        selectTextOnFocus
        name="days"
        label={t('calendar.form.days')}
        inputMode="numeric"
        enterKeyHint="done"
        hint={
          endDate &&
          t('calendar.form.endDate', { date: formatFullDate(endDate) })
        }
      />
      <ChipRow style={styles.presets}>
        {DAY_COUNT_PRESETS.map(count => (
          <Chip
            key={count}
            role="radio"
            label={t('calendar.form.dayCount', { count })}
            isSelected={count === days}
            onPress={() => setFieldValue('days', String(count))}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { marginHorizontal: -spacing.lg },
});
