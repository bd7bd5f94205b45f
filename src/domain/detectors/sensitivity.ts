/** Interpolates geometrically between the values for sensitivity 1 and 10. */
export function scaleBySensitivity(
  sensitivity: number,
  valueAt1: number,
  valueAt10: number,
): number {
  return valueAt1 * (valueAt10 / valueAt1) ** ((sensitivity - 1) / 9);
}
