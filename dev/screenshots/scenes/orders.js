import { OTHER_CUSTOMERS } from '../../sampleData/sampleOrders.js';
import { DOCTOR } from '../../sampleData/testLogins.js';
import { createDataStates } from '../createDataStates.js';
import { NEW_CUSTOMER, selectOrder } from '../sceneData.js';
import { pressControl } from '../steps.js';

const orders = { route: 'Orders' };
const readyOrder = { route: 'OrderDetail', params: selectOrder('ready') };

export default [
  { name: 'orders', ...orders },
  { name: 'orders-guest', ...orders, login: null },
  { name: 'orders-empty', ...orders, login: NEW_CUSTOMER },
  ...createDataStates('orders', orders),
  {
    name: 'order-placed',
    route: 'Checkout',
    login: DOCTOR,
    cart: { Лидокаин: 2 },
    steps: [pressControl('checkout.confirm')],
  },
  { name: 'order-ready', ...readyOrder },
  { name: 'order-ready-scrolled', ...readyOrder, scrollScreens: 1 },
  {
    name: 'order-courier',
    route: 'OrderDetail',
    params: selectOrder('courier'),
    login: OTHER_CUSTOMERS.find(customer => customer.address),
  },
  {
    name: 'order-completed',
    route: 'OrderDetail',
    params: selectOrder('completed'),
  },
  {
    name: 'order-cancelled',
    route: 'OrderDetail',
    params: selectOrder('cancelled'),
  },
  {
    name: 'order-cancel-sheet',
    route: 'OrderDetail',
    params: selectOrder('assembling'),
    login: DOCTOR,
    steps: [pressControl('orders.cancel.action')],
  },
  ...createDataStates('order', readyOrder),
];
