/** Rounds to at most `decimalCount` decimals and drops trailing zeros. */
export function formatDecimal(value: number, decimalCount: number): string {
  return String(Number(value.toFixed(decimalCount)));
}

/** "1 shot", "12 shots". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
