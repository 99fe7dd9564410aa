import { listWeekSchedule } from '@calendula/domain/openingHours.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/view/AppText';
import Card from '../../components/view/Card';
import SectionHeader from '../../components/view/SectionHeader';
import useNow from '../../hooks/useNow';
import HoursRow from './HoursRow';

export default function WeekHoursCard({ pharmacy }) {
  const { t } = useTranslation();
  const days = listWeekSchedule(pharmacy, useNow());

  return (
    <Card>
      <SectionHeader
        title={t('pharmacies.hours.title')}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {t('pharmacies.hours.timeZone')}
          </AppText>
        }
      />
      {days.map(({ weekday, intervals, isToday, isSpecial }) => (
        <HoursRow
          key={weekday}
          label={t(`pharmacies.weekdays.${weekday}`)}
          note={[
            isToday && t('common.date.today'),
            isSpecial && t('pharmacies.hours.special'),
          ]
            .filter(Boolean)
            .join(' · ')}
          intervals={intervals}
          isHighlighted={isToday}
        />
      ))}
    </Card>
  );
}
