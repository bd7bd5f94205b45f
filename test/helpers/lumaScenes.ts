import type { LumaPlane } from '@/domain/detectors/motion/lumaGrid';

/** Returns the luma at a position. `x` and `y` are fractions of the frame, from 0 to 1. */
export type Scene = (x: number, y: number) => number;

interface Square {
  left: number;
  top: number;
  size: number;
  luma: number;
}

const PADDING_LUMA = 255;

/** A textured wall that brightens to the right, with a window that is close to clipping. */
export const getRoomLuma: Scene = (x, y) =>
  x > 0.7 && y < 0.3 ? 215 + 100 * y : 70 + 80 * x + 20 * Math.sin(40 * x) * Math.sin(30 * y);

export function addSquare(background: Scene, { left, top, size, luma }: Square): Scene {
  return (x, y) =>
    x >= left && x < left + size && y >= top && y < top + size ? luma : background(x, y);
}

/** Renders `scene`, clipped to 0..255. */
export function renderPlane(
  scene: Scene,
  width = 100,
  height = 75,
  bytesPerRow = width,
): LumaPlane {
  const pixels = new Uint8ClampedArray(bytesPerRow * height).fill(PADDING_LUMA);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      pixels[row * bytesPerRow + column] = scene((column + 0.5) / width, (row + 0.5) / height);
    }
  }
  return { bytes: new Uint8Array(pixels.buffer), width, height, bytesPerRow };
}
