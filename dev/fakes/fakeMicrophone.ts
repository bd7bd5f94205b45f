import {
  AUDIO_BUFFER_FRAME_COUNT,
  AUDIO_SAMPLE_RATE_HZ,
  type AudioSamples,
} from '@/domain/detectors/samples';

import { createFakeSensor, type FakeSensor } from './fakeSensor';
import { createGaussianNoise } from './gaussianNoise';

/** -60 dBFS, a quiet room. */
const AMBIENT_RMS = 0.001;
/** The noise repeats, because generating 48,000 values a second would slow the screen tests. */
const AMBIENT_BUFFER_COUNT = 47;
const CLAP_FRAME_COUNT = 0.06 * AUDIO_SAMPLE_RATE_HZ;
const CLAP_DECAY_FRAME_COUNT = 0.012 * AUDIO_SAMPLE_RATE_HZ;

export interface FakeMicrophone extends FakeSensor<AudioSamples> {
  playClap(): void;
  /** Mixes `samples`, at AUDIO_SAMPLE_RATE_HZ, into the stream. Without a subscriber they are lost. */
  playSamples(samples: Float32Array): void;
}

function createClap(): Float32Array {
  const generateNoise = createGaussianNoise(0.25);
  return Float32Array.from(
    { length: CLAP_FRAME_COUNT },
    (_, index) => generateNoise() * Math.exp(-index / CLAP_DECAY_FRAME_COUNT),
  );
}

export function createFakeMicrophone(): FakeMicrophone {
  const generateNoise = createGaussianNoise(AMBIENT_RMS);
  const ambientBuffers: AudioSamples[] = [];
  let ambientIndex = 0;
  let clips: Float32Array[] = [];

  function createBuffer(): AudioSamples {
    ambientIndex = (ambientIndex + 1) % AMBIENT_BUFFER_COUNT;
    let buffer =
      ambientBuffers[ambientIndex] ??
      Float32Array.from({ length: AUDIO_BUFFER_FRAME_COUNT }, generateNoise);
    ambientBuffers[ambientIndex] = buffer;

    for (const clip of clips) buffer = buffer.map((sample, index) => sample + (clip[index] ?? 0));
    clips = clips
      .map((clip) => clip.subarray(AUDIO_BUFFER_FRAME_COUNT))
      .filter((clip) => clip.length > 0);
    return buffer;
  }

  function playSamples(samples: Float32Array): void {
    clips.push(samples);
  }

  return {
    ...createFakeSensor({
      samplePeriodMs: (1000 * AUDIO_BUFFER_FRAME_COUNT) / AUDIO_SAMPLE_RATE_HZ,
      createSample: createBuffer,
      onStart() {
        clips = [];
      },
    }),
    playClap: () => playSamples(createClap()),
    playSamples,
  };
}
