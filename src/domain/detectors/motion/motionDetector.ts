import type { Detector } from '../detector';
import { createLogarithmicReading } from '../logarithmicReading';
import { scaleBySensitivity } from '../sensitivity';
import { countChangedCells } from './changedCells';
import { GRID_CELL_COUNT, type LumaGrid } from './lumaGrid';

const METER_RANGE_CELLS = { min: 0.5, max: GRID_CELL_COUNT };

/**
 * Detects a grid in which enough cells differ from an earlier reference grid.
 * It retains that grid, so the caller must not reuse `cells`.
 */
export function createMotionDetector(sensitivity: number): Detector<LumaGrid> {
  const minCellCount = Math.round(scaleBySensitivity(sensitivity, 20, 2));
  const minContrastLuma = scaleBySensitivity(sensitivity, 24, 8);
  // Motion accumulates against the reference for this long, whatever the frame rate.
  const maxReferenceAgeMs = scaleBySensitivity(sensitivity, 200, 2000);

  let reference: LumaGrid | null = null;
  let changedCellCount = 0;

  return {
    processSample(grid) {
      reference ??= grid;
      changedCellCount = countChangedCells(reference.cells, grid.cells, minContrastLuma);
      const isDetected = changedCellCount >= minCellCount;
      // A detection replaces the reference, so that a subject that has stopped causes no more.
      if (isDetected || grid.timeMs - reference.timeMs >= maxReferenceAgeMs) reference = grid;
      return isDetected;
    },
    getReading: () => createLogarithmicReading(changedCellCount, minCellCount, METER_RANGE_CELLS),
  };
}
