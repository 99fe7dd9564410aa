import { createPushService } from '../../src/services/createPushService';

/** A push service that needs no server: `emitOrderStatus` supplies its events. */
export function createFakePushService({ notifications }) {
  const handlers = new Set();
  const socket = {
    on: (eventName, handler) => handlers.add(handler),
    off: (eventName, handler) => handlers.delete(handler),
  };

  return {
    ...createPushService({ socket, notifications }),

    async emitOrderStatus(event) {
      await Promise.all([...handlers].map(handler => handler(event)));
    },
  };
}
