export function registerLoyaltyStaffRoutes() {}
