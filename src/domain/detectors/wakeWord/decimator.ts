import { AUDIO_SAMPLE_RATE_HZ, type AudioSamples } from '../samples';

export const DECIMATED_SAMPLE_RATE_HZ = 8000;

const DECIMATION_FACTOR = AUDIO_SAMPLE_RATE_HZ / DECIMATED_SAMPLE_RATE_HZ;
const TAP_COUNT = 30;

interface Decimator {
  addSamples(samples: AudioSamples): void;
}

/** Returns a Hann-windowed sinc with unit gain and its cutoff at the output's Nyquist frequency. */
function createLowPassTaps(): Float32Array {
  const taps = Float32Array.from({ length: TAP_COUNT }, (_, index) => {
    const offset = index - (TAP_COUNT - 1) / 2;
    const window = Math.cos((Math.PI * offset) / (TAP_COUNT + 1)) ** 2;
    return (window * Math.sin((Math.PI * offset) / DECIMATION_FACTOR)) / offset;
  });
  const gain = taps.reduce((sum, tap) => sum + tap, 0);
  return taps.map((tap) => tap / gain);
}

function decimateBlock(input: Float32Array, taps: Float32Array, output: Float32Array): void {
  const outputLength = output.length;
  for (let outputIndex = 0; outputIndex < outputLength; outputIndex++) {
    let left = outputIndex * DECIMATION_FACTOR;
    let right = left + TAP_COUNT - 1;
    let sum = 0;
    // The taps are symmetric, so two samples share each multiplication.
    for (let tapIndex = 0; left < right; tapIndex++, left++, right--) {
      sum += (taps[tapIndex] ?? 0) * ((input[left] ?? 0) + (input[right] ?? 0));
    }
    output[outputIndex] = sum;
  }
}

/**
 * Converts buffers of any length to blocks of `blockLength` samples at DECIMATED_SAMPLE_RATE_HZ.
 * The array passed to `onBlock` is reused.
 */
export function createDecimator(
  blockLength: number,
  onBlock: (block: Float32Array) => void,
): Decimator {
  const taps = createLowPassTaps();
  const overlapLength = TAP_COUNT - DECIMATION_FACTOR;
  const input = new Float32Array(overlapLength + blockLength * DECIMATION_FACTOR);
  const block = new Float32Array(blockLength);
  let filledLength = overlapLength;

  return {
    addSamples(samples) {
      let offset = 0;
      while (offset < samples.length) {
        const chunk = samples.subarray(offset, offset + input.length - filledLength);
        input.set(chunk, filledLength);
        offset += chunk.length;
        filledLength += chunk.length;
        if (filledLength < input.length) return;

        decimateBlock(input, taps, block);
        input.copyWithin(0, input.length - overlapLength);
        filledLength = overlapLength;
        onBlock(block);
      }
    },
  };
}
