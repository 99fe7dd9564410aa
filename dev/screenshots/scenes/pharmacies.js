import { createDataStates } from '../createDataStates.js';
import {
  LONG_NAME_PRODUCT,
  POPULAR_PRODUCT,
  selectProduct,
} from '../sceneData.js';
import { fillField, pressControl } from '../steps.js';

const pharmacies = { route: 'PharmaciesTab' };
const pharmacyList = {
  ...pharmacies,
  steps: [pressControl('pharmacies.views.list')],
};
const pharmacy = {
  route: 'Pharmacy',
  params: ({ customer }) => ({ pharmacyId: customer.favoritePharmacyId }),
};

export default [
  { name: 'pharmacies-map', ...pharmacies },
  {
    name: 'pharmacies-map-guest',
    ...pharmacies,
    login: null,
    permissions: 'denied',
  },
  {
    name: 'pharmacies-map-stock',
    route: 'PharmacyMap',
    params: selectProduct(POPULAR_PRODUCT),
  },
  { name: 'pharmacies-list', ...pharmacyList },
  {
    name: 'pharmacies-list-stock',
    route: 'PharmacyMap',
    params: selectProduct(POPULAR_PRODUCT, { initialView: 'list' }),
  },
  {
    name: 'pharmacies-list-long-name',
    route: 'PharmacyMap',
    params: selectProduct(LONG_NAME_PRODUCT, { initialView: 'list' }),
  },
  {
    name: 'pharmacies-list-empty',
    ...pharmacies,
    steps: [
      ...pharmacyList.steps,
      fillField('pharmacies.filters.search', 'щщщщщ'),
    ],
  },
  ...createDataStates('pharmacies', pharmacies),
  { name: 'pharmacy', ...pharmacy },
  ...createDataStates('pharmacy', pharmacy),
];
