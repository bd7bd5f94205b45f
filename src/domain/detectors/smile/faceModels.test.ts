import { createDetectionOutputs, createLandmarkOutputs } from '@test/helpers/faceModelOutputs';

import type { CameraImage } from './cameraImage';
import { cropDetectionInput, decodeFaceRegions } from './faceDetectionModel';
import { measureFace } from './faceLandmarkModel';

/** A white 288 × 384 portrait that arrives sideways. */
const IMAGE: CameraImage = {
  bytes: new Uint8Array(384 * 288).fill(255),
  width: 384,
  height: 288,
  bytesPerRow: 384,
  rotationDegrees: 270,
  isMirrored: true,
};

describe('cropDetectionInput', () => {
  it('centers a portrait between black side borders', () => {
    const firstRow = cropDetectionInput(IMAGE).subarray(0, 192 * 3);

    expect([firstRow.indexOf(1), firstRow.lastIndexOf(1)]).toEqual([72, 503]);
  });
});

describe('decodeFaceRegions', () => {
  it('converts a box to upright image pixels and adds a margin', () => {
    const outputs = createDetectionOutputs([{ column: 20, row: 10, size: 40 }]);

    expect(decodeFaceRegions(IMAGE, outputs)).toEqual([
      { centerX: 116, centerY: 84, size: 120, rotationRadians: 0 },
    ]);
  });

  it('rotates the region by the angle between the eyes', () => {
    const outputs = createDetectionOutputs([{ column: 20, row: 10, size: 40, eyeDeltaY: 10 }]);

    expect(decodeFaceRegions(IMAGE, outputs)[0]?.rotationRadians).toBeCloseTo(0.785);
  });

  it('ignores a prediction with a probability below one half', () => {
    const outputs = createDetectionOutputs([{ column: 20, row: 10, size: 40, logit: -0.1 }]);

    expect(decodeFaceRegions(IMAGE, outputs)).toEqual([]);
  });

  it('averages the predictions for one face', () => {
    const outputs = createDetectionOutputs(
      [20, 22].map((column) => ({ column, row: 10, size: 40 })),
    );

    expect(decodeFaceRegions(IMAGE, outputs)).toMatchObject([{ centerX: expect.closeTo(124) }]);
  });

  it('keeps the six largest faces', () => {
    const outputs = createDetectionOutputs(
      [10, 11, 12, 13, 14, 15, 16].map((size, index) => ({ column: 8 + index * 5, row: 10, size })),
    );

    const sizes = decodeFaceRegions(IMAGE, outputs).map(({ size }) => Math.round(size));

    expect(sizes).toEqual([48, 45, 42, 39, 36, 33]);
  });
});

describe('measureFace', () => {
  const region = { centerX: 96, centerY: 192, size: 48, rotationRadians: Math.PI / 6 };

  it('takes position and roll from the region', () => {
    expect(measureFace(IMAGE, region, createLandmarkOutputs())).toMatchObject({
      centerX: 0.25,
      centerY: 0.5,
      size: 0.125,
      rollDegrees: expect.closeTo(30),
    });
  });

  it.each([
    { yawDegrees: 0, pitchDegrees: 0 },
    { yawDegrees: 20, pitchDegrees: 0 },
    { yawDegrees: 0, pitchDegrees: -20 },
  ])('separates the mouth shape from the pose %j', (pose) => {
    expect(measureFace(IMAGE, region, createLandmarkOutputs(pose))).toMatchObject({
      yawDegrees: expect.closeTo(pose.yawDegrees),
      pitchDegrees: expect.closeTo(pose.pitchDegrees),
      mouthWidth: expect.closeTo(0.6, 4),
      cornerLift: expect.closeTo(0.05, 4),
    });
  });

  it('returns null if the region contains no face', () => {
    expect(measureFace(IMAGE, region, createLandmarkOutputs({ presenceLogit: -3 }))).toBeNull();
  });
});
