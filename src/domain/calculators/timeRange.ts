/** Unix timestamps; `startMs` is inclusive and `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function isInRange(timeMs: number, { startMs, endMs }: TimeRange): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function getMidpointMs({ startMs, endMs }: TimeRange): number {
  return (startMs + endMs) / 2;
}
