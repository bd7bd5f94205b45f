/** Unix timestamps; `startMs` is inclusive and `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function isInRange(timeMs: number, { startMs, endMs }: TimeRange): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function getMidpointMs({ startMs, endMs }: TimeRange): number {
  return (startMs + endMs) / 2;
}
