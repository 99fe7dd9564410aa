import AddressFormScreen from './AddressFormScreen';
import AddressesScreen from './AddressesScreen';

export default [
  { name: 'Addresses', component: AddressesScreen },
  { name: 'AddressForm', component: AddressFormScreen },
];
