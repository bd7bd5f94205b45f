import type { Reading } from './detector';

/** Maps `level` and `threshold` to a logarithmic meter with `range.min` at 0 and `range.max` at 100. */
export function createLogarithmicReading(
  level: number,
  threshold: number,
  range: { min: number; max: number },
): Reading {
  function scaleValue(value: number): number {
    const fraction = Math.log(value / range.min) / Math.log(range.max / range.min);
    return Math.min(100, Math.max(0, 100 * fraction));
  }
  return { level: scaleValue(level), threshold: scaleValue(threshold) };
}
