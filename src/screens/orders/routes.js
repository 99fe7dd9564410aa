import OrderDetailScreen from './OrderDetailScreen';
import OrdersScreen from './OrdersScreen';

export default [
  { name: 'Orders', component: OrdersScreen },
  { name: 'OrderDetail', component: OrderDetailScreen },
];
