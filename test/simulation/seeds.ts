import { seededRandom } from '../../dev/samples/random';

export const SEEDS = Array.from(
  { length: Number(process.env.SEEDS ?? 8) },
  (_, index) => index + 1,
);

/** A die: `roll(6)` gives 0 to 5. */
export function dieFor(seed) {
  const random = seededRandom(seed);
  return sides => random.below(sides);
}
