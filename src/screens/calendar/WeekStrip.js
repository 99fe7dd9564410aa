import { capitalizeText } from '@calendula/domain/capitalizeText.js';
import { DATE_FORMAT, addDays } from '@calendula/domain/moscowTime.js';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '../../components/modals/BottomSheet';
import Button from '../../components/view/Button';
import IconButton from '../../components/view/IconButton';
import useSheet from '../../hooks/useSheet';
import { spacing } from '../../styles/layout';
import DayButton from './DayButton';
import MonthView from './MonthView';
import { describeDays } from './describeDays';

const DAYS_PER_WEEK = 7;

/** `view` is `{calendar, now, today, selectedDate}`. */
export default function WeekStrip({ view, onSelect }) {
  const { t } = useTranslation();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const { selectedDate, today } = view;
  const monday = moment(selectedDate).startOf('isoWeek').format(DATE_FORMAT);
  const month = capitalizeText(moment(selectedDate).format('MMMM'));

  function handleMonthDaySelect(date) {
    closeSheet();
    onSelect(date);
  }

  return (
    <View>
      <View style={styles.controls}>
        <Button
          variant="plain"
          size="small"
          icon="calendar-month-outline"
          label={month}
          aria-label={`${month}, ${t('calendar.chooseDay')}`}
          style={styles.month}
          onPress={openSheet}
        />
        {selectedDate !== today && (
          <Button
            variant="text"
            size="small"
            label={t('common.date.today')}
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousWeek')}
          onPress={() => onSelect(addDays(selectedDate, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextWeek')}
          onPress={() => onSelect(addDays(selectedDate, DAYS_PER_WEEK))}
        />
      </View>
      <View style={styles.days}>
        {describeDays(view, monday, DAYS_PER_WEEK).map(day => (
          <DayButton
            key={day.date}
            hasWeekday
            {...day}
            onPress={() => onSelect(day.date)}
          />
        ))}
      </View>
      <BottomSheet {...sheetProps} title={t('calendar.chooseDay')}>
        <MonthView view={view} onSelect={handleMonthDaySelect} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  month: { flexShrink: 1, marginRight: 'auto', paddingRight: 0 },
  days: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
