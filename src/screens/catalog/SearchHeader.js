import { MAX_QUERY_LENGTH } from '@calendula/domain/schemas/products.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findCategory } from '../../components/category/categoryTree';
import useCategories from '../../components/category/useCategories';
import SearchField from '../../components/form/SearchField';
import ScreenHeader from '../../components/view/ScreenHeader';
import usePharmacy from '../../hooks/usePharmacy';
import FilterChips from './FilterChips';

export default function SearchHeader({ search, sheet, autoFocus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { categories } = useCategories();
  const { pharmacy } = usePharmacy(search.pharmacyId);
  const category = findCategory(categories, search.filters.values.categoryId);

  return (
    <ScreenHeader
      title={category?.name ?? t('catalog.search.title')}
      subtitle={pharmacy?.address}
    >
      <SearchField
        autoFocus={autoFocus}
        value={search.text}
        placeholder={category && t('catalog.search.categoryPlaceholder')}
        maxLength={MAX_QUERY_LENGTH}
        filterCount={search.filters.activeCount}
        onChangeText={search.setText}
        onScanPress={() => navigation.navigate('Scanner')}
        onFilterPress={() => sheet.openPage('filters')}
      />
      <FilterChips filters={search.filters} sheet={sheet} />
    </ScreenHeader>
  );
}
