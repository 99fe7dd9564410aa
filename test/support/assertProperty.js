import fc from 'fast-check';

const SEED = 20270114;

/** Checks `fc.property(...arbitraries, predicate)` with a fixed seed. */
export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), {
    seed: SEED,
    numRuns: 300,
  });
}
