/** Cells on each side of the grid. It is square, so rotating a frame only permutes the cells. */
export const GRID_SIZE = 25;
export const GRID_CELL_COUNT = GRID_SIZE * GRID_SIZE;
export const LUMA_LEVEL_COUNT = 256;

/** The 8-bit Y plane of a camera frame. `bytesPerRow` exceeds `width` if rows are padded. */
export interface LumaPlane {
  bytes: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
}

/** A downsampled camera frame. `timeMs` is monotonic and has an arbitrary origin. */
export interface LumaGrid {
  /** The mean luma of GRID_CELL_COUNT cells, in row-major order. */
  cells: Uint8Array;
  timeMs: number;
}

/**
 * Averages 3 × 3 evenly spaced pixels for each cell, which divides sensor noise by 3.
 * The result is a copy, so it stays valid after the camera frame is disposed.
 */
export function sampleLumaGrid(plane: LumaPlane, timeMs: number): LumaGrid {
  'worklet';
  const { bytes, width, height, bytesPerRow } = plane;
  const cellWidth = width / GRID_SIZE;
  const cellHeight = height / GRID_SIZE;
  const columnStep = Math.floor(cellWidth / 3);
  const rowStep = Math.floor(cellHeight / 3) * bytesPerRow;
  const centerColumns = new Uint16Array(GRID_SIZE).map((_, column) => (column + 0.5) * cellWidth);
  const cells = new Uint8Array(GRID_CELL_COUNT);

  for (let row = 0; row < GRID_SIZE; row++) {
    const rowOffset = Math.floor((row + 0.5) * cellHeight) * bytesPerRow;
    for (let column = 0; column < GRID_SIZE; column++) {
      let offset = rowOffset - rowStep + (centerColumns[column] ?? 0);
      let sum = 0;
      for (let sampleRow = 0; sampleRow < 3; sampleRow++) {
        sum += bytes[offset - columnStep] ?? 0;
        sum += bytes[offset] ?? 0;
        sum += bytes[offset + columnStep] ?? 0;
        offset += rowStep;
      }
      cells[row * GRID_SIZE + column] = sum / 9;
    }
  }
  return { cells, timeMs };
}
