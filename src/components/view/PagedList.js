import { FlashList } from '@shopify/flash-list';
import useRefreshControl from '../../hooks/useRefreshControl';
import { screenPadding } from '../../styles/layout';
import ListSeparator from './ListSeparator';
import NextPageFooter from './NextPageFooter';

// FlashList would otherwise follow the first visible row to its position in a re-sorted list.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = item => item.id;

/** A screen's list of cards. It refreshes `query` on a pull and, if it is infinite, loads its next pages. */
export default function PagedList({ query, ...listProps }) {
  const refreshControl = useRefreshControl(query.refetch);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      keyExtractor={getItemId}
      ItemSeparatorComponent={ListSeparator}
      ListFooterComponent={<NextPageFooter query={query} />}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenPadding}
      onEndReachedThreshold={1}
      onEndReached={handleEndReached}
      {...listProps}
    />
  );
}
