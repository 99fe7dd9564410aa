import validation from '@calendula/domain/locales/en/validation.js';
import addresses from './addresses.json';
import calendar from './calendar.json';
import cart from './cart.json';
import catalog from './catalog.json';
import chat from './chat.json';
import checkout from './checkout.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import loyalty from './loyalty.json';
import onboarding from './onboarding.json';
import orderNotifications from './orderNotifications.json';
import orders from './orders.json';
import pharmacies from './pharmacies.json';
import product from './product.json';
import profile from './profile.json';
import promotions from './promotions.json';
import scanner from './scanner.json';
import signIn from './signIn.json';

export default {
  addresses,
  calendar,
  cart,
  catalog,
  chat,
  checkout,
  common,
  errors,
  home,
  loyalty,
  onboarding,
  orderNotifications,
  orders,
  pharmacies,
  product,
  profile,
  promotions,
  scanner,
  signIn,
  validation,
};
