export function registerChatSocketHandlers() {}
