import {
  formatDayMonth,
  formatRelativeDay,
} from '@calendula/domain/client/formatDate.js';
import { listDayDoses } from '@calendula/domain/doses.js';
import { getLocalDateTime } from '@calendula/domain/localTime.js';
import {
  MS_PER_HOUR,
  addMilliseconds,
  countDaysBetween,
} from '@calendula/domain/moscowTime.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/view/AppText';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import SectionHeader from '../../components/view/SectionHeader';
import DoseGroup from './DoseGroup';

const ACTION_LEAD_TIME_MS = 2 * MS_PER_HOUR;

/** `Сегодня, 14 января` */
function formatDayTitle(date, today) {
  const relativeDay = formatRelativeDay(date, today);

  return Math.abs(countDaysBetween(today, date)) <= 1
    ? `${relativeDay}, ${formatDayMonth(date)}`
    : relativeDay;
}

export default function DayDoses({ view }) {
  const { t } = useTranslation();
  const { calendar, now, today, selectedDate } = view;
  const doses = listDayDoses(calendar, selectedDate);
  const dateTimes = [...new Set(doses.map(dose => dose.scheduledAt))];
  const takenCount = doses.filter(dose => dose.state === 'taken').length;

  // The buttons of a distant dose would invite taking it right after the previous one.
  const isActionable = dateTime =>
    dateTime <= getLocalDateTime(addMilliseconds(now, ACTION_LEAD_TIME_MS)) ||
    (selectedDate === today && dateTime === dateTimes[0]);

  const summary = doses.length > 0 && selectedDate <= today && (
    <AppText color="textSecondary">
      {t('calendar.day.takenCount', { takenCount, doseCount: doses.length })}
    </AppText>
  );

  return (
    <>
      <SectionHeader
        title={formatDayTitle(selectedDate, today)}
        trailing={summary}
      />
      {dateTimes.map(dateTime => (
        <DoseGroup
          key={dateTime}
          doses={doses.filter(dose => dose.scheduledAt === dateTime)}
          now={now}
          isActionable={isActionable(dateTime)}
        />
      ))}
      {doses.length === 0 && (
        <ListCard>
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={t('calendar.day.empty')}
            titleColor="textSecondary"
          />
        </ListCard>
      )}
    </>
  );
}
