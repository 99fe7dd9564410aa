export function registerLoyaltyRoutes() {}
