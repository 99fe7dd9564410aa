import { registerAccountDeletionRoutes } from './features/accountDeletion/routes.js';
import { registerAuthRoutes } from './features/auth/routes.js';
import { registerAuthStaffRoutes } from './features/auth/staffRoutes.js';
import { registerCartRoutes } from './features/cart/routes.js';
import { registerCatalogRoutes } from './features/catalog/routes.js';
import { registerCatalogStaffRoutes } from './features/catalog/staffRoutes.js';
import { registerChatRoutes } from './features/chat/routes.js';
import { registerChatStaffRoutes } from './features/chat/staffRoutes.js';
import { registerCouponRoutes } from './features/coupons/routes.js';
import { registerCouponStaffRoutes } from './features/coupons/staffRoutes.js';
import { registerCourseRoutes } from './features/courses/routes.js';
import { registerLoyaltyRoutes } from './features/loyalty/routes.js';
import { registerLoyaltyStaffRoutes } from './features/loyalty/staffRoutes.js';
import { registerOrderRoutes } from './features/orders/routes.js';
import { registerOrderStaffRoutes } from './features/orders/staffRoutes.js';
import { registerPharmacyRoutes } from './features/pharmacies/routes.js';
import { registerPharmacyStaffRoutes } from './features/pharmacies/staffRoutes.js';
import { registerPromotionRoutes } from './features/promotions/routes.js';
import { registerPromotionStaffRoutes } from './features/promotions/staffRoutes.js';
import { registerStockStaffRoutes } from './features/stock/staffRoutes.js';
import { registerUserRoutes } from './features/users/routes.js';

export function registerRoutes(app, context) {
  // First, because it adds the middleware that authenticates every later route.
  registerAuthRoutes(app, context);

  registerCatalogRoutes(app, context);
  registerCartRoutes(app, context);
  registerOrderRoutes(app, context);
  registerPharmacyRoutes(app, context);
  registerUserRoutes(app, context);
  registerLoyaltyRoutes(app, context);
  registerCouponRoutes(app, context);
  registerPromotionRoutes(app, context);
  registerCourseRoutes(app, context);
  registerChatRoutes(app, context);
  registerAccountDeletionRoutes(app, context);

  registerAuthStaffRoutes(app, context);
  registerOrderStaffRoutes(app, context);
  registerChatStaffRoutes(app, context);
  registerCatalogStaffRoutes(app, context);
  registerStockStaffRoutes(app, context);
  registerPharmacyStaffRoutes(app, context);
  registerLoyaltyStaffRoutes(app, context);
  registerCouponStaffRoutes(app, context);
  registerPromotionStaffRoutes(app, context);
}
