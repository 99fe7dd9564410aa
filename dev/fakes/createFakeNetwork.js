import { NodeWebSocket } from 'socket.io-client';
import { createEmitter } from '../../src/services/createEmitter';

const NETWORK_ERROR_MESSAGE = 'Network request failed';

export function createFakeNetwork() {
  const statusEmitter = createEmitter();
  const disconnectEmitter = createEmitter();
  let isConnected = true;
  let isReportedConnected = true;

  function reportStatus(nextIsConnected) {
    isReportedConnected = nextIsConnected;
    statusEmitter.emit(nextIsConnected);
  }

  return {
    subscribe(listener) {
      listener(isReportedConnected);

      return statusEmitter.subscribe(listener);
    },

    isConnected: () => isConnected,
    setConnected(nextIsConnected, { isReported = true } = {}) {
      isConnected = nextIsConnected;

      if (!isConnected) {
        disconnectEmitter.emit();
      }
      if (isReported) {
        reportStatus(isConnected);
      }
    },
    /** Changes only what subscribers receive, as netinfo does behind a VPN. */
    reportStatus,
    subscribeToDisconnect: disconnectEmitter.subscribe,
  };
}

/** Returns a `fetch` that loses the request or its response while `network` is disconnected. */
export function createFakeFetch(network) {
  function assertConnected() {
    if (!network.isConnected()) {
      throw new TypeError(NETWORK_ERROR_MESSAGE);
    }
  }

  return async (resource, options) => {
    assertConnected();
    const response = await fetch(resource, options);
    assertConnected();

    return response;
  };
}

/** Returns a real WebSocket transport that fails while `network` is disconnected. */
export function createFakeTransport(network) {
  // In a browser bundle, NodeWebSocket resolves to the browser's transport.
  return class extends NodeWebSocket {
    doOpen() {
      const emitError = () => this.onError(NETWORK_ERROR_MESSAGE);

      if (!network.isConnected()) {
        // The engine attaches its error listener after doOpen returns.
        Promise.resolve().then(emitError);
        return;
      }

      this.unsubscribeFromNetwork = network.subscribeToDisconnect(emitError);
      super.doOpen();
    }

    doClose() {
      this.unsubscribeFromNetwork?.();
      super.doClose();
    }
  };
}
