import type { Detector } from '../detector';
import type { AudioSamples } from '../samples';
import { createFeatureExtractor } from './featureExtractor';
import { createMelAnalyzer } from './melAnalyzer';
import { createPhraseMatcher } from './phraseMatcher';
import { decodePhraseTemplate, type PhraseTemplate } from './phraseTemplate';
import { calculateSimilarityThreshold } from './similarityThreshold';

/** A peak of similarity lasts a few frames, so the reading decays slowly enough to be seen. */
const READING_DECAY_PER_FRAME = 0.98;

/**
 * Detects the end of the phrase of which `templates` are recordings. The reading is the
 * similarity to the templates, in percent.
 */
export function createWakeWordDetector(
  templates: readonly PhraseTemplate[],
  sensitivity: number,
): Detector<AudioSamples> {
  if (templates.length === 0) throw new Error('templates must hold at least one PhraseTemplate');

  const decodedTemplates = templates.map(decodePhraseTemplate);
  const meanFrameCount = decodedTemplates.flat().length / templates.length;
  const threshold = calculateSimilarityThreshold(meanFrameCount, sensitivity);
  const extractor = createFeatureExtractor();
  let matcher = createPhraseMatcher(decodedTemplates);
  let previousSimilarity = -Infinity;
  let heldSimilarity = 0;
  let isDetected = false;

  const analyzer = createMelAnalyzer((bandPowers) => {
    const features = extractor.extractFeatures(bandPowers);
    const similarity = matcher.matchFrame(features);
    heldSimilarity = Math.max(similarity, heldSimilarity * READING_DECAY_PER_FRAME);

    const hasPeaked = previousSimilarity >= threshold && similarity < previousSimilarity;
    previousSimilarity = similarity;
    if (!hasPeaked) return;

    isDetected = true;
    // The remaining alignments belong to the same utterance, and would detect it again.
    matcher = createPhraseMatcher(decodedTemplates);
    previousSimilarity = -Infinity;
  });

  return {
    processSample(samples) {
      isDetected = false;
      analyzer.addSamples(samples);
      return isDetected;
    },
    getReading: () => ({ level: 100 * heldSimilarity, threshold: 100 * threshold }),
  };
}
