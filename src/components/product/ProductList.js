import { getPageItems } from '@calendula/domain/client/pagination.js';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { screenPadding } from '../../styles/layout';
import PagedList from '../view/PagedList';
import QueryState from '../view/QueryState';
import ScreenScrollView from '../view/ScreenScrollView';
import SkeletonList from '../view/SkeletonList';
import ProductRow from './ProductRow';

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
  const products = useMemo(
    () => listDistinctProducts(query.currentData),
    [query.currentData],
  );
  const renderItem = useCallback(
    ({ item }) => <ProductRow product={item} pharmacyId={pharmacyId} />,
    [pharmacyId],
  );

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
    <PagedList
      query={query}
      data={products}
      renderItem={renderItem}
      ListHeaderComponent={header}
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
