import fc from 'fast-check';

export const PROPERTY_SEED = 20270114;

/** Checks `fc.property(...arbitraries, predicate)` with a fixed seed. */
export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), {
    seed: PROPERTY_SEED,
    numRuns: 300,
  });
}
