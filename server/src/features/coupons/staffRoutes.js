export function registerCouponStaffRoutes() {}
