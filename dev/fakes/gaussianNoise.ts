const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a repeatable generator of zero-mean normal values. `seed` is a positive integer. */
export function createGaussianNoise(standardDeviation: number, seed = 1): () => number {
  // A small state would make the first value an outlier.
  let state = (seed * MULTIPLIER ** 2) % MODULUS;

  /** The Lehmer generator. */
  function generateUniform(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  // The Box-Muller transform.
  return () =>
    standardDeviation *
    Math.sqrt(-2 * Math.log(generateUniform())) *
    Math.cos(2 * Math.PI * generateUniform());
}
