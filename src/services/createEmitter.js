/** `emit` resolves when every listener, asynchronous ones included, has finished. */
export function createEmitter() {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);

      return () => {
        listeners.delete(listener);
      };
    },

    async emit(event) {
      await Promise.all([...listeners].map(listener => listener(event)));
    },
  };
}

/** An emitter that holds its events, in order, until the first listener subscribes. */
export function createBufferedEmitter() {
  const emitter = createEmitter();
  let resolveFirstSubscription;
  const firstSubscription = new Promise(resolve => {
    resolveFirstSubscription = resolve;
  });

  return {
    subscribe(listener) {
      resolveFirstSubscription();

      return emitter.subscribe(listener);
    },

    async emit(event) {
      await firstSubscription;
      await emitter.emit(event);
    },
  };
}
