import { estimateExposureChange } from './exposureChange';
import { GRID_CELL_COUNT, LUMA_LEVEL_COUNT } from './lumaGrid';

/** Noise is estimated from every third cell, which is enough for a quantile. */
const NOISE_CELL_STEP = 3;
/** Above the median, because clipped areas have no noise. For Gaussian noise it is 1.15 σ. */
const NOISE_QUANTILE = 0.75;
const NOISE_THRESHOLD_FACTOR = 5;
/** A subject that fills much of the frame inflates the noise estimate; this keeps it detectable. */
const MAX_NOISE_THRESHOLD_LUMA = 48;
/** Clipping makes the exposure estimates too small. */
const EXPOSURE_TOLERANCE_FACTOR = 1.25;

/** Returns the luma difference that sensor noise alone does not exceed. */
function estimateNoiseThreshold(
  referenceCells: Uint8Array,
  currentCells: Uint8Array,
  toneCurve: Uint8Array,
): number {
  const residualCounts = new Uint16Array(LUMA_LEVEL_COUNT);
  for (let index = 0; index < GRID_CELL_COUNT; index += NOISE_CELL_STEP) {
    const difference = (currentCells[index] ?? 0) - (toneCurve[referenceCells[index] ?? 0] ?? 0);
    const residual = difference < 0 ? -difference : difference;
    residualCounts[residual] = (residualCounts[residual] ?? 0) + 1;
  }
  let remainingCount = (GRID_CELL_COUNT / NOISE_CELL_STEP) * NOISE_QUANTILE;
  let quantileLuma = 0;
  for (; remainingCount > 0; quantileLuma++) remainingCount -= residualCounts[quantileLuma] ?? 0;
  return Math.min(quantileLuma * NOISE_THRESHOLD_FACTOR, MAX_NOISE_THRESHOLD_LUMA);
}

/**
 * Counts the cells whose change exceeds `minContrastLuma` and is explained by neither noise nor
 * exposure. Exposure explains any shift from zero to the larger of its two estimates,
 * because a cell with clipped pixels follows the exposure only partly.
 */
export function countChangedCells(
  referenceCells: Uint8Array,
  currentCells: Uint8Array,
  minContrastLuma: number,
): number {
  const { gain, toneCurve } = estimateExposureChange(referenceCells, currentCells);
  const noiseThreshold = estimateNoiseThreshold(referenceCells, currentCells, toneCurve);
  const threshold = Math.max(minContrastLuma, noiseThreshold);
  let changedCellCount = 0;
  for (let index = 0; index < GRID_CELL_COUNT; index++) {
    const reference = referenceCells[index] ?? 0;
    const difference = (currentCells[index] ?? 0) - reference;
    if (difference <= threshold && difference >= -threshold) continue;
    const direction = Math.sign(difference);
    const gainShift = direction * (reference * gain - reference);
    const toneCurveShift = direction * ((toneCurve[reference] ?? 0) - reference);
    const exposureShift = EXPOSURE_TOLERANCE_FACTOR * Math.max(gainShift, toneCurveShift);
    if (direction * difference - exposureShift > threshold) changedCellCount++;
  }
  return changedCellCount;
}
