import CheckoutScreen from './CheckoutScreen';

export default [{ name: 'Checkout', component: CheckoutScreen }];
