import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/modals/BottomSheet';
import CategoryOptions from './CategoryOptions';
import FavoritePharmacyOptions from './FavoritePharmacyOptions';
import FilterActions from './FilterActions';
import FilterOptions from './FilterOptions';
import SortOptions from './SortOptions';

/** One sheet with several pages, because iOS cannot present a modal while another closes. */
export default function SearchSheet({ search, sheet }) {
  const { t } = useTranslation();
  const { filters } = search;
  const { closeSheet } = sheet;

  const footer = (
    <FilterActions
      filters={filters}
      totalCount={search.totalCount}
      onDone={closeSheet}
    />
  );
  const pages = {
    filters: {
      title: t('catalog.filters.title'),
      content: <FilterOptions filters={filters} sheet={sheet} />,
      footer,
    },
    category: {
      title: t('catalog.filters.category'),
      content: <CategoryOptions filters={filters} onDone={closeSheet} />,
      footer,
    },
    pharmacy: {
      title: t('catalog.favorite.title'),
      content: <FavoritePharmacyOptions filters={filters} sheet={sheet} />,
    },
    sort: {
      title: t('catalog.sort.title'),
      content: (
        <SortOptions
          sort={search.sort}
          onChange={search.setSort}
          onDone={closeSheet}
        />
      ),
    },
  };
  const page = pages[sheet.page];

  return (
    <BottomSheet title={page.title} footer={page.footer} {...sheet.sheetProps}>
      {page.content}
    </BottomSheet>
  );
}
