import { useNavigation } from '@react-navigation/native';
import SearchField from '../form/SearchField';

/** The search row of a screen that has no results of its own. */
export default function SearchLink({ categoryId, placeholder }) {
  const navigation = useNavigation();

  function openSearch(initialFocus) {
    navigation.navigate('Search', { categoryId, initialFocus });
  }

  return (
    <SearchField
      placeholder={placeholder}
      onPress={() => openSearch('field')}
      onScanPress={() => navigation.navigate('Scanner')}
      onFilterPress={() => openSearch('filters')}
    />
  );
}
