import { GRID_CELL_COUNT, LUMA_LEVEL_COUNT } from './lumaGrid';

/** A brighter cell is likely to contain clipped pixels. */
const MAX_UNCLIPPED_LUMA = 224;

/** Two estimates of how the brightness of the whole image changed between two grids. */
interface ExposureChange {
  /** The current luma divided by the reference luma, over the unclipped cells. */
  gain: number;
  /** The current luma for each reference luma. Unlike `gain`, it follows gamma and offset. */
  toneCurve: Uint8Array;
}

function calculateHistogram(cells: Uint8Array): Uint16Array {
  const counts = new Uint16Array(LUMA_LEVEL_COUNT);
  for (let index = 0; index < GRID_CELL_COUNT; index++) {
    const luma = cells[index] ?? 0;
    counts[luma] = (counts[luma] ?? 0) + 1;
  }
  return counts;
}

/** Matches histograms: each luma of the reference maps to the current luma of the same rank. */
export function estimateExposureChange(
  referenceCells: Uint8Array,
  currentCells: Uint8Array,
): ExposureChange {
  const referenceCounts = calculateHistogram(referenceCells);
  const currentCounts = calculateHistogram(currentCells);
  const toneCurve = new Uint8Array(LUMA_LEVEL_COUNT);
  let referenceRank = 0;
  let currentRank = 0;
  let currentLuma = -1;
  // Starting at 1 gives a gain of 1 for a black or fully clipped image.
  let referenceSum = 1;
  let currentSum = 1;

  for (let referenceLuma = 0; referenceLuma < LUMA_LEVEL_COUNT; referenceLuma++) {
    const cellCount = referenceCounts[referenceLuma] ?? 0;
    if (cellCount === 0) continue;
    while (currentRank < referenceRank + cellCount / 2) {
      currentLuma++;
      currentRank += currentCounts[currentLuma] ?? 0;
    }
    toneCurve[referenceLuma] = currentLuma;
    referenceRank += cellCount;
    if (referenceLuma <= MAX_UNCLIPPED_LUMA && currentLuma <= MAX_UNCLIPPED_LUMA) {
      referenceSum += referenceLuma * cellCount;
      currentSum += currentLuma * cellCount;
    }
  }
  return { gain: currentSum / referenceSum, toneCurve };
}
