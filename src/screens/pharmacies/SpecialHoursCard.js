import { formatRelativeDay } from '@calendula/domain/client/formatDate.js';
import { listUpcomingSpecialHours } from '@calendula/domain/openingHours.js';
import { useTranslation } from 'react-i18next';
import Card from '../../components/view/Card';
import SectionHeader from '../../components/view/SectionHeader';
import useNow from '../../hooks/useNow';
import HoursRow from './HoursRow';

export default function SpecialHoursCard({ pharmacy }) {
  const { t } = useTranslation();
  const now = useNow();
  const specialHours = listUpcomingSpecialHours(pharmacy, now);

  if (specialHours.length === 0) {
    return null;
  }

  return (
    <Card>
      <SectionHeader title={t('pharmacies.hours.holidays')} />
      {specialHours.map(({ date, intervals }) => (
        <HoursRow
          key={date}
          label={formatRelativeDay(date, now)}
          intervals={intervals}
        />
      ))}
    </Card>
  );
}
