/** Returns the weight of a new sample in a first-order low-pass filter with irregular sampling. */
export function calculateLowPassWeight(elapsedMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-Math.max(0, elapsedMs) / timeConstantMs);
}
