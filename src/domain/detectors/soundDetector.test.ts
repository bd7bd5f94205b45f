import { createGaussianNoise } from '@dev/fakes/gaussianNoise';

import { createSoundDetector } from './soundDetector';

const BUFFER_LENGTH = 256;

function createNoise(bufferCount: number, levelDbfs: number) {
  const generateNoise = createGaussianNoise(10 ** (levelDbfs / 20));
  return new Float32Array(bufferCount * BUFFER_LENGTH).map(generateNoise);
}

/** Overwrites 2 ms of `samples`. */
function insertImpulse(samples: Float32Array, bufferIndex: number, levelDbfs: number, offset = 0) {
  const start = bufferIndex * BUFFER_LENGTH + offset;
  return samples.fill(10 ** (levelDbfs / 20), start, start + 96);
}

function findDetectedBuffers(samples: Float32Array, sensitivity = 5) {
  const detector = createSoundDetector(sensitivity);
  const indices = Array.from({ length: samples.length / BUFFER_LENGTH }, (_, index) => index);
  return indices.filter((index) =>
    detector.processSample(samples.subarray(index * BUFFER_LENGTH, (index + 1) * BUFFER_LENGTH)),
  );
}

describe('createSoundDetector', () => {
  it('detects a 2 ms impulse once, from the buffer with its onset, at every offset', () => {
    const noise = createNoise(130, -50);

    for (let offset = 0; offset < BUFFER_LENGTH; offset++) {
      expect(findDetectedBuffers(insertImpulse(noise.slice(), 100, -6, offset))).toEqual([100]);
    }
  });

  it('ignores loud noise that is present from the start', () => {
    expect(findDetectedBuffers(createNoise(300, -15), 10)).toEqual([]);
  });

  it('ignores a background of regular clicks', () => {
    const samples = createNoise(600, -60);
    for (let index = 60; index < 600; index += 60) insertImpulse(samples, index, -20);

    expect(findDetectedBuffers(samples)).toEqual([]);
  });

  it('ignores noise that rises by 40 dB in 8 s', () => {
    const noise = createNoise(1500, -60);
    const samples = noise.map((sample, index) => sample * 100 ** (index / noise.length));

    expect(findDetectedBuffers(samples)).toEqual([]);
  });

  it('reports a sustained sound once', () => {
    const samples = createNoise(600, -60);
    samples.set(createNoise(400, -15), 200 * BUFFER_LENGTH);

    expect(findDetectedBuffers(samples)).toEqual([200]);
  });

  it('detects a quieter impulse shortly after a loud one', () => {
    const samples = createNoise(300, -60);
    insertImpulse(samples, 200, 0);
    insertImpulse(samples, 250, -20);

    expect(findDetectedBuffers(samples)).toEqual([200, 250]);
  });

  it('detects an impulse over 10 Hz rumble', () => {
    const samples = insertImpulse(createNoise(200, -60), 150, -6).map(
      (sample, index) => sample + 0.2 * Math.sin((2 * Math.PI * index) / 4800),
    );

    expect(findDetectedBuffers(samples)).toEqual([150]);
  });

  it.each([
    { sensitivity: 5, expected: [] },
    { sensitivity: 10, expected: [100] },
  ])(
    'finds $expected for a faint click in silence at sensitivity $sensitivity',
    ({ sensitivity, expected }) => {
      const samples = insertImpulse(new Float32Array(110 * BUFFER_LENGTH), 100, -40);

      expect(findDetectedBuffers(samples, sensitivity)).toEqual(expected);
    },
  );

  it.each([
    { amplitude: 0, expectedLevel: 0 },
    { amplitude: -0.01, expectedLevel: 50 },
    { amplitude: 1.5, expectedLevel: 100 },
  ])('reads a peak of $amplitude as $expectedLevel', ({ amplitude, expectedLevel }) => {
    const detector = createSoundDetector(5);

    detector.processSample(Float32Array.of(amplitude));

    expect(detector.getReading().level).toBeCloseTo(expectedLevel);
  });
});
