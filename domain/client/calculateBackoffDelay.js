const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Returns the delay in milliseconds before the next attempt; `retryCount` starts at 0. */
export function calculateBackoffDelay(retryCount) {
  return Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
