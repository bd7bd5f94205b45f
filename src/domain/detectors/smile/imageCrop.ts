import { type CameraImage, convertToBufferPoint, type Point } from './cameraImage';

/** A square in the upright image, in pixels, rotated clockwise about its center. */
export interface Region {
  centerX: number;
  centerY: number;
  size: number;
  rotationRadians: number;
}

/** A square RGB input tensor whose values run from `blackValue` to 1. */
export interface TensorFormat {
  size: number;
  blackValue: number;
}

/** Returns the buffer coordinates of the center of `pixel` in a crop with `size` pixels a side. */
function locateCropPixel(image: CameraImage, region: Region, size: number, pixel: Point): Point {
  'worklet';
  const offsetX = ((pixel.x + 0.5) / size - 0.5) * region.size;
  const offsetY = ((pixel.y + 0.5) / size - 0.5) * region.size;
  const cosine = Math.cos(region.rotationRadians);
  const sine = Math.sin(region.rotationRadians);
  return convertToBufferPoint(image, {
    x: region.centerX + offsetX * cosine - offsetY * sine,
    y: region.centerY + offsetX * sine + offsetY * cosine,
  });
}

/**
 * Resamples `region` into a model input, with black outside the image. It repeats the nearest luma
 * pixel in all three channels: color and interpolation are slower and find no more smiles.
 */
export function cropImage(
  image: CameraImage,
  region: Region,
  format: TensorFormat,
): Float32Array<ArrayBuffer> {
  'worklet';
  const { bytes, width, height, bytesPerRow } = image;
  const { size, blackValue } = format;
  const valuePerLuma = (1 - blackValue) / 255;
  // The mapping is affine, so three pixels determine all others.
  const origin = locateCropPixel(image, region, size, { x: 0, y: 0 });
  const nextColumn = locateCropPixel(image, region, size, { x: 1, y: 0 });
  const nextRow = locateCropPixel(image, region, size, { x: 0, y: 1 });
  const columnStepX = nextColumn.x - origin.x;
  const columnStepY = nextColumn.y - origin.y;
  const tensor = new Float32Array(size * size * 3);

  for (let row = 0; row < size; row++) {
    let x = origin.x + row * (nextRow.x - origin.x);
    let y = origin.y + row * (nextRow.y - origin.y);
    const rowEnd = (row + 1) * size * 3;
    for (let offset = row * size * 3; offset < rowEnd; offset += 3) {
      let value = blackValue;
      if (x >= 0 && x < width && y >= 0 && y < height) {
        // `| 0` truncates without the cost of a call to Math.floor.
        value += (bytes[(y | 0) * bytesPerRow + (x | 0)] ?? 0) * valuePerLuma;
      }
      tensor[offset] = value;
      tensor[offset + 1] = value;
      tensor[offset + 2] = value;
      x += columnStepX;
      y += columnStepY;
    }
  }
  return tensor;
}
