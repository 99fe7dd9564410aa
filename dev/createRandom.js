import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A seeded source of random values. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const pickInteger = (min, max) => uniformInt(generator, min, max);

  return {
    /** Both bounds are inclusive. */
    pickInteger,
    pickItem: items => items[pickInteger(0, items.length - 1)],
    pickBoolean: truePercent => pickInteger(1, 100) <= truePercent,
  };
}
