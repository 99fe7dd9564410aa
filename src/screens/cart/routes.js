import CartScreen from './CartScreen';
import PharmacyChoiceScreen from './PharmacyChoiceScreen';

export default [
  { name: 'Cart', component: CartScreen },
  { name: 'PharmacyChoice', component: PharmacyChoiceScreen },
];
