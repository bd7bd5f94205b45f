import FFT from 'fft.js';

import type { AudioSamples } from '../samples';
import { createDecimator, DECIMATED_SAMPLE_RATE_HZ } from './decimator';

/** In this directory, a frame is one spectrum, not one audio sample. */
export const FRAME_INTERVAL_MS = 20;
export const BAND_COUNT = 20;

const HOP_LENGTH = (DECIMATED_SAMPLE_RATE_HZ * FRAME_INTERVAL_MS) / 1000;
const FFT_SIZE = 256;
const BIN_WIDTH_HZ = DECIMATED_SAMPLE_RATE_HZ / FFT_SIZE;
const MIN_FREQUENCY_HZ = 100;
const MAX_FREQUENCY_HZ = 3800;

/** Pre-emphasis rises by 3 dB an octave and has unit gain at this frequency. */
const PRE_EMPHASIS_REFERENCE_HZ = 1000;

/** Scales the one-sided spectrum of a Hann window so that its sum is the signal's mean square. */
const POWER_SCALE = 16 / (3 * FFT_SIZE ** 2);

interface MelFilter {
  firstBin: number;
  weights: Float32Array;
}

interface MelAnalyzer {
  addSamples(samples: AudioSamples): void;
}

function convertHzToMel(frequencyHz: number): number {
  return 2595 * Math.log10(1 + frequencyHz / 700);
}

function createMelFilter(bandIndex: number): MelFilter {
  const minMel = convertHzToMel(MIN_FREQUENCY_HZ);
  const spacingMel = (convertHzToMel(MAX_FREQUENCY_HZ) - minMel) / (BAND_COUNT + 1);
  const centerMel = minMel + (bandIndex + 1) * spacingMel;
  const weights = Float32Array.from({ length: FFT_SIZE / 2 }, (_, bin) => {
    const frequencyHz = bin * BIN_WIDTH_HZ;
    const triangle = 1 - Math.abs(convertHzToMel(frequencyHz) - centerMel) / spacingMel;
    return triangle * (frequencyHz / PRE_EMPHASIS_REFERENCE_HZ) * POWER_SCALE;
  });
  return {
    firstBin: weights.findIndex((weight) => weight > 0),
    weights: weights.filter((weight) => weight > 0),
  };
}

/** `spectrum` holds interleaved real and imaginary parts. */
function calculateBandPower(spectrum: number[], { firstBin, weights }: MelFilter): number {
  const binCount = weights.length;
  let power = 0;
  for (let index = 0; index < binCount; index++) {
    const real = spectrum[2 * (firstBin + index)] ?? 0;
    const imaginary = spectrum[2 * (firstBin + index) + 1] ?? 0;
    power += (weights[index] ?? 0) * (real * real + imaginary * imaginary);
  }
  return power;
}

function applyWindow(samples: Float32Array, window: Float32Array, output: Float32Array): void {
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    output[index] = (samples[index] ?? 0) * (window[index] ?? 0);
  }
}

export function sumBandPowers(bandPowers: Float32Array): number {
  return bandPowers.reduce((sum, power) => sum + power, 0);
}

/** Calls `onFrame` every FRAME_INTERVAL_MS with the power in each mel band. The array is reused. */
export function createMelAnalyzer(onFrame: (bandPowers: Float32Array) => void): MelAnalyzer {
  const fft = new FFT(FFT_SIZE);
  const filters = Array.from({ length: BAND_COUNT }, (_, index) => createMelFilter(index));
  const hannWindow = Float32Array.from(
    { length: FFT_SIZE },
    (_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 2,
  );
  const recentSamples = new Float32Array(FFT_SIZE);
  const windowedSamples = new Float32Array(FFT_SIZE);
  const spectrum: number[] = fft.createComplexArray();
  const bandPowers = new Float32Array(BAND_COUNT);

  return createDecimator(HOP_LENGTH, (block) => {
    recentSamples.copyWithin(0, HOP_LENGTH);
    recentSamples.set(block, FFT_SIZE - HOP_LENGTH);
    applyWindow(recentSamples, hannWindow, windowedSamples);
    fft.realTransform(spectrum, windowedSamples);
    filters.forEach((filter, bandIndex) => {
      bandPowers[bandIndex] = calculateBandPower(spectrum, filter);
    });
    onFrame(bandPowers);
  });
}
