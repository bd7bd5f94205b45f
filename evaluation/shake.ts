import { z } from 'zod';

import { DEFAULT_SENSITIVITY } from '@/domain/detectors/detector';
import type { AccelerationSample } from '@/domain/detectors/samples';
import { createShakeDetector } from '@/domain/detectors/shakeDetector';

import { readCsv } from './csv';
import { applyRearmTime, listRecordings } from './recordings';

const rowSchema = z.object({
  time_seconds: z.coerce.number(),
  x_g: z.coerce.number(),
  y_g: z.coerce.number(),
  z_g: z.coerce.number(),
});

function readSamples(filePath: string): AccelerationSample[] {
  return readCsv(filePath, rowSchema).map((row) => ({
    x: row.x_g,
    y: row.y_g,
    z: row.z_g,
    timeMs: 1000 * row.time_seconds,
  }));
}

function detectShakes(samples: AccelerationSample[], sensitivity: number): number[] {
  const detector = createShakeDetector(sensitivity);
  const detections = samples.filter((sample) => detector.processSample(sample));
  return applyRearmTime(detections.map((sample) => sample.timeMs));
}

export function evaluateShake(dataDirectory: string): Record<string, number> {
  const walking = listRecordings(dataDirectory, 'walking/*.csv').map(readSamples);
  const stationary = listRecordings(dataDirectory, 'stationary/*.csv').map(readSamples);
  const hits = walking.filter((samples) => detectShakes(samples, DEFAULT_SENSITIVITY).length > 0);
  const falseDetections = [
    ...stationary.flatMap((samples) => detectShakes(samples, DEFAULT_SENSITIVITY)),
    ...walking.flatMap((samples) => detectShakes(samples, 1)),
  ];
  return {
    positiveCount: walking.length,
    truePositiveCount: hits.length,
    falsePositiveCount: falseDetections.length,
  };
}
