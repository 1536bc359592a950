import { getCyclicItem } from '../collections';

/** Returns a number from `min` up to `max`. */
export type RandomSource = (min: number, max: number) => number;

/** A Park-Miller generator with a fixed seed, so that a material looks the same on every phone. */
export function createRandomSource(): RandomSource {
  const modulus = 2_147_483_647;
  let state = 20_270_101;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

export function pickRandom<T>(items: readonly T[], getRandom: RandomSource): T {
  return getCyclicItem(items, Math.floor(getRandom(0, items.length)));
}
