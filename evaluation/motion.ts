import { DEFAULT_SENSITIVITY } from '@/domain/detectors/detector';
import { sampleLumaGrid } from '@/domain/detectors/motion/lumaGrid';
import { createMotionDetector } from '@/domain/detectors/motion/motionDetector';

import { applyRearmTime } from './recordings';
import { decodeVideoFrames, readLabelledVideos } from './video';

const CAMERA_FRAME_RATE_HZ = 30;
/** A detection up to this long before a `motion` interval is a hit. */
const MOTION_LEAD_MS = 1500;
/** A detection within this time of either end of a `static` interval is not counted. */
const STATIC_MARGIN_MS = 500;

interface MotionResult {
  positiveCount: number;
  truePositiveCount: number;
  falsePositiveCount: number;
}

function findDetectionTimesMs(filePath: string): number[] {
  const detector = createMotionDetector(DEFAULT_SENSITIVITY);
  const timesMs: number[] = [];
  for (const { timeMs, ...image } of decodeVideoFrames(filePath, CAMERA_FRAME_RATE_HZ)) {
    const grid = sampleLumaGrid(image, timeMs);
    if (detector.processSample(grid)) timesMs.push(timeMs);
  }
  return applyRearmTime(timesMs);
}

export function evaluateMotion(dataDirectory: string): MotionResult {
  const result = { positiveCount: 0, truePositiveCount: 0, falsePositiveCount: 0 };
  for (const { filePath, intervals } of readLabelledVideos(dataDirectory)) {
    const timesMs = findDetectionTimesMs(filePath);
    for (const { label, startMs, endMs } of intervals) {
      if (label === 'motion') {
        result.positiveCount++;
        if (timesMs.some((timeMs) => timeMs >= startMs - MOTION_LEAD_MS && timeMs <= endMs)) {
          result.truePositiveCount++;
        }
      } else if (label === 'static') {
        result.falsePositiveCount += timesMs.filter(
          (timeMs) => timeMs > startMs + STATIC_MARGIN_MS && timeMs < endMs - STATIC_MARGIN_MS,
        ).length;
      }
    }
  }
  return result;
}
