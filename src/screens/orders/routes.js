import OrderDetailScreen from './OrderDetailScreen';
import OrdersScreen from './OrdersScreen';

export default [
  { name: 'Orders', component: OrdersScreen },
  {
    name: 'OrderDetail',
    component: OrderDetailScreen,
    // Otherwise a pressed notification would change the order under an open cancellation sheet.
    getId: ({ params }) => params.orderId,
  },
];
