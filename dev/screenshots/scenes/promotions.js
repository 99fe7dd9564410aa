import { createDataStates } from '../createDataStates.js';

const promotions = { route: 'Promotions' };
const promotion = { route: 'Promotion', params: () => ({ promotionId: '1' }) };

export default [
  { name: 'promotions', ...promotions },
  ...createDataStates('promotions', promotions),
  { name: 'promotion', ...promotion },
  {
    name: 'promotion-ended',
    route: 'Promotion',
    params: () => ({ promotionId: '999' }),
  },
  ...createDataStates('promotion', promotion),
];
