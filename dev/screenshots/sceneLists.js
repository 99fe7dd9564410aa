import addresses from './scenes/addresses.js';
import calendar from './scenes/calendar.js';
import cart from './scenes/cart.js';
import catalog from './scenes/catalog.js';
import chat from './scenes/chat.js';
import home from './scenes/home.js';
import loyalty from './scenes/loyalty.js';
import orders from './scenes/orders.js';
import pharmacies from './scenes/pharmacies.js';
import product from './scenes/product.js';
import profile from './scenes/profile.js';
import promotions from './scenes/promotions.js';
import scanner from './scenes/scanner.js';
import signIn from './scenes/signIn.js';

export const SCENES = [
  signIn,
  home,
  catalog,
  product,
  scanner,
  pharmacies,
  cart,
  orders,
  loyalty,
  promotions,
  calendar,
  chat,
  profile,
  addresses,
].flat();

export const STRIP_SCENES = [
  'home',
  'product',
  'pharmacies-map',
  'cart',
  'loyalty',
  'calendar',
].map(name => SCENES.find(scene => scene.name === name));
