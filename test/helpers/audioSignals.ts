import { AUDIO_BUFFER_FRAME_COUNT, AUDIO_SAMPLE_RATE_HZ } from '@/domain/detectors/samples';
import { createGaussianNoise } from '@dev/fakes/gaussianNoise';

export function createSilence(durationS: number): Float32Array {
  return new Float32Array(Math.round(durationS * AUDIO_SAMPLE_RATE_HZ));
}

export function addNoise(samples: Float32Array, levelDbfs: number): Float32Array {
  const generateNoise = createGaussianNoise(10 ** (levelDbfs / 20));
  return samples.map((sample) => sample + generateNoise());
}

/** Returns a loud burst that decays by 60 dB in 0.3 s. */
export function createTap(): Float32Array {
  const noise = addNoise(createSilence(0.3), -10);
  return noise.map((sample, index) => sample * 0.001 ** (index / noise.length));
}

export function joinSignals(...signals: Float32Array[]): Float32Array {
  return new Float32Array(signals.flatMap((signal) => Array.from(signal)));
}

export function splitIntoBuffers(samples: Float32Array): Float32Array[] {
  const buffers: Float32Array[] = [];
  for (let offset = 0; offset < samples.length; offset += AUDIO_BUFFER_FRAME_COUNT) {
    buffers.push(samples.subarray(offset, offset + AUDIO_BUFFER_FRAME_COUNT));
  }
  return buffers;
}
