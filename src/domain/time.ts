export const SECONDS_PER_DAY = 86_400;
export const MINUTE_MS = 60_000;
export const DAY_MS = SECONDS_PER_DAY * 1000;

/** Durations are compared in integer milliseconds, because 1.1 - 0.5 exceeds 0.6 in binary. */
export function convertToMs(durationS: number): number {
  return Math.round(durationS * 1000);
}

/** Returns what the phone's wall clock shows at `timeMs`, as if that reading were UTC. */
export function getWallClockMs(timeMs: number): number {
  return timeMs - new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
}
