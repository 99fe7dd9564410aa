import { createDataStates } from '../createDataStates.js';
import {
  fetchProduct,
  LONG_NAME_PRODUCT,
  POPULAR_PRODUCT,
  selectProduct,
} from '../sceneData.js';
import { fillField, pressControl } from '../steps.js';

const product = { route: 'Product', params: selectProduct(POPULAR_PRODUCT) };
const longNameProduct = {
  route: 'Product',
  params: selectProduct(LONG_NAME_PRODUCT),
};

export default [
  { name: 'product', ...product, cart: { [POPULAR_PRODUCT]: 2 } },
  { name: 'product-scrolled', ...product, scrollScreens: 1 },
  { name: 'product-end', ...product, scrollScreens: 2 },
  {
    name: 'product-prescription-guest',
    route: 'Product',
    params: selectProduct('Амоксициллин'),
    login: null,
  },
  { name: 'product-long-name', ...longNameProduct },
  {
    name: 'product-long-name-scrolled',
    ...longNameProduct,
    cart: { [LONG_NAME_PRODUCT]: 1 },
    scrollScreens: 1,
  },
  {
    name: 'product-quantity-invalid',
    ...product,
    cart: { [POPULAR_PRODUCT]: 2 },
    steps: [
      pressControl('common.quantity.edit', { qty: 2, name: POPULAR_PRODUCT }),
      fillField('common.quantity.label', ''),
      pressControl('common.done'),
    ],
  },
  {
    name: 'product-analogues',
    route: 'Analogues',
    params: async context => ({
      product: await fetchProduct(context, POPULAR_PRODUCT),
    }),
  },
  ...createDataStates('product', product),
];
