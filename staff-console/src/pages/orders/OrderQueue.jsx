import { getPageItems } from '@calendula/domain/client/pagination.js';
import { mdiCheckAll } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useGetOrdersInfiniteQuery } from '../../api/ordersApi';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import QueueSection from './QueueSection';

export default function OrderQueue({ pharmacyId }) {
  const { t } = useTranslation();
  const filters = { pharmacyId, sort: 'oldest' };

  // A list per status: in one list, two days of uncollected orders would precede each new one.
  const queriesByStatus = {
    placed: useGetOrdersInfiniteQuery({ ...filters, status: 'placed' }),
    assembling: useGetOrdersInfiniteQuery({ ...filters, status: 'assembling' }),
    courier: useGetOrdersInfiniteQuery({ ...filters, status: 'courier' }),
    ready: useGetOrdersInfiniteQuery({ ...filters, status: 'ready' }),
  };
  const queries = Object.values(queriesByStatus);
  const unloadedQuery = queries.find(query => !query.currentData);

  if (unloadedQuery) {
    const refetchQueries = () => queries.forEach(query => query.refetch());

    return (
      <QueryFallback query={{ ...unloadedQuery, refetch: refetchQueries }} />
    );
  }
  if (queries.every(query => getPageItems(query.currentData).length === 0)) {
    return (
      <EmptyState
        icon={mdiCheckAll}
        tone="success"
        title={t('orders.empty.title')}
        message={t('orders.empty.message')}
      />
    );
  }

  return Object.entries(queriesByStatus).map(([status, query]) => (
    <QueueSection
      key={status}
      title={t(`orders.sections.${status}`)}
      query={query}
    />
  ));
}
