export function registerChatStaffRoutes() {}
