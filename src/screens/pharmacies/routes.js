import PharmaciesScreen from './PharmaciesScreen';
import PharmacyScreen from './PharmacyScreen';

export default [
  { name: 'PharmacyMap', component: PharmaciesScreen },
  { name: 'Pharmacy', component: PharmacyScreen },
];
