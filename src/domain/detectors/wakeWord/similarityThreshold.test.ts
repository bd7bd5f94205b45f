import { calculateSimilarityThreshold } from './similarityThreshold';

describe('calculateSimilarityThreshold', () => {
  it.each([
    [1, 0.58],
    [5, 0.5],
    [10, 0.4],
  ])('maps sensitivity %i to %f', (sensitivity, expectedThreshold) => {
    expect(calculateSimilarityThreshold(50, sensitivity)).toBeCloseTo(expectedThreshold);
  });

  it('is higher for a phrase of 0.5 s', () => {
    expect(calculateSimilarityThreshold(25, 5)).toBeCloseTo(0.56);
  });
});
