import type { Detector } from '../detector';
import { createLogarithmicReading } from '../logarithmicReading';
import type { FaceFrame } from './faceFrame';
import { createFaceTracker } from './faceTracker';

const RELAX_HINT_DELAY_MS = 3000;
const METER_RANGE_RELATIVE_SCORE = { min: 0.25, max: 4 };

/**
 * Why there is no detection. A smile that precedes the first frame becomes that face's baseline and
 * looks like no smile, so `relaxThenSmile` is given whenever faces wait without a detection.
 */
export type SmileHint = 'missingFaces' | 'faceCamera' | 'relaxThenSmile';

export interface SmileStatus {
  visibleFaceCount: number;
  smilingFaceCount: number;
  hint: SmileHint | null;
}

export interface SmileDetector extends Detector<FaceFrame> {
  /** Returns the status for the most recent frame. */
  getStatus(): SmileStatus;
}

interface SmileOptions {
  sensitivity: number;
  faceCount: number;
}

/**
 * Detects every frame in which at least `faceCount` faces smile. A smile that begins during the
 * arming delay or the re-arm time therefore fires when that time ends.
 */
export function createSmileDetector({ sensitivity, faceCount }: SmileOptions): SmileDetector {
  const tracker = createFaceTracker(sensitivity);
  let status: SmileStatus = { visibleFaceCount: 0, smilingFaceCount: 0, hint: 'missingFaces' };
  let waitingSinceMs: number | null = null;
  let decidingScore = 0;

  function selectHint(visibleCount: number, facingCount: number, waitMs: number): SmileHint | null {
    if (visibleCount < faceCount) return 'missingFaces';
    if (facingCount < faceCount) return 'faceCamera';
    return waitMs >= RELAX_HINT_DELAY_MS ? 'relaxThenSmile' : null;
  }

  return {
    processSample(frame) {
      const expressions = tracker.classifyFaces(frame);
      const facingCount = expressions.filter(({ isFacingCamera }) => isFacingCamera).length;
      const smilingFaceCount = expressions.filter(({ isSmiling }) => isSmiling).length;
      const isDetected = smilingFaceCount >= faceCount;
      if (waitingSinceMs === null || isDetected || facingCount < faceCount) {
        waitingSinceMs = frame.timeMs;
      }
      const hint = selectHint(expressions.length, facingCount, frame.timeMs - waitingSinceMs);
      status = { visibleFaceCount: expressions.length, smilingFaceCount, hint };
      const scores = expressions.map(({ relativeScore }) => relativeScore).sort((a, b) => b - a);
      decidingScore = scores[faceCount - 1] ?? 0;
      return isDetected;
    },
    getReading: () => createLogarithmicReading(decidingScore, 1, METER_RANGE_RELATIVE_SCORE),
    getStatus: () => status,
  };
}
