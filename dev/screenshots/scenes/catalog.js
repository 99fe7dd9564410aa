import { createDataStates } from '../createDataStates.js';
import { LONG_NAME_PRODUCT, POPULAR_PRODUCT } from '../sceneData.js';
import { fillField, pressControl } from '../steps.js';

const catalog = { route: 'CatalogTab' };

function createSearchScene(query, ...steps) {
  return {
    route: 'Search',
    steps: [fillField('common.search.label', query), ...steps],
  };
}

export default [
  { name: 'catalog', ...catalog },
  ...createDataStates('catalog', catalog),
  {
    name: 'catalog-category',
    ...catalog,
    steps: [
      ({ page }) => page.getByRole('button', { name: 'Лекарства' }).click(),
    ],
  },
  { name: 'search-start', route: 'Search' },
  {
    name: 'search',
    ...createSearchScene('ибупрафен'),
    cart: { [POPULAR_PRODUCT]: 2 },
  },
  { name: 'search-empty', ...createSearchScene('щщщщщ') },
  { name: 'search-long-name', ...createSearchScene(LONG_NAME_PRODUCT) },
  {
    name: 'search-filters',
    ...createSearchScene('ибупрофен', pressControl('common.search.filters')),
  },
  {
    name: 'search-categories',
    ...createSearchScene('ибупрофен', pressControl('catalog.filters.category')),
  },
  {
    name: 'search-sort',
    ...createSearchScene('ибупрофен', pressControl('catalog.sort.title')),
  },
  {
    name: 'search-favorite',
    ...createSearchScene(
      'ибупрофен',
      pressControl('catalog.filters.atFavorite'),
    ),
    login: null,
  },
  ...createDataStates('search', createSearchScene('ибупрофен')),
];
