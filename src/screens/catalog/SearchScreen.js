import Screen from '../../components/view/Screen';
import SearchHeader from './SearchHeader';
import SearchResults from './SearchResults';
import SearchSheet from './SearchSheet';
import SearchSuggestions from './SearchSuggestions';
import useProductSearch from './useProductSearch';
import useSearchSheet from './useSearchSheet';

/** Optional parameters: `query`, `categoryId`, `pharmacyId`, `inStock`, and `initialFocus` (`field` or `filters`). */
export default function SearchScreen({ route: { params = {} } }) {
  const search = useProductSearch(params);
  const sheet = useSearchSheet({
    filters: search.filters,
    isInitiallyVisible: params.initialFocus === 'filters',
  });

  return (
    <Screen
      header={
        <SearchHeader
          search={search}
          sheet={sheet}
          autoFocus={params.initialFocus === 'field'}
        />
      }
    >
      {search.isIdle ? (
        <SearchSuggestions onQuerySelect={search.setText} />
      ) : (
        <SearchResults
          search={search}
          onSortPress={() => sheet.openPage('sort')}
        />
      )}
      <SearchSheet search={search} sheet={sheet} />
    </Screen>
  );
}
