import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPageItems } from '../../api/pagination';
import useRefreshControl from '../../hooks/useRefreshControl';
import { screenPadding } from '../../styles/layout';
import ListSeparator from '../view/ListSeparator';
import QueryState from '../view/QueryState';
import ScreenScrollView from '../view/ScreenScrollView';
import SkeletonList from '../view/SkeletonList';
import NextPageFooter from './NextPageFooter';
import ProductRow from './ProductRow';

// FlashList would otherwise follow the first visible row to its position in a re-sorted list.
const NO_SCROLL_ANCHORING = { disabled: true };

// A price or stock change between two requests can move a product into the next page.
function listDistinctProducts(data) {
  const productsById = new Map(
    getPageItems(data).map(product => [product.id, product]),
  );

  return [...productsById.values()];
}

/** Draws a useProductList query. `header` is shown in every state, and `empty` when there are no rows. */
export default function ProductList({
  query,
  pharmacyId,
  header,
  empty,
  ...listProps
}) {
  const refreshControl = useRefreshControl(query.refetch);
  const products = useMemo(
    () => listDistinctProducts(query.currentData),
    [query.currentData],
  );
  const renderItem = useCallback(
    ({ item }) => <ProductRow product={item} pharmacyId={pharmacyId} />,
    [pharmacyId],
  );

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  if (products.length === 0) {
    return (
      <ScreenScrollView isPadded={false} contentContainerStyle={styles.states}>
        {header && <View style={styles.header}>{header}</View>}
        <QueryState
          query={query}
          skeleton={<SkeletonList rowCount={5} imageSize={88} />}
        >
          {() => empty}
        </QueryState>
      </ScreenScrollView>
    );
  }

  return (
    <FlashList
      data={products}
      keyExtractor={product => product.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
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

const styles = StyleSheet.create({
  states: { gap: 0 },
  header: {
    paddingTop: screenPadding.paddingVertical,
    paddingHorizontal: screenPadding.paddingHorizontal,
  },
});
