/** Starts `operation(index)` `count` times at once, and returns the results. */
export function runConcurrently(count, operation) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => operation(index)),
  );
}
