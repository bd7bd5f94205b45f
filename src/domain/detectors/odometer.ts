import { calculateLowPassWeight } from './lowPassWeight';
import { calculateDistance, interpolateVector, type Vector3 } from './vector3';

// Each factor is a length, as a multiple of the accuracy of a fix.

/** The smoothed position trails the fix by at most this, so that it follows curves at speed. */
const MAX_LAG_FACTOR = 2;
/** Smoothing fades out as the step that the reported speed predicts approaches this. */
const UNSMOOTHED_STEP_FACTOR = 1.5;
/** The path is a sum of chords of this length: shorter ones add noise, longer ones cut corners. */
const CHORD_FACTOR = 2.5;
/** At a standstill, a displacement up to this is drift. */
const DRIFT_RADIUS_FACTOR = 5;

/** Scales the time constant of the smoothing: 3 s for an accuracy of 5 m. */
const SMOOTHING_MS_PER_ACCURACY_M = 600;
const DRIFT_CENTER_TIME_CONSTANT_MS = 120_000;
const MIN_SPEED_MPS = 0.5;
/** Consecutive fixes with a speed of at least MIN_SPEED_MPS that end a standstill. */
const MIN_MOVING_FIX_COUNT = 3;

export interface OdometerFix {
  /** In meters. */
  position: Vector3;
  accuracyM: number;
  speedMps: number | null;
  timeMs: number;
}

export interface Odometer {
  /** Returns the distance travelled since the first fix, in meters. It never decreases. */
  addFix(fix: OdometerFix): number;
}

function smoothPosition(position: Vector3, fix: OdometerFix, elapsedMs: number): Vector3 {
  const maxLagM = MAX_LAG_FACTOR * fix.accuracyM;
  const expectedStepM = ((fix.speedMps ?? 0) * elapsedMs) / 1000;
  const weight = Math.max(
    calculateLowPassWeight(elapsedMs, SMOOTHING_MS_PER_ACCURACY_M * fix.accuracyM),
    1 - maxLagM / calculateDistance(position, fix.position),
    expectedStepM / (UNSMOOTHED_STEP_FACTOR * fix.accuracyM),
  );
  return interpolateVector(position, fix.position, Math.min(1, weight));
}

/** Measures the length of a path from noisy fixes, without the drift at a standstill. */
export function createOdometer(firstFix: OdometerFix): Odometer {
  let position = firstFix.position;
  let driftCenter = position;
  let chordStart = firstFix;
  let previousTimeMs = firstFix.timeMs;
  let movingFixCount = 0;
  let movementTimeoutMs = 0;
  let completedChordsM = 0;
  let travelledM = 0;

  function detectMovement(fix: OdometerFix, elapsedMs: number): boolean {
    movementTimeoutMs -= Math.max(0, elapsedMs);
    movingFixCount = (fix.speedMps ?? 0) >= MIN_SPEED_MPS ? movingFixCount + 1 : 0;

    // Displacement overrides speed, because Android reports an unknown speed as 0.
    const driftRadiusM = DRIFT_RADIUS_FACTOR * Math.max(fix.accuracyM, chordStart.accuracyM);
    if (calculateDistance(driftCenter, position) > driftRadiusM) return true;
    return fix.speedMps === null ? movementTimeoutMs > 0 : movingFixCount >= MIN_MOVING_FIX_COUNT;
  }

  function extendPath(fix: OdometerFix): void {
    const chordM = calculateDistance(chordStart.position, position);
    const minChordM = CHORD_FACTOR * fix.accuracyM;
    travelledM = Math.max(travelledM, completedChordsM + chordM);
    driftCenter = position;
    if (chordM < minChordM) return;

    completedChordsM += chordM;
    chordStart = { ...fix, position };
    movementTimeoutMs = (1000 * minChordM) / MIN_SPEED_MPS;
  }

  function trackDrift(fix: OdometerFix, elapsedMs: number): void {
    if (fix.accuracyM < chordStart.accuracyM / 2) {
      // The correction of a coarse position is not travel.
      completedChordsM = travelledM;
      chordStart = fix;
      position = fix.position;
      driftCenter = position;
      return;
    }
    const weight = calculateLowPassWeight(elapsedMs, DRIFT_CENTER_TIME_CONSTANT_MS);
    driftCenter = interpolateVector(driftCenter, position, weight);
  }

  return {
    addFix(fix) {
      const elapsedMs = fix.timeMs - previousTimeMs;
      previousTimeMs = fix.timeMs;
      position = smoothPosition(position, fix, elapsedMs);
      if (detectMovement(fix, elapsedMs)) extendPath(fix);
      else trackDrift(fix, elapsedMs);
      return travelledM;
    },
  };
}
