import { createDecimator } from './decimator';

function createTone(frequencyHz: number) {
  return new Float32Array(4800).map((_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / 48_000),
  );
}

function decimateSamples(samples: Float32Array, bufferLength: number) {
  const output: number[] = [];
  const decimator = createDecimator(160, (block) => output.push(...block));
  for (let offset = 0; offset < samples.length; offset += bufferLength) {
    decimator.addSamples(samples.subarray(offset, offset + bufferLength));
  }
  return output;
}

function measureGain(frequencyHz: number) {
  return Math.max(...decimateSamples(createTone(frequencyHz), 256).slice(160));
}

describe('createDecimator', () => {
  it('converts 100 ms of input to 800 samples', () => {
    expect(decimateSamples(createTone(440), 256)).toHaveLength(800);
  });

  it('passes a tone in the speech band', () => {
    expect(measureGain(440)).toBeCloseTo(1, 1);
  });

  it('attenuates by 40 dB a tone that would alias into the speech band', () => {
    expect(measureGain(7560)).toBeLessThan(0.01);
  });

  it.each([1, 255, 4800])('gives the same output with buffers of %i samples', (bufferLength) => {
    const tone = createTone(440);

    expect(decimateSamples(tone, bufferLength)).toEqual(decimateSamples(tone, 256));
  });
});
