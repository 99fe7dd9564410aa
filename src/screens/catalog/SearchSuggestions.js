import { useTranslation } from 'react-i18next';
import CategoryGrid from '../../components/category/CategoryGrid';
import Notice from '../../components/view/Notice';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import SectionHeader from '../../components/view/SectionHeader';
import RecentSearches from './RecentSearches';

export default function SearchSuggestions({ onQuerySelect }) {
  const { t } = useTranslation();

  return (
    <ScreenScrollView>
      <RecentSearches isWrapped onSelect={onQuerySelect} />
      <Notice icon="lightbulb-on-outline" message={t('catalog.search.hint')} />
      <SectionHeader title={t('catalog.categories')} />
      <CategoryGrid />
    </ScreenScrollView>
  );
}
