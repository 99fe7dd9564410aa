/** A clock that stands still until it is set or advanced. */
export function createManualClock(initialTime) {
  let timestampMs = new Date(initialTime).getTime();

  return {
    getNow: () => new Date(timestampMs),
    setNow(time) {
      timestampMs = new Date(time).getTime();
    },
    advanceBy(durationMs) {
      timestampMs += durationMs;
    },
  };
}
