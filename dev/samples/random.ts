export type Random = ReturnType<typeof seededRandom>;

/** A linear congruential generator: the same seed gives the same choices. */
export function seededRandom(seed: number) {
  const modulus = 2 ** 32;
  let state = seed % modulus;

  function below(limit: number) {
    state = (state * 1_664_525 + 1_013_904_223) % modulus;
    return Math.floor((state / modulus) * limit);
  }

  function pick<T>(choices: readonly T[]): T {
    const choice = choices[below(choices.length)];
    if (choice === undefined) {
      throw new RangeError('There is nothing to pick from');
    }
    return choice;
  }

  return { below, pick };
}
