import { AUDIO_SAMPLE_RATE_HZ } from '@/domain/detectors/samples';

const DEFAULT_SYLLABLE_COUNT = 8;
const SYLLABLE_DURATION_S = 0.16;
const PEAK_AMPLITUDE = 0.25;
const LEADING_SILENCE_FRAME_COUNT = 0.3 * AUDIO_SAMPLE_RATE_HZ;

/** Longer than the pause that ends a recording. */
const TRAILING_SILENCE_FRAME_COUNT = 0.8 * AUDIO_SAMPLE_RATE_HZ;

const FORMANT_BANDWIDTH_HZ = 80;

/** Wider than those of one voice, so that the phrases differ clearly. */
const FORMANT_RANGES_HZ = [
  { min: 250, max: 1100 },
  { min: 700, max: 2500 },
  { min: 1800, max: 3700 },
];
const PITCH_RANGE_HZ = { min: 110, max: 130 };
const DURATION_SCALE_RANGE = { min: 0.9, max: 1.1 };
const FORMANT_SCALE_RANGE = { min: 0.98, max: 1.02 };

interface FormantGlide {
  startHz: number;
  endHz: number;
}

/** Hashes the integers in `keys` to a value within `range`. */
function pickValue(range: { min: number; max: number }, keys: number[]): number {
  const fraction = keys.reduce((hash, key) => Math.abs(Math.sin(hash + key + 1) * 10_000) % 1, 0);
  return range.min + fraction * (range.max - range.min);
}

/** Adds a pulse train at `pitchHz`, filtered by a two-pole resonator, to `output`. */
function addFormant(output: Float32Array, pitchHz: number, { startHz, endHz }: FormantGlide): void {
  const frameCount = output.length;
  const periodFrameCount = Math.round(AUDIO_SAMPLE_RATE_HZ / pitchHz);
  const poleRadius = Math.exp((-Math.PI * FORMANT_BANDWIDTH_HZ) / AUDIO_SAMPLE_RATE_HZ);
  let feedback = 0;
  let previous = 0;
  let beforePrevious = 0;
  for (let index = 0; index < frameCount; index++) {
    let value = feedback * previous - poleRadius * poleRadius * beforePrevious;
    if (index % periodFrameCount === 0) {
      const frequencyHz = startHz + ((endHz - startHz) * index) / frameCount;
      const poleAngle = (2 * Math.PI * frequencyHz) / AUDIO_SAMPLE_RATE_HZ;
      feedback = 2 * poleRadius * Math.cos(poleAngle);
      const envelope = Math.sin((Math.PI * index) / frameCount);
      // A pulse of sin(poleAngle) rings with an amplitude of 1.
      value += (envelope * Math.sin(poleAngle) * PEAK_AMPLITUDE) / FORMANT_RANGES_HZ.length;
    }
    beforePrevious = previous;
    previous = value;
    output[index] = (output[index] ?? 0) + value;
  }
}

/**
 * Returns a deterministic sequence of vowels between two silences, at AUDIO_SAMPLE_RATE_HZ.
 * `phraseIndex` selects the vowels; `variationIndex` selects the tempo, pitch and formant scale.
 */
export function synthesizePhrase(
  phraseIndex: number,
  variationIndex: number,
  syllableCount = DEFAULT_SYLLABLE_COUNT,
): Float32Array {
  const pitchHz = pickValue(PITCH_RANGE_HZ, [variationIndex, 0]);
  const durationScale = pickValue(DURATION_SCALE_RANGE, [variationIndex, 1]);
  const formantScale = pickValue(FORMANT_SCALE_RANGE, [variationIndex, 2]);
  const syllableFrameCount = Math.round(durationScale * SYLLABLE_DURATION_S * AUDIO_SAMPLE_RATE_HZ);
  const samples = new Float32Array(
    LEADING_SILENCE_FRAME_COUNT + syllableCount * syllableFrameCount + TRAILING_SILENCE_FRAME_COUNT,
  );

  for (let syllableIndex = 0; syllableIndex < syllableCount; syllableIndex++) {
    const offset = LEADING_SILENCE_FRAME_COUNT + syllableIndex * syllableFrameCount;
    const syllable = samples.subarray(offset, offset + syllableFrameCount);
    FORMANT_RANGES_HZ.forEach((rangeHz, formantIndex) => {
      const keys = [phraseIndex, syllableIndex, formantIndex];
      addFormant(syllable, pitchHz, {
        startHz: formantScale * pickValue(rangeHz, [...keys, 0]),
        endHz: formantScale * pickValue(rangeHz, [...keys, 1]),
      });
    });
  }
  return samples;
}
