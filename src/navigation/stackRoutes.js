import addressesRoutes from '../screens/addresses/routes';
import calendarRoutes from '../screens/calendar/routes';
import cartRoutes from '../screens/cart/routes';
import catalogRoutes from '../screens/catalog/routes';
import chatRoutes from '../screens/chat/routes';
import checkoutRoutes from '../screens/checkout/routes';
import loyaltyRoutes from '../screens/loyalty/routes';
import ordersRoutes from '../screens/orders/routes';
import pharmaciesRoutes from '../screens/pharmacies/routes';
import productRoutes from '../screens/product/routes';
import profileRoutes from '../screens/profile/routes';
import promotionsRoutes from '../screens/promotions/routes';
import scannerRoutes from '../screens/scanner/routes';
import signInRoutes from '../screens/signIn/routes';

export const stackRoutes = [
  ...addressesRoutes,
  ...calendarRoutes,
  ...cartRoutes,
  ...catalogRoutes,
  ...chatRoutes,
  ...checkoutRoutes,
  ...loyaltyRoutes,
  ...ordersRoutes,
  ...pharmaciesRoutes,
  ...productRoutes,
  ...profileRoutes,
  ...promotionsRoutes,
  ...scannerRoutes,
  ...signInRoutes,
];
