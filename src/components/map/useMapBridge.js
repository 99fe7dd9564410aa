import {
  mapCommandCodec,
  mapEventCodec,
} from '@calendula/domain/schemas/mapBridge.js';
import { useCallback, useRef, useState } from 'react';

/**
 * Connects a WebView to `handlers`, keyed by event type; an invalid message is dropped.
 * `sendCommand` sends nothing until the page is ready, and changes identity on each page
 * load, so that effects which depend on it restore a reloaded page.
 */
export default function useMapBridge(handlers) {
  const webViewRef = useRef(null);
  const [loadCount, setLoadCount] = useState(0);

  const sendCommand = useCallback(
    command => {
      if (loadCount > 0) {
        webViewRef.current.postMessage(mapCommandCodec.encode(command));
      }
    },
    [loadCount],
  );

  function handleMessage(text) {
    const { success, data: event } = mapEventCodec.safeDecode(text);
    if (!success) {
      return;
    }

    if (event.type === 'ready') {
      setLoadCount(count => count + 1);
    } else {
      handlers[event.type](event);
    }
  }

  return { webViewRef, sendCommand, handleMessage };
}
