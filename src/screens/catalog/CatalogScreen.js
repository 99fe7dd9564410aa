import { useTranslation } from 'react-i18next';
import CategoryGrid, {
  MAX_TILE_COUNT,
} from '../../components/category/CategoryGrid';
import { listTopCategories } from '../../components/category/categoryTree';
import useCategories from '../../components/category/useCategories';
import ProductList from '../../components/product/ProductList';
import SearchLink from '../../components/product/SearchLink';
import useProductList from '../../components/product/useProductList';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import SectionHeader from '../../components/view/SectionHeader';
import CategoryRows from './CategoryRows';
import EmptyCatalog from './EmptyCatalog';
import RecentSearches from './RecentSearches';

export default function CatalogScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, categories, openCategory } = useCategories();
  const topCategories = listTopCategories(categories);

  // The category column of an import is optional.
  const hasNoCategories = query.currentData?.length === 0;
  const productsQuery = useProductList({}, { skip: !hasNoCategories });

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.tabs.catalog')} hasBackButton={false}>
          <SearchLink />
        </ScreenHeader>
      }
    >
      {hasNoCategories ? (
        <ProductList
          query={productsQuery}
          empty={<EmptyCatalog onRefresh={query.refetch} />}
        />
      ) : (
        <ScreenScrollView onRefresh={query.refetch}>
          <RecentSearches
            onSelect={text => navigation.navigate('Search', { query: text })}
          />
          <SectionHeader title={t('catalog.categories')} />
          <CategoryGrid />
          {topCategories.length > MAX_TILE_COUNT && (
            <>
              <SectionHeader title={t('catalog.allCategories')} />
              <CategoryRows
                categories={topCategories}
                onSelect={openCategory}
              />
            </>
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
