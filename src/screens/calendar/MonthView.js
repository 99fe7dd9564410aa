import { DATE_FORMAT } from '@calendula/domain/moscowTime.js';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import Icon from '../../components/view/Icon';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import { typography } from '../../styles/typography';
import MonthDay from './MonthDay';
import { describeDays } from './describeDays';

const MONDAY = 1;
const THEME = {
  calendarBackground: colors.surface,
  weekVerticalMargin: spacing.xxs,
  textSectionTitleColor: colors.textSecondary,
  textDayHeaderFontFamily: typography.caption.fontFamily,
  textDayHeaderFontSize: typography.caption.fontSize,
  'stylesheet.calendar.header': {
    monthText: {
      ...typography.subtitle,
      color: colors.text,
      textTransform: 'capitalize',
    },
  },
};

// The library takes its names from a global, not from a prop.
function applyLocale(language) {
  LocaleConfig.locales[language] = {
    monthNames: moment.months(),
    monthNamesShort: moment.monthsShort(),
    dayNames: moment.weekdays(),
    dayNamesShort: moment.weekdaysShort(),
  };
  LocaleConfig.defaultLocale = language;
}

function renderArrow(direction) {
  return <Icon name={`chevron-${direction}`} />;
}

export default function MonthView({ view, onSelect }) {
  const { i18n } = useTranslation();
  const [visibleDate, setVisibleDate] = useState(view.selectedDate);
  const month = moment(visibleDate).startOf('month');
  const days = describeDays(
    view,
    month.format(DATE_FORMAT),
    month.daysInMonth(),
  );

  applyLocale(i18n.language);

  return (
    <Calendar
      enableSwipeMonths
      hideExtraDays
      initialDate={view.selectedDate}
      firstDay={MONDAY}
      markedDates={Object.fromEntries(days.map(day => [day.date, day]))}
      dayComponent={MonthDay}
      renderArrow={renderArrow}
      theme={THEME}
      style={styles.calendar}
      onDayPress={({ dateString }) => onSelect(dateString)}
      onMonthChange={({ dateString }) => setVisibleDate(dateString)}
    />
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need the whole width of a small phone.
  calendar: { marginHorizontal: -spacing.lg },
});
