import type { Coordinates } from '../coordinates';
import { convertToCartesian } from './cartesianPosition';
import type { Detector } from './detector';
import { createOdometer, type Odometer, type OdometerFix } from './odometer';

const MAX_ACCURACY_M = 50;

/** Receivers can report an accuracy that is smaller than their drift. */
const MIN_ACCURACY_M = 5;

export interface PositionFix extends Coordinates {
  /** Radius of uncertainty. Null or negative if the position is invalid. */
  accuracyM: number | null;
  /** The receiver's own speed measurement, or null if it has none. */
  speedMps: number | null;
  timeMs: number;
}

export interface DistanceDetector extends Detector<PositionFix> {
  /** Returns the distance since the first usable fix. */
  getTravelledM(): number;
  /** Returns the distance until the next detection. */
  getRemainingM(): number;
}

export function isUsableAccuracy(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

/**
 * Detects each multiple of `distanceM` travelled, at most once a fix. If a fix passes several, one
 * more is made up while travel continues, so jitter loses no step when a step takes about one fix.
 */
export function createDistanceDetector(distanceM: number): DistanceDetector {
  let odometer: Odometer | null = null;
  let travelledM = 0;
  let detectedStepCount = 0;

  return {
    processSample(fix) {
      const { accuracyM, speedMps, timeMs } = fix;
      if (!isUsableAccuracy(accuracyM)) return false;

      const odometerFix: OdometerFix = {
        position: convertToCartesian(fix),
        accuracyM: Math.max(accuracyM, MIN_ACCURACY_M),
        speedMps,
        timeMs,
      };
      const previousM = travelledM;
      odometer ??= createOdometer(odometerFix);
      travelledM = odometer.addFix(odometerFix);
      const stepCount = Math.floor(travelledM / distanceM);
      const hasAdvanced =
        stepCount > Math.floor(previousM / distanceM) || travelledM - previousM >= distanceM / 2;
      if (stepCount === detectedStepCount || !hasAdvanced) return false;
      detectedStepCount = Math.max(detectedStepCount + 1, stepCount - 1);
      return true;
    },
    getReading: () => ({ level: (100 * (travelledM % distanceM)) / distanceM, threshold: 100 }),
    getTravelledM: () => travelledM,
    getRemainingM: () => distanceM - (travelledM % distanceM),
  };
}
