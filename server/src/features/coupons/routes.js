export function registerCouponRoutes() {}
