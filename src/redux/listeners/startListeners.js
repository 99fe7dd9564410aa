import { startChatOutboxListeners } from './chatOutboxListeners';
import { startChatSyncListeners } from './chatSyncListeners';
import { startCourseListeners } from './courseListeners';
import { startDeviceListeners } from './deviceListeners';
import { startNetworkListeners } from './networkListeners';
import { startOrderListeners } from './orderListeners';
import { startPushListeners } from './pushListeners';
import { startReadCacheListeners } from './readCacheListeners';
import { startReminderListeners } from './reminderListeners';
import { startSessionListeners } from './sessionListeners';
import { startSocketListeners } from './socketListeners';

// Listeners for one action run in this order. The language is applied first, and
// the socket connects last, when its event handlers are attached.
export function startListeners(startListening) {
  startDeviceListeners(startListening);
  startSessionListeners(startListening);
  startNetworkListeners(startListening);
  startReadCacheListeners(startListening);
  startOrderListeners(startListening);
  startPushListeners(startListening);
  startCourseListeners(startListening);
  startReminderListeners(startListening);
  startChatSyncListeners(startListening);
  startChatOutboxListeners(startListening);
  startSocketListeners(startListening);
}
