import type { AudioSamples } from '../samples';
import { estimateNoiseLevelDb, findSpeechRange } from './endpointing';
import { createMelAnalyzer, FRAME_INTERVAL_MS, sumBandPowers } from './melAnalyzer';
import {
  createPhraseTemplate,
  MAX_PHRASE_FRAME_COUNT,
  MIN_PHRASE_FRAME_COUNT,
  type PhraseTemplate,
} from './phraseTemplate';
import { countSyllables } from './syllableCount';

const START_TIMEOUT_FRAME_COUNT = 5000 / FRAME_INTERVAL_MS;
const END_PAUSE_FRAME_COUNT = 600 / FRAME_INTERVAL_MS;

/** Endpointing reads the whole recording, which is too slow to repeat for every frame. */
const ENDPOINTING_INTERVAL_FRAME_COUNT = 100 / FRAME_INTERVAL_MS;

const MIN_SYLLABLE_COUNT = 2;

/** The bands below about 1.3 kHz, where vowels are strong and fricatives are weak. */
const VOWEL_BAND_COUNT = 10;

/** At the timeout, noise above this level is taken as the reason that no speech was found. */
const LOUD_NOISE_DBFS = -55;
const SILENCE_DBFS = -100;
const METER_MIN_DBFS = -80;

export type PhraseRefusalReason = 'tooShort' | 'tooLong' | 'nothingHeard' | 'tooNoisy';

export type PhraseRecordingResult =
  { ok: true; template: PhraseTemplate } | { ok: false; reason: PhraseRefusalReason };

export interface PhraseRecorder {
  /** Returns null while it is listening, and the same result from then on. */
  processSample(samples: AudioSamples): PhraseRecordingResult | null;
  /** Returns the input level on a scale of 0 to 100. */
  getLevel(): number;
}

function measureLevelDbfs(bandPowers: Float32Array): number {
  return Math.max(SILENCE_DBFS, 10 * Math.log10(sumBandPowers(bandPowers)));
}

function isTooShort(melFrames: Float32Array[]): boolean {
  if (melFrames.length < MIN_PHRASE_FRAME_COUNT) return true;
  const vowelLevelsDbfs = melFrames.map((bandPowers) =>
    measureLevelDbfs(bandPowers.subarray(0, VOWEL_BAND_COUNT)),
  );
  return countSyllables(vowelLevelsDbfs) < MIN_SYLLABLE_COUNT;
}

function findResult(melFrames: Float32Array[], levelsDbfs: number[]): PhraseRecordingResult | null {
  const range = findSpeechRange(levelsDbfs);
  if (range === null) {
    if (melFrames.length < START_TIMEOUT_FRAME_COUNT) return null;
    const isNoisy = estimateNoiseLevelDb(levelsDbfs) > LOUD_NOISE_DBFS;
    return { ok: false, reason: isNoisy ? 'tooNoisy' : 'nothingHeard' };
  }

  const phraseFrames = melFrames.slice(range.start, range.end);
  if (phraseFrames.length > MAX_PHRASE_FRAME_COUNT) return { ok: false, reason: 'tooLong' };
  if (melFrames.length - range.end < END_PAUSE_FRAME_COUNT) return null;
  if (isTooShort(phraseFrames)) return { ok: false, reason: 'tooShort' };
  return { ok: true, template: createPhraseTemplate(phraseFrames) };
}

/** Records one spoken phrase, whose start and end it finds by itself. */
export function createPhraseRecorder(): PhraseRecorder {
  const melFrames: Float32Array[] = [];
  const levelsDbfs: number[] = [];
  let result: PhraseRecordingResult | null = null;

  const analyzer = createMelAnalyzer((bandPowers) => {
    melFrames.push(bandPowers.slice());
    levelsDbfs.push(measureLevelDbfs(bandPowers));
    if (melFrames.length % ENDPOINTING_INTERVAL_FRAME_COUNT === 0) {
      result ??= findResult(melFrames, levelsDbfs);
    }
  });

  return {
    processSample(samples) {
      if (result === null) analyzer.addSamples(samples);
      return result;
    },
    getLevel() {
      const levelDbfs = levelsDbfs.at(-1) ?? SILENCE_DBFS;
      return Math.min(100, Math.max(0, 100 * (1 - levelDbfs / METER_MIN_DBFS)));
    },
  };
}
