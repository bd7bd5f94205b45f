import { FRAME_INTERVAL_MS } from './melAnalyzer';
import { SUSTAIN_FRAME_COUNT } from './speechLevelTracker';
import { VOWEL_RANGE_DB } from './syllableCount';

/** Above the minimum, because a microphone can start with digital silence. */
const NOISE_QUANTILE = 0.25;

/** Minimum levels above the noise: of the loudest vowel, any vowel and a consonant. */
const PEAK_SNR_DB = 18;
const VOWEL_SNR_DB = 12;
const CONSONANT_SNR_DB = 6;

/** A consonant before the first vowel or after the last one is within this range of the peak. */
const CONSONANT_RANGE_DB = 30;
const MAX_CONSONANT_FRAME_COUNT = 160 / FRAME_INTERVAL_MS;

/** A sound that falls by more within SUSTAIN_FRAME_COUNT frames is ringing out, as a tap does. */
const MAX_SUSTAIN_DECAY_DB = 3;

/** Frame indexes; `end` is exclusive. */
interface FrameRange {
  start: number;
  end: number;
}

/** Returns the level held for SUSTAIN_FRAME_COUNT frames from each frame, or -Infinity. */
function findSustainedLevelsDb(levelsDb: number[]): number[] {
  return levelsDb.map((firstDb, index) => {
    const end = index + SUSTAIN_FRAME_COUNT;
    const decayDb = firstDb - (levelsDb[end - 1] ?? -Infinity);
    return decayDb > MAX_SUSTAIN_DECAY_DB ? -Infinity : Math.min(...levelsDb.slice(index, end));
  });
}

/** `outwardLevelsDb` starts next to a vowel and leads away from it. */
function countConsonantFrames(outwardLevelsDb: number[], minLevelDb: number): number {
  const candidates = outwardLevelsDb.slice(0, MAX_CONSONANT_FRAME_COUNT);
  const quietIndex = candidates.findIndex((levelDb) => levelDb < minLevelDb);
  return quietIndex === -1 ? candidates.length : quietIndex;
}

export function estimateNoiseLevelDb(levelsDb: number[]): number {
  const sortedLevelsDb = new Float64Array(levelsDb).sort();
  return sortedLevelsDb[Math.floor(NOISE_QUANTILE * levelsDb.length)] ?? -Infinity;
}

/** Returns the frames from the first to the last speech sound in `levelsDb`, or null if none. */
export function findSpeechRange(levelsDb: number[]): FrameRange | null {
  const noiseDb = estimateNoiseLevelDb(levelsDb);
  const sustainedLevelsDb = findSustainedLevelsDb(levelsDb);
  const peakDb = Math.max(...sustainedLevelsDb);
  if (peakDb < noiseDb + PEAK_SNR_DB) return null;

  const minVowelDb = Math.max(noiseDb + VOWEL_SNR_DB, peakDb - VOWEL_RANGE_DB);
  const vowelFlags = sustainedLevelsDb.map((levelDb) => levelDb >= minVowelDb);
  const start = vowelFlags.indexOf(true);
  const end = vowelFlags.lastIndexOf(true) + SUSTAIN_FRAME_COUNT;

  const minConsonantDb = Math.max(noiseDb + CONSONANT_SNR_DB, peakDb - CONSONANT_RANGE_DB);
  return {
    start: start - countConsonantFrames(levelsDb.slice(0, start).reverse(), minConsonantDb),
    end: end + countConsonantFrames(levelsDb.slice(end), minConsonantDb),
  };
}
