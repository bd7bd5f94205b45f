import { createGaussianNoise } from '@dev/fakes/gaussianNoise';
import { addSquare, getRoomLuma, renderPlane, type Scene } from '@test/helpers/lumaScenes';

import { sampleLumaGrid } from './lumaGrid';
import { createMotionDetector } from './motionDetector';

const SUBJECT = { left: 0.1, top: 0.4, size: 0.2, luma: 10 };
const roomWithSubject = addSquare(getRoomLuma, SUBJECT);

/** Plays one scene for each frame. */
function runDetector(scenes: Scene[], sensitivity = 5, frameRateHz = 10) {
  const detector = createMotionDetector(sensitivity);
  const detectedIndexes = scenes.flatMap((scene, index) => {
    const grid = sampleLumaGrid(renderPlane(scene), (index * 1000) / frameRateHz);
    return detector.processSample(grid) ? [index] : [];
  });
  return { detectedIndexes, reading: detector.getReading() };
}

/** Moves `subject` to the right by `distance`, a fraction of the frame's width. */
function moveSubject(distance: number, frameCount: number, subject = SUBJECT): Scene[] {
  return Array.from({ length: frameCount }, (_, index) =>
    addSquare(getRoomLuma, { ...subject, left: subject.left + (distance * index) / frameCount }),
  );
}

function mapLuma(scene: Scene, transformLuma: (luma: number) => number): Scene {
  return (x, y) => transformLuma(scene(x, y));
}

describe('a subject', () => {
  it('is detected only in the frame in which it appears', () => {
    const scenes = [getRoomLuma, getRoomLuma, roomWithSubject, roomWithSubject];

    expect(runDetector(scenes).detectedIndexes).toEqual([2]);
  });

  it.each([
    { backgroundLuma: 0, luma: 200, size: 0.2 },
    { backgroundLuma: 255, luma: 20, size: 0.2 },
    { backgroundLuma: 128, luma: 100, size: 0.2 },
    { backgroundLuma: 128, luma: 20, size: 0.6 },
  ])('is detected on a uniform background: %j', ({ backgroundLuma, luma, size }) => {
    const background = () => backgroundLuma;
    const scenes = [background, addSquare(background, { ...SUBJECT, luma, size })];

    expect(runDetector(scenes).detectedIndexes).toEqual([1]);
  });

  it.each([10, 30, 60])('is detected at a tenth of the frame a second, at %i fps', (rateHz) => {
    const scenes = moveSubject(0.1, rateHz);

    expect(runDetector(scenes, 5, rateHz).detectedIndexes).not.toEqual([]);
  });

  it.each<[string, (scene: Scene) => Scene]>([
    ['rotated by 90°', (scene) => (x, y) => scene(y, 1 - x)],
    ['rotated by 180°', (scene) => (x, y) => scene(1 - x, 1 - y)],
    ['rotated by 270°', (scene) => (x, y) => scene(1 - y, x)],
    ['mirrored', (scene) => (x, y) => scene(1 - x, y)],
  ])('is detected in frames that are %s', (_, transformScene) => {
    const scenes = [getRoomLuma, getRoomLuma, roomWithSubject].map(transformScene);

    expect(runDetector(scenes).detectedIndexes).toEqual([2]);
  });
});

describe.each([
  ['small', moveSubject(0.5, 10, { ...SUBJECT, size: 0.03 })],
  ['slow', moveSubject(0.02, 40, { ...SUBJECT, size: 0.1 })],
])('a %s subject', (_, scenes) => {
  it('is detected at sensitivity 10', () => {
    expect(runDetector(scenes, 10).detectedIndexes).not.toEqual([]);
  });

  it('is ignored at sensitivity 5', () => {
    expect(runDetector(scenes, 5).detectedIndexes).toEqual([]);
  });
});

describe.each<[string, (luma: number) => number]>([
  ['brightens by 30%', (luma) => luma * 1.3],
  ['darkens by 30%', (luma) => luma * 0.7],
  ['changes to gamma 0.7', (luma) => 255 * (luma / 255) ** 0.7],
  ['changes to gamma 1.4', (luma) => 255 * (luma / 255) ** 1.4],
  ['is offset by 40', (luma) => luma + 40],
])('when the whole image %s', (_, transformLuma) => {
  it.each([1, 5, 10])('detects nothing at sensitivity %i', (sensitivity) => {
    const scenes = [getRoomLuma, mapLuma(getRoomLuma, transformLuma)];

    expect(runDetector(scenes, sensitivity).detectedIndexes).toEqual([]);
  });

  it('detects nothing in a scene that is half clipped', () => {
    const overexposedRoom = mapLuma(getRoomLuma, (luma) => luma * 2.3);
    const scenes = [overexposedRoom, mapLuma(overexposedRoom, transformLuma)];

    expect(runDetector(scenes, 10).detectedIndexes).toEqual([]);
  });

  it('detects a subject that appears in the same frame', () => {
    const scenes = [getRoomLuma, mapLuma(roomWithSubject, transformLuma)];

    expect(runDetector(scenes).detectedIndexes).toEqual([1]);
  });
});

describe('in low light', () => {
  function simulateLowLight(scenes: Scene[]): Scene[] {
    const generateNoise = createGaussianNoise(8);
    return scenes.map((scene) => mapLuma(scene, (luma) => luma / 2 + generateNoise()));
  }

  it('ignores sensor noise at sensitivity 10', () => {
    const scenes = simulateLowLight(Array.from({ length: 40 }, () => getRoomLuma));

    expect(runDetector(scenes, 10).detectedIndexes).toEqual([]);
  });

  it('detects a subject despite the noise', () => {
    const scenes = simulateLowLight([getRoomLuma, getRoomLuma, roomWithSubject]);

    expect(runDetector(scenes).detectedIndexes).toEqual([2]);
  });
});

describe('the reading', () => {
  it('has level 0 for a static scene', () => {
    expect(runDetector([getRoomLuma, getRoomLuma]).reading.level).toBe(0);
  });

  it('exceeds its threshold at a detection', () => {
    const { reading } = runDetector([getRoomLuma, roomWithSubject]);

    expect(reading.level).toBeGreaterThan(reading.threshold);
  });
});
