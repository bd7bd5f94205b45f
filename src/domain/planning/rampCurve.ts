import { calculateRampExposureS, type TimelapseParams } from '../modes/timelapse';

const MAX_SAMPLE_COUNT = 48;

/** The change from one shot to the next; negative if the exposures shorten. */
export function calculateRampStepEv(params: TimelapseParams): number {
  return Math.log2(calculateRampExposureS(params, 1) / calculateRampExposureS(params, 0));
}

/** Returns evenly spaced exposures from the first shot to the last, in constant time. */
export function sampleRampExposuresS(params: TimelapseParams): number[] {
  const sampleCount = Math.min(params.shots, MAX_SAMPLE_COUNT);
  const shotsPerSample = (params.shots - 1) / Math.max(sampleCount - 1, 1);
  return Array.from({ length: sampleCount }, (_, index) =>
    calculateRampExposureS(params, index * shotsPerSample),
  );
}
