import { calculateDotProduct } from './dotProduct';

interface TemplateMatcher {
  /**
   * Returns the mean cosine similarity along the best alignment of the whole template that ends at
   * this input frame, or -Infinity while the input is too short for any alignment.
   */
  matchFrame(features: Float32Array): number;
}

/**
 * Subsequence dynamic time warping. An alignment may start at any input frame, and the input may
 * run at half to twice the template's speed. Each template frame has a weight of 1 in every
 * alignment, so the scores of alignments of different durations are comparable.
 */
export function createTemplateMatcher(templateFrames: Float32Array[]): TemplateMatcher {
  // `score` is the sum of similarities along the best alignment that ends at this template frame
  // and the latest input frame. `entryScore` is the preceding cell's score one input frame earlier.
  const cells = templateFrames.map((templateFeatures) => ({
    templateFeatures,
    similarity: 0,
    entryScore: -Infinity,
    score: -Infinity,
  }));

  return {
    matchFrame(features) {
      let entryScore = 0;
      let precedingDiagonalScore = -Infinity;
      let score = -Infinity;
      for (const cell of cells) {
        const similarity = calculateDotProduct(cell.templateFeatures, features);
        const diagonalScore = entryScore + similarity;
        // One input frame covers two template frames.
        const fastScore = precedingDiagonalScore + similarity;
        // Two input frames cover one template frame.
        const slowScore = cell.entryScore + (cell.similarity + similarity) / 2;
        score = Math.max(diagonalScore, fastScore, slowScore);

        precedingDiagonalScore = diagonalScore;
        cell.similarity = similarity;
        cell.entryScore = entryScore;
        entryScore = cell.score;
        cell.score = score;
      }
      return score / cells.length;
    },
  };
}
