import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import useProductList from '../../components/product/useProductList';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { recentSearchAdded } from '../../redux/slices/recentSearchesSlice';
import useSearchFilters from './useSearchFilters';

const DEBOUNCE_DELAY_MS = 250;

/** The state of the Search screen. `params` are its route parameters. */
export default function useProductSearch(params) {
  const { pharmacyId } = params;
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const filters = useSearchFilters(params);
  const [text, setText] = useState(params.query ?? '');
  const [sort, setSort] = useState('relevance');
  const searchText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);

  const isBrowsing =
    Boolean(params.categoryId ?? pharmacyId) ||
    params.initialFocus === 'filters';
  const isIdle = !isBrowsing && searchText === '' && filters.activeCount === 0;
  const query = useProductList(
    { ...filters.values, query: searchText, pharmacyId, sort },
    { skip: isIdle },
  );
  const firstPage = query.currentData?.pages[0];

  // Saved on leaving the screen, so that the prefixes typed on the way are not.
  const saveRecentSearch = useEffectEvent(() => {
    if (searchText && firstPage?.totalCount > 0) {
      dispatch(recentSearchAdded(firstPage.correctedQuery ?? searchText));
    }
  });
  useEffect(
    () => (isFocused ? () => saveRecentSearch() : undefined),
    [isFocused],
  );

  return {
    text,
    searchText,
    pharmacyId,
    filters,
    sort,
    isIdle,
    query,
    totalCount: firstPage?.totalCount,
    setText,
    setSort,
  };
}
