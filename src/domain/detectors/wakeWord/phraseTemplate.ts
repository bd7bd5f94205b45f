import { byteLength, fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';

import { createFeatureExtractor, FEATURE_COUNT } from './featureExtractor';
import { FRAME_INTERVAL_MS } from './melAnalyzer';

export const MIN_PHRASE_FRAME_COUNT = 400 / FRAME_INTERVAL_MS;
export const MAX_PHRASE_FRAME_COUNT = 2500 / FRAME_INTERVAL_MS;

/** Maps a feature in -1..1 to a signed byte. */
const QUANTIZATION_SCALE = 127;

function hasValidFrameCount(featuresBase64: string): boolean {
  const frameCount = byteLength(featuresBase64) / FEATURE_COUNT;
  return (
    Number.isInteger(frameCount) &&
    frameCount >= MIN_PHRASE_FRAME_COUNT &&
    frameCount <= MAX_PHRASE_FRAME_COUNT
  );
}

/** One recording of the phrase: FEATURE_COUNT signed bytes for each frame, and no audio. */
export const phraseTemplateSchema = z.object({
  featuresBase64: z
    .base64({ abort: true })
    .refine(
      hasValidFrameCount,
      `featuresBase64 must hold ${MIN_PHRASE_FRAME_COUNT} to ${MAX_PHRASE_FRAME_COUNT} whole frames`,
    ),
});

export type PhraseTemplate = z.infer<typeof phraseTemplateSchema>;

/** `melFrames` holds the band powers of each frame of one phrase. */
export function createPhraseTemplate(melFrames: Float32Array[]): PhraseTemplate {
  const extractor = createFeatureExtractor();
  const values = new Int8Array(melFrames.length * FEATURE_COUNT);
  melFrames.forEach((bandPowers, frameIndex) => {
    const quantizedFeatures = extractor
      .extractFeatures(bandPowers)
      .map((feature) => Math.round(feature * QUANTIZATION_SCALE));
    values.set(quantizedFeatures, frameIndex * FEATURE_COUNT);
  });
  return { featuresBase64: fromByteArray(new Uint8Array(values.buffer)) };
}

/** Returns the feature vector of each frame. */
export function decodePhraseTemplate({ featuresBase64 }: PhraseTemplate): Float32Array[] {
  const values = new Int8Array(toByteArray(featuresBase64));
  const features = Float32Array.from(values, (value) => value / QUANTIZATION_SCALE);
  return Array.from({ length: features.length / FEATURE_COUNT }, (_, frameIndex) =>
    features.subarray(frameIndex * FEATURE_COUNT, (frameIndex + 1) * FEATURE_COUNT),
  );
}
