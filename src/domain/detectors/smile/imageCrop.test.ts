import type { CameraImage, ImageOrientation } from './cameraImage';
import { cropImage, type Region } from './imageCrop';

const PADDING_LUMA = 99;
const UPRIGHT: ImageOrientation = { rotationDegrees: 0, isMirrored: false };

/** `rows` has one digit for each pixel and a space between rows. Each row gets 2 padding bytes. */
function createImage(rows: string, orientation = UPRIGHT): CameraImage {
  const paddedRows = rows
    .split(' ')
    .map((row) => [...[...row].map(Number), PADDING_LUMA, PADDING_LUMA]);
  const bytes = Uint8Array.from(paddedRows.flat());
  const bytesPerRow = bytes.length / paddedRows.length;
  return { bytes, bytesPerRow, width: bytesPerRow - 2, height: paddedRows.length, ...orientation };
}

function cropLuma(image: CameraImage, region: Region, size = region.size): number[] {
  const tensor = cropImage(image, region, { size, blackValue: 0 });
  return [...tensor].filter((_, index) => index % 3 === 0).map((value) => Math.round(value * 255));
}

it.each<[ImageOrientation['rotationDegrees'], boolean, string]>([
  [0, false, '12 34 56'],
  [90, false, '246 135'],
  [180, false, '65 43 21'],
  [270, false, '531 642'],
  [0, true, '21 43 65'],
  [90, true, '135 246'],
  [180, true, '56 34 12'],
  [270, true, '642 531'],
])('crops upright with rotationDegrees=%i, isMirrored=%s', (rotationDegrees, isMirrored, rows) => {
  const image = createImage(rows, { rotationDegrees, isMirrored });

  const luma = cropLuma(image, { centerX: 1, centerY: 2, size: 2, rotationRadians: 0 });

  expect(luma).toEqual([3, 4, 5, 6]);
});

it('levels a region that is rotated clockwise', () => {
  const region = { centerX: 1, centerY: 1, size: 2, rotationRadians: Math.PI / 2 };

  expect(cropLuma(createImage('31 42'), region)).toEqual([1, 2, 3, 4]);
});

it('reads black outside the image, not row padding or an adjacent row', () => {
  const region = { centerX: 0.5, centerY: 0.5, size: 3, rotationRadians: 0 };

  expect(cropLuma(createImage('1 2'), region)).toEqual([0, 0, 0, 0, 1, 0, 0, 2, 0]);
});

it('samples pixel centers when it scales down', () => {
  const image = createImage('000000 010020 000000 000000 030040 000000');
  const region = { centerX: 3, centerY: 3, size: 6, rotationRadians: 0 };

  expect(cropLuma(image, region, 2)).toEqual([1, 2, 3, 4]);
});

it('maps luma to three channels between blackValue and 1', () => {
  const image = { ...createImage('00'), bytes: Uint8Array.of(0, 255) };
  const region = { centerX: 1, centerY: 1, size: 2, rotationRadians: 0 };

  const tensor = cropImage(image, region, { size: 2, blackValue: -1 });

  expect([...tensor.subarray(0, 6)]).toEqual([-1, -1, -1, 1, 1, 1]);
});
