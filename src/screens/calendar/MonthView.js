import { capitalizeText } from '@calendula/domain/capitalizeText.js';
import { DATE_FORMAT } from '@calendula/domain/moscowTime.js';
import { WEEKDAYS } from '@calendula/domain/openingHours.js';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import IconButton from '../../components/view/IconButton';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import DayButton from './DayButton';
import { describeDays } from './describeDays';

export default function MonthView({ view, onSelect }) {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const [initialDate] = useState(view.selectedDate);
  const month = moment(initialDate).startOf('month').add(monthOffset, 'months');
  const days = describeDays(
    view,
    month.format(DATE_FORMAT),
    month.daysInMonth(),
  );

  return (
    <View style={styles.month}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText aria-live="polite" variant="subtitle">
          {capitalizeText(month.format('MMMM YYYY'))}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.cell}
          >
            {t(`pharmacies.shortWeekdays.${weekday}`)}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        {WEEKDAYS.filter(weekday => weekday < month.isoWeekday()).map(
          weekday => (
            <View key={weekday} style={styles.cell} />
          ),
        )}
        {days.map(day => (
          <View key={day.date} style={styles.cell}>
            <DayButton {...day} onPress={() => onSelect(day.date)} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need the whole width of a small phone.
  month: { gap: spacing.xs, marginHorizontal: -spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs },
  // Just under a seventh, so that a rounding error cannot wrap Sunday to the next row.
  cell: { alignItems: 'center', width: '14.28%' },
});
