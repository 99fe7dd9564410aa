import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ProductList from '../../components/product/ProductList';
import NoResults from './NoResults';
import ResultsHeader from './ResultsHeader';

export default function SearchResults({ search, onSortPress }) {
  const listRef = useRef(null);
  const { query } = search;

  // The previous rows stay, dimmed, so that the list does not flash on each keystroke.
  const isReplacing =
    query.isFetching &&
    !query.currentData &&
    query.data?.pages[0].totalCount > 0;
  const data = isReplacing ? query.data : query.currentData;
  const firstPage = data?.pages[0];

  const requestKey = JSON.stringify(query.originalArgs);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [requestKey]);

  return (
    <View
      aria-busy={isReplacing}
      style={[styles.fill, isReplacing && styles.dimmed]}
    >
      <ProductList
        ref={listRef}
        query={{ ...query, currentData: data }}
        pharmacyId={search.pharmacyId}
        header={
          firstPage?.totalCount > 0 && (
            <ResultsHeader
              page={firstPage}
              sort={search.sort}
              onSortPress={onSortPress}
            />
          )
        }
        empty={<NoResults search={search} />}
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dimmed: { opacity: 0.5 },
});
