import { mdiCloudAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** The loading or error state of a query that has no data. */
export default function QueryFallback({ query }) {
  const { t } = useTranslation();

  if (!query.isError) {
    return <Skeleton />;
  }

  return (
    <EmptyState
      icon={mdiCloudAlertOutline}
      tone="error"
      title={t('common.loadFailed')}
      message={query.error.message}
    >
      <Button onClick={() => query.refetch()}>{t('common.retry')}</Button>
    </EmptyState>
  );
}
