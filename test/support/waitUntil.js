import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls until `checkCondition` returns a truthy value, and returns that value. */
export async function waitUntil(checkCondition, timeoutMs = 30_000) {
  const deadlineMs = Date.now() + timeoutMs;

  while (Date.now() < deadlineMs) {
    const result = await checkCondition();
    if (result) {
      return result;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Condition not met within ${timeoutMs} ms: ${checkCondition}`,
  );
}
