import { useNavigation } from '@react-navigation/native';
import { useGetCategoriesQuery } from '../../api/categoriesApi';
import { listChildCategories } from './categoryTree';

export default function useCategories() {
  const navigation = useNavigation();
  const query = useGetCategoriesQuery();
  const categories = query.currentData ?? [];

  function openCategory(categoryId) {
    const hasChildren = listChildCategories(categories, categoryId).length > 0;

    navigation.push(hasChildren ? 'Category' : 'Search', { categoryId });
  }

  return { query, categories, openCategory };
}
