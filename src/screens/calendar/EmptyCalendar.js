import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/view/EmptyState';
import ErrorState from '../../components/view/ErrorState';
import SkeletonList from '../../components/view/SkeletonList';
import useCourseSync from './useCourseSync';

/** Shown while the device has no course. The account may still have some before its first sync. */
export default function EmptyCalendar() {
  const { t } = useTranslation();
  const { error, isAwaitingFirstSync, startSync } = useCourseSync();

  if (isAwaitingFirstSync) {
    return error ? (
      <ErrorState error={error} onRetry={startSync} />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <EmptyState
      icon="calendar-clock"
      title={t('calendar.empty.title')}
      message={t('calendar.empty.message')}
    />
  );
}
