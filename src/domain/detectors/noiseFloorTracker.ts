import { AUDIO_SAMPLE_RATE_HZ } from './samples';

const BLOCK_FRAME_COUNT = 0.25 * AUDIO_SAMPLE_RATE_HZ;
const MIN_BLOCK_COUNT = 2;
const MAX_BLOCK_COUNT = 11;

interface NoiseFloorTracker {
  addPeak(peak: number, frameCount: number): void;
  /** Returns an amplitude, or null during the first 0.5 s. */
  getNoiseFloor(): number | null;
}

/**
 * Tracks the median of the peaks of recent 250 ms blocks. Peaks include the raindrops and chirps
 * that a mean level hides, and the median excludes an isolated event, which would mask the next.
 */
export function createNoiseFloorTracker(): NoiseFloorTracker {
  const blockPeaks: number[] = [];
  let blockPeak = 0;
  let blockFrameCount = 0;
  let noiseFloor: number | null = null;

  return {
    addPeak(peak, frameCount) {
      if (peak > blockPeak) blockPeak = peak;
      blockFrameCount += frameCount;
      if (blockFrameCount < BLOCK_FRAME_COUNT) return;

      blockPeaks.push(blockPeak);
      blockPeak = 0;
      blockFrameCount = 0;
      if (blockPeaks.length > MAX_BLOCK_COUNT) blockPeaks.shift();
      if (blockPeaks.length < MIN_BLOCK_COUNT) return;

      const sortedPeaks = [...blockPeaks].sort((first, second) => first - second);
      noiseFloor = sortedPeaks[Math.floor(sortedPeaks.length / 2)] ?? null;
    },
    getNoiseFloor: () => noiseFloor,
  };
}
