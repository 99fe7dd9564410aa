import { createEmitter } from '../../src/services/createEmitter';

export function createFakeAppState() {
  const emitter = createEmitter();

  return {
    subscribe: emitter.subscribe,

    setActive(isActive) {
      emitter.emit(isActive);
    },
  };
}
