import { getPageItems } from '@calendula/domain/client/pagination.js';
import NextPageButton from '../../components/NextPageButton';
import useNow from '../../hooks/useNow';
import OrderCard from './OrderCard';

export default function QueueSection({ title, query }) {
  const now = useNow();
  const orders = getPageItems(query.currentData);

  if (orders.length === 0) {
    return null;
  }

  return (
    <section className="list-section" aria-label={title}>
      <h2>
        {title}{' '}
        <span className="secondary">
          {orders.length}
          {query.hasNextPage && '+'}
        </span>
      </h2>
      {orders.map(order => (
        <OrderCard key={order.id} order={order} now={now} />
      ))}
      <NextPageButton query={query} />
    </section>
  );
}
