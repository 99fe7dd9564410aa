import { useTranslation } from 'react-i18next';
import {
  findCategory,
  listChildCategories,
} from '../../components/category/categoryTree';
import { formatProductCount } from '../../components/category/formatProductCount';
import { getCategoryArtwork } from '../../components/category/getCategoryArtwork';
import useCategories from '../../components/category/useCategories';
import SearchLink from '../../components/product/SearchLink';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import CategoryRows from './CategoryRows';
import EmptyCatalog from './EmptyCatalog';

export default function CategoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { categoryId } = route.params;
  const { query, categories, openCategory } = useCategories();
  const category = findCategory(categories, categoryId);

  function renderCategory() {
    if (!category) {
      return <EmptyCatalog onRefresh={query.refetch} />;
    }

    const { icon = 'view-grid-outline', tone } = getCategoryArtwork(category);
    return (
      <ScreenScrollView onRefresh={query.refetch}>
        <ListCard>
          <ListRow
            icon={icon}
            tone={tone}
            title={t('catalog.allProducts')}
            subtitle={formatProductCount(t, category.productCount)}
            onPress={() => navigation.navigate('Search', { categoryId })}
          />
        </ListCard>
        <CategoryRows
          categories={listChildCategories(categories, categoryId)}
          onSelect={openCategory}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={category?.name ?? t('common.tabs.catalog')}>
          <SearchLink
            categoryId={categoryId}
            placeholder={t('catalog.search.categoryPlaceholder')}
          />
        </ScreenHeader>
      }
    >
      <QueryState query={query}>{renderCategory}</QueryState>
    </Screen>
  );
}
