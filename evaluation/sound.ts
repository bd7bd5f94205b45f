import { DEFAULT_SENSITIVITY } from '@/domain/detectors/detector';
import {
  AUDIO_BUFFER_FRAME_COUNT,
  AUDIO_SAMPLE_RATE_HZ,
  type AudioSamples,
} from '@/domain/detectors/samples';
import { createSoundDetector } from '@/domain/detectors/soundDetector';

import { decodeAudioBuffers } from './ffmpeg';
import { applyRearmTime, listRecordings } from './recordings';

const BUFFER_DURATION_MS = (1000 * AUDIO_BUFFER_FRAME_COUNT) / AUDIO_SAMPLE_RATE_HZ;
const LEADING_QUIET_MS = 2000;
const BASELINE_BLOCK_MS = 80;
const BASELINE_THRESHOLD_DBFS = -11.9;

/** Returns the end time, in milliseconds, of each buffer or block with a detection. */
type DetectionMethod = (buffers: AudioSamples[]) => number[];

function detectOnsets(buffers: AudioSamples[]): number[] {
  const detector = createSoundDetector(DEFAULT_SENSITIVITY);
  return buffers.flatMap((buffer, index) =>
    detector.processSample(buffer) ? [(index + 1) * BUFFER_DURATION_MS] : [],
  );
}

/** The method of the Triggertrap Android app: the RMS of each block against a fixed threshold. */
function detectLoudBlocks(buffers: AudioSamples[]): number[] {
  const buffersPerBlock = Math.round(BASELINE_BLOCK_MS / BUFFER_DURATION_MS);
  const timesMs: number[] = [];
  for (let end = buffersPerBlock; end <= buffers.length; end += buffersPerBlock) {
    const block = buffers.slice(end - buffersPerBlock, end).flatMap((buffer) => [...buffer]);
    const meanSquare = block.reduce((sum, sample) => sum + sample ** 2, 0) / block.length;
    const levelDbfs = 10 * Math.log10(meanSquare);
    if (levelDbfs > BASELINE_THRESHOLD_DBFS) timesMs.push(end * BUFFER_DURATION_MS);
  }
  return timesMs;
}

export function evaluateSound(dataDirectory: string): Record<string, number> {
  const impulsive = listRecordings(dataDirectory, 'impulsive/*').map(decodeAudioBuffers);
  const ambient = listRecordings(dataDirectory, 'ambient/*').map(decodeAudioBuffers);

  function countHits(detect: DetectionMethod): number {
    return impulsive.filter((buffers) =>
      applyRearmTime(detect(buffers)).some((timeMs) => timeMs > LEADING_QUIET_MS),
    ).length;
  }

  function countFalseDetections(detect: DetectionMethod): number {
    return ambient.flatMap((buffers) => applyRearmTime(detect(buffers))).length;
  }

  return {
    positiveCount: impulsive.length,
    truePositiveCount: countHits(detectOnsets),
    falsePositiveCount: countFalseDetections(detectOnsets),
    baselineTruePositiveCount: countHits(detectLoudBlocks),
    baselineFalsePositiveCount: countFalseDetections(detectLoudBlocks),
  };
}
