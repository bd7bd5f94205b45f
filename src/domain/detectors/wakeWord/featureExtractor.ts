import { calculateLowPassWeight } from '../lowPassWeight';
import { calculateDotProduct } from './dotProduct';
import { BAND_COUNT, FRAME_INTERVAL_MS, sumBandPowers } from './melAnalyzer';
import { createSpeechLevelTracker } from './speechLevelTracker';

const COEFFICIENT_COUNT = 12;

/** The cepstral coefficients, followed by their deltas. */
export const FEATURE_COUNT = 2 * COEFFICIENT_COUNT;

const DELTA_FRAME_COUNT = 80 / FRAME_INTERVAL_MS;

/** The running mean holds the response of the microphone and the room, and is subtracted. */
const MEAN_TIME_CONSTANT_MS = 1000;
const MEAN_WEIGHT = calculateLowPassWeight(FRAME_INTERVAL_MS, MEAN_TIME_CONSTANT_MS);

/**
 * Noise fills the weak bands of speech. A floor 15 dB below the speech level fills them in a quiet
 * recording too, so that a phrase has nearly the same features with and without noise.
 */
const SPECTRAL_FLOOR_RATIO = 10 ** (-15 / 10);

/** Keeps the divisions finite in digital silence. */
const EPSILON = 1e-15;

interface FeatureExtractor {
  /** Returns a vector of unit length, or of zeros in digital silence. The array is reused. */
  extractFeatures(bandPowers: Float32Array): Float32Array;
}

/** Returns one DCT-II row, liftered so that the spectral tilt does not outweigh the formants. */
function createCosineBasis(order: number): Float32Array {
  return Float32Array.from(
    { length: BAND_COUNT },
    (_, band) => Math.sqrt(order) * Math.cos((Math.PI * order * (band + 0.5)) / BAND_COUNT),
  );
}

function normalizeVector(vector: Float32Array): void {
  const norm = Math.sqrt(calculateDotProduct(vector, vector)) + EPSILON;
  for (let index = 0; index < FEATURE_COUNT; index++) vector[index] = (vector[index] ?? 0) / norm;
}

/** Converts consecutive mel spectra to MFCC features that do not depend on the input gain. */
export function createFeatureExtractor(): FeatureExtractor {
  // Order 0 is the overall level, and is omitted.
  const coefficients = Array.from({ length: COEFFICIENT_COUNT }, (_, index) => ({
    basis: createCosineBasis(index + 1),
    history: new Float32Array(DELTA_FRAME_COUNT),
    mean: 0,
  }));
  const speechLevelTracker = createSpeechLevelTracker();
  const logPowers = new Float32Array(BAND_COUNT);
  const features = new Float32Array(FEATURE_COUNT);
  let historyIndex = 0;

  return {
    extractFeatures(bandPowers) {
      const speechPower = speechLevelTracker.addPower(sumBandPowers(bandPowers));
      const floorPower = (SPECTRAL_FLOOR_RATIO * speechPower) / BAND_COUNT + EPSILON;
      for (let band = 0; band < BAND_COUNT; band++) {
        logPowers[band] = Math.log1p((bandPowers[band] ?? 0) / floorPower);
      }

      coefficients.forEach((coefficient, index) => {
        const value = calculateDotProduct(coefficient.basis, logPowers);
        coefficient.mean += MEAN_WEIGHT * (value - coefficient.mean);
        features[index] = value - coefficient.mean;
        features[COEFFICIENT_COUNT + index] = value - (coefficient.history[historyIndex] ?? 0);
        coefficient.history[historyIndex] = value;
      });
      historyIndex = (historyIndex + 1) % DELTA_FRAME_COUNT;

      normalizeVector(features);
      return features;
    },
  };
}
