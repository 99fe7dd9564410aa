import { getPageItems } from '@calendula/domain/client/pagination.js';
import NextPageButton from './NextPageButton';
import QueryFallback from './QueryFallback';

/** Draws an infinite query in each of its states. `children` is a function of the loaded items. */
export default function PagedList({ query, emptyState, children }) {
  const items = getPageItems(query.currentData);

  if (!query.currentData) {
    return <QueryFallback query={query} />;
  }
  if (items.length === 0) {
    return emptyState;
  }

  return (
    <>
      {children(items)}
      <NextPageButton query={query} />
    </>
  );
}
