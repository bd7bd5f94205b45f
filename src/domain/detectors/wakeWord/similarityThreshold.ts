import { DEFAULT_SENSITIVITY } from '../detector';
import { FRAME_INTERVAL_MS } from './melAnalyzer';

const DEFAULT_THRESHOLD = 0.5;
const THRESHOLD_PER_SENSITIVITY_STEP = 0.02;

/** Unrelated speech matches a shorter phrase more closely by chance, so its threshold is higher. */
const SHORT_PHRASE_LIMIT_S = 0.8;
const THRESHOLD_PER_MISSING_S = 0.2;

/** Returns the similarity that a phrase of `frameCount` frames must reach to be detected. */
export function calculateSimilarityThreshold(frameCount: number, sensitivity: number): number {
  const missingS = Math.max(0, SHORT_PHRASE_LIMIT_S - (frameCount * FRAME_INTERVAL_MS) / 1000);
  return (
    DEFAULT_THRESHOLD +
    THRESHOLD_PER_MISSING_S * missingS +
    THRESHOLD_PER_SENSITIVITY_STEP * (DEFAULT_SENSITIVITY - sensitivity)
  );
}
