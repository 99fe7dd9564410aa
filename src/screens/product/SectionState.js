import { isConnectionError } from '@calendula/domain/client/apiErrors.js';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/view/Notice';
import QueryState from '../../components/view/QueryState';
import SectionSkeleton from './SectionSkeleton';

/** QueryState for one section. Offline it is not an error: the query is repeated on reconnection. */
export default function SectionState({ query, children }) {
  const { t } = useTranslation();

  if (
    query.currentData === undefined &&
    !query.isFetching &&
    isConnectionError(query.error)
  ) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        message={t('product.offline')}
      />
    );
  }

  return (
    <QueryState isCompact query={query} skeleton={<SectionSkeleton />}>
      {children}
    </QueryState>
  );
}
