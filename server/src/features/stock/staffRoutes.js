export function registerStockStaffRoutes() {}
