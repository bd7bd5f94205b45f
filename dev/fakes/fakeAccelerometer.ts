import type { AccelerationSample } from '@/domain/detectors/samples';

import { createFakeSensor, type FakeSensor } from './fakeSensor';
import { createGaussianNoise } from './gaussianNoise';

const SAMPLE_PERIOD_MS = 10;
const NOISE_G = 0.002;
const KNOCK_G = [0.08, -0.05, 0.03, -0.01];
const SHAKE = { amplitudeG: 2.5, periodMs: 200, durationMs: 600 };

/** A phone that lies on a table. A movement without a subscriber is lost. */
export interface FakeAccelerometer extends FakeSensor<AccelerationSample> {
  /** A knock on the table, which only the highest sensitivities detect. */
  playKnock(): void;
  /** A deliberate shake of 0.6 s, which every sensitivity detects. */
  playShake(): void;
}

export function createFakeAccelerometer(): FakeAccelerometer {
  const generateNoise = createGaussianNoise(NOISE_G);
  let pendingAccelerationsG: number[] = [];

  return {
    ...createFakeSensor({
      samplePeriodMs: SAMPLE_PERIOD_MS,
      createSample: (timeMs) => ({
        x: generateNoise(),
        y: generateNoise(),
        z: 1 + generateNoise() + (pendingAccelerationsG.shift() ?? 0),
        timeMs,
      }),
      onStart() {
        pendingAccelerationsG = [];
      },
    }),
    playKnock() {
      pendingAccelerationsG = [...KNOCK_G];
    },
    playShake() {
      pendingAccelerationsG = Array.from(
        { length: SHAKE.durationMs / SAMPLE_PERIOD_MS },
        (_, index) =>
          SHAKE.amplitudeG * Math.sin((2 * Math.PI * index * SAMPLE_PERIOD_MS) / SHAKE.periodMs),
      );
    },
  };
}
