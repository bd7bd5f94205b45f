export const AUDIO_SAMPLE_RATE_HZ = 48_000;
export const AUDIO_BUFFER_FRAME_COUNT = 256;

/** Mono samples in -1..1 at AUDIO_SAMPLE_RATE_HZ; normally AUDIO_BUFFER_FRAME_COUNT of them. */
export type AudioSamples = Float32Array;

/** Acceleration in g, including gravity. `timeMs` is monotonic and has an arbitrary origin. */
export interface AccelerationSample {
  x: number;
  y: number;
  z: number;
  timeMs: number;
}
