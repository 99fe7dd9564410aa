import { mdiTextBoxSearchOutline } from '@mdi/js';
import { useGetOrdersInfiniteQuery } from '../../api/ordersApi';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import useNow from '../../hooks/useNow';
import OrderCard from './OrderCard';

export default function OrderList({ filters, emptyTitle, emptyMessage }) {
  const now = useNow();
  const query = useGetOrdersInfiniteQuery({ ...filters, sort: 'newest' });

  return (
    <PagedList
      query={query}
      emptyState={
        <EmptyState
          icon={mdiTextBoxSearchOutline}
          title={emptyTitle}
          message={emptyMessage}
        />
      }
    >
      {orders =>
        orders.map(order => (
          <OrderCard key={order.id} order={order} now={now} isStatusShown />
        ))
      }
    </PagedList>
  );
}
