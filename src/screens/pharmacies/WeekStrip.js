import {
  formatClosingTime,
  formatIntervals,
} from '@calendula/domain/client/formatOpeningHours.js';
import { listWeekSchedule } from '@calendula/domain/openingHours.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import useNow from '../../hooks/useNow';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import TodayHours from './TodayHours';

function formatDaySpan(t, intervals) {
  return intervals.length > 0
    ? `${intervals[0].open}\n${formatClosingTime(intervals.at(-1).close)}`
    : t('pharmacies.hours.dayOffShort');
}

/** A cell fits only a day's first opening and last closing, so today's breaks go under the strip. */
export default function WeekStrip({ pharmacy }) {
  const { t } = useTranslation();
  const days = listWeekSchedule(pharmacy, useNow());
  const hasBreakToday = days.some(
    day => day.isToday && day.intervals.length > 1,
  );

  return (
    <>
      <View style={styles.strip}>
        {days.map(({ weekday, intervals, isToday }) => (
          <View
            accessible
            key={weekday}
            aria-label={`${t(`pharmacies.weekdays.${weekday}`)}: ${formatIntervals(intervals)}`}
            style={[styles.day, isToday && styles.today]}
          >
            <AppText variant="caption" weight="bold">
              {t(
                isToday
                  ? 'common.date.today'
                  : `pharmacies.shortWeekdays.${weekday}`,
              )}
            </AppText>
            <AppText
              variant="caption"
              weight={isToday ? 'bold' : 'regular'}
              color={isToday ? 'text' : 'textSecondary'}
              align="center"
            >
              {formatDaySpan(t, intervals)}
            </AppText>
          </View>
        ))}
      </View>
      {hasBreakToday && <TodayHours pharmacy={pharmacy} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  today: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTintStrong,
  },
});
