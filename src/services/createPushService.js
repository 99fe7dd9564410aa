import { orderStatusEventSchema } from '@calendula/domain/schemas/orders.js';
import { createEmitter } from './createEmitter';

const CHANNEL_ID = 'orders';

/** Delivers order-status events over the app's own socket, with no push vendor. */
export function createPushService({ socket, notifications }) {
  const emitter = createEmitter();

  async function showNotification(orderId, { title, body, channelName }) {
    if ((await notifications.getPermissionStatus()) !== 'granted') {
      return;
    }

    await notifications.configureChannel({ id: CHANNEL_ID, name: channelName });
    await notifications.displayNotification({
      // One id per order, so that a new status replaces the previous one.
      id: `order-${orderId}`,
      channelId: CHANNEL_ID,
      title,
      body,
      data: { orderId },
    });
  }

  return {
    /**
     * Starts receiving events and returns the function that stops it.
     * `createNotification(event)` returns `{title, body, channelName}`, or null to show nothing.
     */
    register({ createNotification }) {
      async function handleOrderStatus(payload) {
        const event = orderStatusEventSchema.parse(payload);
        await emitter.emit(event);

        const content =
          event.actor === 'customer' ? null : createNotification(event);
        if (content) {
          await showNotification(event.orderId, content);
        }
      }

      socket.on('order:status', handleOrderStatus);

      return () => {
        socket.off('order:status', handleOrderStatus);
      };
    },

    onMessage: emitter.subscribe,
  };
}
