import { formatIntervals } from '@calendula/domain/client/formatOpeningHours.js';
import { listWeekSchedule } from '@calendula/domain/openingHours.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/view/AppText';
import useNow from '../../hooks/useNow';

export default function TodayHours({ pharmacy }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = listWeekSchedule(pharmacy, now).find(day => day.isToday);

  return (
    <AppText variant="caption" color="textSecondary">
      {`${t('common.date.today')}: ${formatIntervals(today.intervals)}`}
    </AppText>
  );
}
