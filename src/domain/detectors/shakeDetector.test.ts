import { createGaussianNoise } from '@dev/fakes/gaussianNoise';

import type { AccelerationSample } from './samples';
import { createShakeDetector } from './shakeDetector';

/** Returns 5 s of gravity and sensor noise, plus `calculateG` on the x axis. */
function createSamples(calculateG: (timeMs: number) => number, periodMs = 10) {
  const generateNoise = createGaussianNoise(0.003);
  return Array.from({ length: 5000 / periodMs }, (_, index) => ({
    x: generateNoise() + calculateG(index * periodMs),
    y: generateNoise(),
    z: generateNoise() + 1,
    timeMs: index * periodMs,
  }));
}

function hasDetection(samples: AccelerationSample[], sensitivity: number) {
  const detector = createShakeDetector(sensitivity);
  return samples.some((sample) => detector.processSample(sample));
}

describe('createShakeDetector', () => {
  it('ignores sensor noise at sensitivity 10', () => {
    const samples = createSamples(() => 0);

    expect(hasDetection(samples, 10)).toBe(false);
  });

  it.each([
    { sensitivity: 10, expected: true },
    { sensitivity: 5, expected: false },
  ])('returns $expected for a knock at sensitivity $sensitivity', ({ sensitivity, expected }) => {
    const samples = createSamples((timeMs) => (timeMs === 1000 ? 0.04 : 0));

    expect(hasDetection(samples, sensitivity)).toBe(expected);
  });

  it.each([5, 10, 20])('detects a 2 g shake at sensitivity 1, sampled every %i ms', (periodMs) => {
    const samples = createSamples((timeMs) => 2 * Math.sin((2 * Math.PI * timeMs) / 250), periodMs);

    expect(hasDetection(samples, 1)).toBe(true);
  });

  it('ignores 3 g footsteps at sensitivity 1', () => {
    const samples = createSamples((timeMs) => (timeMs % 500 >= 470 ? 3 : 0));

    expect(hasDetection(samples, 1)).toBe(false);
  });

  it('ignores a slow rotation at sensitivity 5', () => {
    const samples = Array.from({ length: 500 }, (_, index) => {
      const angle = (index / 500) * (Math.PI / 2);
      return { x: Math.sin(angle), y: 0, z: Math.cos(angle), timeMs: index * 10 };
    });

    expect(hasDetection(samples, 5)).toBe(false);
  });

  it('ignores a change of orientation during a gap in the samples', () => {
    const samples = [
      { x: 0, y: 0, z: 1, timeMs: 0 },
      { x: 1, y: 0, z: 0, timeMs: 5000 },
    ];

    expect(hasDetection(samples, 10)).toBe(false);
  });

  it('reads above the threshold for a detected sample', () => {
    const detector = createShakeDetector(5);
    detector.processSample({ x: 0, y: 0, z: 1, timeMs: 0 });

    detector.processSample({ x: 1, y: 0, z: 1, timeMs: 10 });

    expect(detector.getReading().level).toBeGreaterThan(detector.getReading().threshold);
  });
});
