import { SUSTAIN_FRAME_COUNT } from './speechLevelTracker';

/** Above the minimum, because a microphone can start with digital silence. */
const NOISE_QUANTILE = 0.2;

/** A frame is active if it is this far above the noise and within SPEECH_RANGE_DB of the peak. */
const ACTIVITY_MARGIN_DB = 6;
const SPEECH_RANGE_DB = 30;

/** The loudest vowel of a usable recording is at least this far above the noise. */
const MIN_PEAK_SNR_DB = 18;

/** A sound whose peak exceeds its sustained level by more than this is a tap or a click. */
const MAX_SPEECH_CREST_DB = 12;

/** Frame indexes; `end` is exclusive. */
interface FrameRange {
  start: number;
  end: number;
}

/** Returns the highest level that is held for SUSTAIN_FRAME_COUNT frames, or -Infinity. */
function findSustainedPeakDb(levelsDb: number[]): number {
  let peakDb = -Infinity;
  for (let end = SUSTAIN_FRAME_COUNT; end <= levelsDb.length; end++) {
    peakDb = Math.max(peakDb, Math.min(...levelsDb.slice(end - SUSTAIN_FRAME_COUNT, end)));
  }
  return peakDb;
}

function findRangesAbove(levelsDb: number[], thresholdDb: number): FrameRange[] {
  const ranges: FrameRange[] = [];
  levelsDb.forEach((levelDb, index) => {
    if (levelDb <= thresholdDb) return;
    const lastRange = ranges.at(-1);
    if (lastRange?.end === index) lastRange.end++;
    else ranges.push({ start: index, end: index + 1 });
  });
  return ranges;
}

function isSustained(levelsDb: number[]): boolean {
  return Math.max(...levelsDb) - findSustainedPeakDb(levelsDb) <= MAX_SPEECH_CREST_DB;
}

export function estimateNoiseLevelDb(levelsDb: number[]): number {
  const sortedLevelsDb = new Float64Array(levelsDb).sort();
  return sortedLevelsDb[Math.floor(NOISE_QUANTILE * levelsDb.length)] ?? -Infinity;
}

/** Returns the frames from the first to the last speech sound in `levelsDb`, or null if none. */
export function findSpeechRange(levelsDb: number[]): FrameRange | null {
  const noiseDb = estimateNoiseLevelDb(levelsDb);
  const peakDb = findSustainedPeakDb(levelsDb);
  if (peakDb < noiseDb + MIN_PEAK_SNR_DB) return null;

  const thresholdDb = Math.max(noiseDb + ACTIVITY_MARGIN_DB, peakDb - SPEECH_RANGE_DB);
  const ranges = findRangesAbove(levelsDb, thresholdDb).filter(({ start, end }) =>
    isSustained(levelsDb.slice(start, end)),
  );
  const firstRange = ranges[0];
  const lastRange = ranges.at(-1);
  return firstRange && lastRange ? { start: firstRange.start, end: lastRange.end } : null;
}
