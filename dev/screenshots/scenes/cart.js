import { ANNA, DOCTOR } from '../../sampleData/testLogins.js';
import { createDataStates } from '../createDataStates.js';
import { LONG_NAME_PRODUCT, POPULAR_PRODUCT } from '../sceneData.js';
import { fillField, pressControl } from '../steps.js';

const cart = { route: 'Cart', cart: { [POPULAR_PRODUCT]: 2, Аквадетрим: 2 } };
const insufficientCart = {
  route: 'Cart',
  cart: { [POPULAR_PRODUCT]: 2, Аквадетрим: 3 },
};
const selectDelivery = pressControl('cart.types.delivery');
const checkOut = pressControl('cart.checkOut');

function applyCoupon(code) {
  return [
    pressControl('cart.coupon.add'),
    fillField('cart.coupon.code', code),
    pressControl('cart.coupon.apply'),
  ];
}

function enableBonuses({ page }) {
  return page.getByRole('switch').click();
}

export default [
  {
    name: 'cart',
    ...cart,
    steps: [...applyCoupon('ЗИМА10'), enableBonuses],
    scrollScreens: 0,
  },
  { name: 'cart-insufficient-stock', ...insufficientCart },
  { name: 'cart-scrolled', ...cart, scrollScreens: 2 },
  { name: 'cart-guest', ...cart, login: null },
  { name: 'cart-empty', route: 'Cart' },
  {
    name: 'cart-long-name',
    route: 'Cart',
    cart: { [LONG_NAME_PRODUCT]: 1 },
    login: DOCTOR,
  },
  {
    name: 'cart-delivery',
    route: 'Cart',
    cart: { Амоксициллин: 1, Липобейз: 1 },
    steps: [selectDelivery],
  },
  {
    name: 'cart-address-sheet',
    ...cart,
    steps: [
      selectDelivery,
      ({ page }) => page.getByText(ANNA.address.line).click(),
    ],
  },
  {
    name: 'cart-slot-sheet',
    ...cart,
    steps: [selectDelivery, pressControl('cart.slot.earliest')],
  },
  {
    name: 'cart-analogue-sheet',
    ...insufficientCart,
    steps: [pressControl('cart.line.chooseAnalogue')],
  },
  { name: 'cart-coupon-invalid', ...cart, steps: applyCoupon('ЛЕТО') },
  {
    name: 'cart-bonus-sheet',
    ...cart,
    steps: [enableBonuses, pressControl('cart.bonuses.change')],
  },
  {
    name: 'cart-clear-sheet',
    ...cart,
    steps: [pressControl('cart.clear.action')],
  },
  {
    name: 'cart-pharmacy-choice',
    ...insufficientCart,
    route: 'PharmacyChoice',
  },
  ...createDataStates('cart', cart),
  { name: 'checkout', ...cart, steps: [checkOut] },
  { name: 'checkout-delivery', ...cart, steps: [selectDelivery, checkOut] },
  {
    name: 'checkout-long-name',
    route: 'Checkout',
    cart: { [LONG_NAME_PRODUCT]: 1 },
    login: DOCTOR,
  },
  ...createDataStates('checkout', { ...cart, route: 'Checkout' }),
];
