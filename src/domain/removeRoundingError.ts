const SIGNIFICANT_DIGITS = 12;
const RELATIVE_TOLERANCE = 4 * Number.EPSILON;

/**
 * Returns the short decimal from which `value` differs only by floating-point error:
 * 0.30000000000000004 becomes 0.3. A repeating decimal such as 1/60 is unchanged.
 */
export function removeRoundingError(value: number): number {
  const rounded = Number(value.toPrecision(SIGNIFICANT_DIGITS));
  return Math.abs(rounded - value) <= RELATIVE_TOLERANCE * Math.abs(value) ? rounded : value;
}
