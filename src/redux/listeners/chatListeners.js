import { startChatOutboxListeners } from './chatOutboxListeners';
import { startChatSyncListeners } from './chatSyncListeners';

export function startChatListeners(startListening) {
  startChatSyncListeners(startListening);
  startChatOutboxListeners(startListening);
}
