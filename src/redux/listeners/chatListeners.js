export function startChatListeners() {}
