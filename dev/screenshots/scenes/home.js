import { createDataStates } from '../createDataStates.js';
import { POPULAR_PRODUCT } from '../sceneData.js';

const home = { route: 'HomeTab' };

export default [
  { name: 'home', ...home, cart: { [POPULAR_PRODUCT]: 2, Аквадетрим: 1 } },
  { name: 'home-scrolled', ...home, scrollScreens: 1 },
  { name: 'home-guest', ...home, login: null },
  { name: 'home-guest-scrolled', ...home, login: null, scrollScreens: 1 },
  ...createDataStates('home', home),
  { name: 'crash', route: 'Analogues', isCrashExpected: true },
];
