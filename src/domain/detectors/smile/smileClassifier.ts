import { scaleBySensitivity } from '../sensitivity';
import { BASELINE_WINDOW_MS, type CornerMovement, createFaceBaseline } from './faceBaseline';
import type { Face, HeadPose } from './faceFrame';

const MAX_YAW_DEGREES = 25;
const MAX_PITCH_DEGREES = 25;
const MAX_ROLL_DEGREES = 30;
/** A smile itself changes the measured pitch by up to 10°. */
const MAX_STEADY_TURN_DEGREES = 12;
const NOISE_MARGIN_FACTOR = 2;
/** Opening the jaw lowers the middle of the lips, so upward movement alone must not score. */
const MAX_SCORE_PER_OUTWARD_MOVEMENT = 3;
/** Longer than a spoken syllable. */
const MIN_SMILE_DURATION_MS = 375;
/** An expression that lasts longer becomes the baseline, so that no face fires without end. */
const MAX_SMILE_DURATION_MS = 10_000;
/** A smile ends at this fraction of its peak: the mouth takes seconds to relax completely. */
const RELEASE_FRACTION = 0.5;

export interface Expression {
  isFacingCamera: boolean;
  isSmiling: boolean;
  /** The smile score divided by the score at which a smile begins. */
  relativeScore: number;
}

export type SmileClassifier = (face: Face, timeMs: number) => Expression;

function isFacingCamera(pose: HeadPose): boolean {
  return (
    Math.abs(pose.yawDegrees) <= MAX_YAW_DEGREES &&
    Math.abs(pose.pitchDegrees) <= MAX_PITCH_DEGREES &&
    Math.abs(pose.rollDegrees) <= MAX_ROLL_DEGREES
  );
}

function calculateSmileScore({ outward, upward }: CornerMovement): number {
  if (outward <= 0 || upward <= 0) return 0;
  return Math.min(outward + upward, outward * MAX_SCORE_PER_OUTWARD_MOVEMENT);
}

/** Classifies successive measurements of one person against that person's own baseline. */
export function createSmileClassifier(sensitivity: number): SmileClassifier {
  const faintSmileScore = scaleBySensitivity(sensitivity, 0.14, 0.025);
  const broadSmileScore = scaleBySensitivity(sensitivity, 0.5, 0.2);
  const baseline = createFaceBaseline();
  let steadySinceMs: number | null = null;
  let smile: { startMs: number; peakScore: number; isConfirmed: boolean } | null = null;

  return (face, timeMs) => {
    if (!isFacingCamera(face)) {
      steadySinceMs = null;
      smile = null;
      return { isFacingCamera: false, isSmiling: false, relativeScore: 0 };
    }
    const change = baseline.compareFace(face);
    if (steadySinceMs === null || change.turnDegrees > MAX_STEADY_TURN_DEGREES) {
      steadySinceMs = timeMs;
    }
    // After a head turn or a smile the baseline is stale, so only a broad smile is certain.
    const onsetScore =
      timeMs - steadySinceMs < BASELINE_WINDOW_MS
        ? broadSmileScore
        : Math.min(broadSmileScore, faintSmileScore + NOISE_MARGIN_FACTOR * change.noise);
    const releaseScore = (smile?.peakScore ?? 0) * RELEASE_FRACTION;
    const minScore = Math.max(releaseScore, smile?.isConfirmed ? faintSmileScore : onsetScore);
    const score = calculateSmileScore(change);
    const startMs = smile?.startMs ?? timeMs;

    if (score >= minScore && timeMs - startMs <= MAX_SMILE_DURATION_MS) {
      const peakScore = Math.max(score, smile?.peakScore ?? 0);
      smile = { startMs, peakScore, isConfirmed: timeMs - startMs >= MIN_SMILE_DURATION_MS };
    } else {
      if (smile?.isConfirmed) steadySinceMs = timeMs;
      smile = null;
      baseline.addFace(face, timeMs);
    }
    const isSmiling = smile?.isConfirmed ?? false;
    return { isFacingCamera: true, isSmiling, relativeScore: score / onsetScore };
  };
}
