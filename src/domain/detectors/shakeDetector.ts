import type { Detector } from './detector';
import { createLogarithmicReading } from './logarithmicReading';
import { calculateLowPassWeight } from './lowPassWeight';
import type { AccelerationSample } from './samples';
import { scaleBySensitivity } from './sensitivity';
import { calculateDistance, interpolateVector, type Vector3 } from './vector3';

/** A cutoff of 0.6 Hz: below the cadence of walking, above a slow change of orientation. */
const GRAVITY_TIME_CONSTANT_MS = 250;

/** After a longer gap the orientation is unknown, so the gravity estimate restarts. */
const MAX_SAMPLE_GAP_MS = 500;

const METER_RANGE_G = { min: 0.002, max: 4 };

/** Detects every sample at which the RMS acceleration, without gravity, exceeds a threshold. */
export function createShakeDetector(sensitivity: number): Detector<AccelerationSample> {
  const thresholdG = scaleBySensitivity(sensitivity, 1.2, 0.02);
  // A footstep can peak as high as a shake but is short, so a low sensitivity averages for longer.
  const rmsTimeConstantMs = scaleBySensitivity(sensitivity, 400, 10);

  let gravity: Vector3 | null = null;
  let previousTimeMs = 0;
  let meanSquare = 0;

  return {
    processSample(sample) {
      const elapsedMs = sample.timeMs - previousTimeMs;
      previousTimeMs = sample.timeMs;
      if (gravity === null || elapsedMs > MAX_SAMPLE_GAP_MS) {
        gravity = sample;
        meanSquare = 0;
        return false;
      }

      const rmsWeight = calculateLowPassWeight(elapsedMs, rmsTimeConstantMs);
      meanSquare += rmsWeight * (calculateDistance(gravity, sample) ** 2 - meanSquare);
      const gravityWeight = calculateLowPassWeight(elapsedMs, GRAVITY_TIME_CONSTANT_MS);
      gravity = interpolateVector(gravity, sample, gravityWeight);
      return Math.sqrt(meanSquare) > thresholdG;
    },
    getReading: () => createLogarithmicReading(Math.sqrt(meanSquare), thresholdG, METER_RANGE_G),
  };
}
