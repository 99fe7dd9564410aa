import { createBufferedEmitter } from './createEmitter';

const EVENT_TYPES = ['press', 'action', 'delivered'];

/**
 * Buffers each event type separately: the store subscribes before the navigator
 * is mounted, and must not consume the `press` event that launched the app.
 */
export function createNotificationEmitter() {
  const emitters = Object.fromEntries(
    EVENT_TYPES.map(type => [type, createBufferedEmitter()]),
  );

  return {
    subscribe(listener, types = EVENT_TYPES) {
      const unsubscribers = types.map(type =>
        emitters[type].subscribe(listener),
      );

      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },

    emit: event => emitters[event.type].emit(event),
  };
}
