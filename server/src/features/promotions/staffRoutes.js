export function registerPromotionStaffRoutes() {}
