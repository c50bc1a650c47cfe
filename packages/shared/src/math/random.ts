// A seeded generator (Park-Miller), so that simulations repeat exactly.

const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

export type RandomGenerator = (min: number, max: number) => number;

export function createRandomGenerator(seed: number): RandomGenerator {
  let state = (seed * MULTIPLIER) % MODULUS;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
