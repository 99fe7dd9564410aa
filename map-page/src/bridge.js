import {
  mapCommandCodec,
  mapEventCodec,
} from '@calendula/domain/schemas/mapBridge.js';

export function sendEvent(event) {
  window.ReactNativeWebView.postMessage(mapEventCodec.encode(event));
}

/** Calls `handlers[command.type]` for each valid command, and drops any other message. */
export function subscribeToCommands(handlers) {
  function handleMessage(message) {
    const { success, data: command } = mapCommandCodec.safeDecode(message.data);
    if (success) {
      handlers[command.type](command);
    }
  }

  // Android dispatches on `document` and iOS on `window`; capturing on `window` receives both.
  window.addEventListener('message', handleMessage, { capture: true });
}
