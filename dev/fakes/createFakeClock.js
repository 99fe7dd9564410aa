import { createEmitter } from '../../src/services/createEmitter';

/** Follows real time plus an offset. The setters resolve after due notifications have fired. */
export function createFakeClock() {
  const emitter = createEmitter();
  let offsetMs = 0;

  function setOffset(nextOffsetMs) {
    offsetMs = nextOffsetMs;

    return emitter.emit();
  }

  return {
    getNow: () => new Date(Date.now() + offsetMs),

    setNow: now => setOffset(new Date(now).getTime() - Date.now()),
    advanceTime: durationMs => setOffset(offsetMs + durationMs),
    subscribeToOffset: emitter.subscribe,
  };
}
