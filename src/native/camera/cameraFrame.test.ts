import { Platform } from 'react-native';

import { cropImage } from '@/domain/detectors/smile/imageCrop';
import { createMockFrame } from '@test/helpers/cameraFrame';

import { readCameraImage } from './cameraFrame';

// In every case, the scene in front of the lens has the rows [1, 2] and [3, 4].
const TOP_AT_LEFT = [
  [2, 4],
  [1, 3],
];
const TOP_AT_RIGHT = [
  [3, 1],
  [4, 2],
];
const FLIPPED_TOP_AT_RIGHT = [
  [4, 2],
  [3, 1],
];
const UPSIDE_DOWN = [
  [4, 3],
  [2, 1],
];

function readUprightLuma(frame: ReturnType<typeof createMockFrame>): number[] {
  const region = { centerX: 1, centerY: 1, size: 2, rotationRadians: 0 };
  const tensor = cropImage(readCameraImage(frame), region, { size: 2, blackValue: 0 });
  return [0, 3, 6, 9].map((offset) => Math.round((tensor[offset] ?? 0) * 255));
}

it('reads a portrait frame of the back camera upright', () => {
  expect(readUprightLuma(createMockFrame(TOP_AT_LEFT, 'left'))).toEqual([1, 2, 3, 4]);
});

it('reads a portrait selfie upright, although the platforms label opposite buffers alike', () => {
  const rows = Platform.OS === 'ios' ? TOP_AT_LEFT : TOP_AT_RIGHT;

  expect(readUprightLuma(createMockFrame(rows, 'right', true))).toEqual([2, 1, 4, 3]);
});

it('does not flip a selfie that the camera has already flipped', () => {
  expect(readUprightLuma(createMockFrame(FLIPPED_TOP_AT_RIGHT, 'right'))).toEqual([2, 1, 4, 3]);
});

it('reads a landscape selfie upright', () => {
  expect(readUprightLuma(createMockFrame(UPSIDE_DOWN, 'down', true))).toEqual([2, 1, 4, 3]);
});
