import { createDataStates } from '../createDataStates.js';
import { NEW_CUSTOMER } from '../sceneData.js';
import { pressControl } from '../steps.js';

const loyalty = { route: 'LoyaltyTab' };
const history = { route: 'BonusHistory' };

export default [
  { name: 'loyalty', ...loyalty },
  { name: 'loyalty-scrolled', ...loyalty, scrollScreens: 1 },
  { name: 'loyalty-guest', ...loyalty, login: null },
  { name: 'loyalty-empty', ...loyalty, login: NEW_CUSTOMER },
  {
    name: 'loyalty-rules-sheet',
    ...loyalty,
    steps: [pressControl('loyalty.rules.title')],
  },
  { name: 'loyalty-barcode', route: 'CardBarcode' },
  ...createDataStates('loyalty', loyalty),
  { name: 'bonus-history', ...history },
  { name: 'bonus-history-empty', ...history, login: NEW_CUSTOMER },
  ...createDataStates('bonus-history', history),
];
