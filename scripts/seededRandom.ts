/** Returns a uniform value from `minimum` up to `maximum`. */
export type RandomGenerator = (minimum?: number, maximum?: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator. `seed` is a positive integer. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = (seed * MULTIPLIER) % MODULUS;
  return (minimum = 0, maximum = 1) => {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + ((maximum - minimum) * state) / MODULUS;
  };
}
