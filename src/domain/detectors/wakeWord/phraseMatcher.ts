import { createTemplateMatcher } from './templateMatcher';

/**
 * A close match of the first words can carry the mean of the whole phrase, so the ending is also
 * matched alone, and the similarity exceeds that of the ending by at most ENDING_TOLERANCE.
 */
const ENDING_FRACTION = 1 / 3;
const ENDING_TOLERANCE = 0.1;

interface PhraseMatcher {
  /** Returns the similarity, at most 1, of the phrase and the input that ends at this frame. */
  matchFrame(features: Float32Array): number;
}

/** Averages the matches with several recordings of one phrase. */
export function createPhraseMatcher(decodedTemplates: Float32Array[][]): PhraseMatcher {
  const matchers = decodedTemplates.map((frames) => ({
    whole: createTemplateMatcher(frames),
    ending: createTemplateMatcher(frames.slice(-Math.ceil(ENDING_FRACTION * frames.length))),
  }));

  return {
    matchFrame(features) {
      let wholeSimilarity = 0;
      let endingSimilarity = 0;
      for (const { whole, ending } of matchers) {
        wholeSimilarity += whole.matchFrame(features) / matchers.length;
        endingSimilarity += ending.matchFrame(features) / matchers.length;
      }
      return Math.min(wholeSimilarity, endingSimilarity + ENDING_TOLERANCE);
    },
  };
}
