import { ANNA } from '../../sampleData/testLogins.js';
import { createDataStates } from '../createDataStates.js';
import { NEW_CUSTOMER } from '../sceneData.js';
import { pressControl } from '../steps.js';

const addresses = { route: 'Addresses' };

export default [
  { name: 'addresses', ...addresses },
  { name: 'addresses-guest', ...addresses, login: null },
  { name: 'addresses-empty', ...addresses, login: NEW_CUSTOMER },
  {
    name: 'addresses-delete-sheet',
    ...addresses,
    steps: [
      pressControl('addresses.deleteAddress', { line: ANNA.address.line }),
    ],
  },
  ...createDataStates('addresses', addresses),
  { name: 'address-form', route: 'AddressForm' },
  {
    name: 'address-form-invalid',
    route: 'AddressForm',
    steps: [pressControl('addresses.form.save')],
  },
];
