import type { Reading } from './detector';
import type { SmileStatus } from './smile/smileDetector';

/** Several redraws of the meter, so that a peak of one sample is visible. */
const PEAK_HOLD_MS = 300;

export interface TravelStatus {
  travelledM: number;
  remainingM: number;
  isFixUsable: boolean;
}

/** One reading of a phone sensor, with what its mode shows beside the level. */
export interface PhoneReading {
  /** Monotonic, with an arbitrary origin. */
  timeMs: number;
  level: Reading['level'];
  threshold?: Reading['threshold'];
  smile?: SmileStatus;
  travel?: TravelStatus;
}

/** Returns the highest level in the last PEAK_HOLD_MS of `readings`, which are oldest first. */
export function findPeakLevel(readings: readonly PhoneReading[]): number {
  const startMs = (readings.at(-1)?.timeMs ?? 0) - PEAK_HOLD_MS;
  return readings.reduce(
    (peak, { timeMs, level }) => (timeMs >= startMs ? Math.max(peak, level) : peak),
    0,
  );
}
