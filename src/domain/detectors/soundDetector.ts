import type { Detector } from './detector';
import { createLogarithmicReading } from './logarithmicReading';
import { createNoiseFloorTracker } from './noiseFloorTracker';
import { AUDIO_SAMPLE_RATE_HZ, type AudioSamples } from './samples';

/** Attenuates DC offset, wind and handling rumble, which an unprocessed input passes through. */
const HIGH_PASS_CUTOFF_HZ = 100;
const LOW_PASS_WEIGHT = 1 - Math.exp((-2 * Math.PI * HIGH_PASS_CUTOFF_HZ) / AUDIO_SAMPLE_RATE_HZ);

/** A sound has ended after 100 ms below the threshold, so its reverberation is no new onset. */
const RELEASE_FRAME_COUNT = 0.1 * AUDIO_SAMPLE_RATE_HZ;

/** Amplitudes of -80 and 0 dBFS. */
const METER_RANGE = { min: 0.0001, max: 1 };

function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Detects the first buffer of a sound whose peak is well above the noise floor. */
export function createSoundDetector(sensitivity: number): Detector<AudioSamples> {
  // From sensitivity 1 to 10: 30 to 7.5 dB above the floor, and at least -14 to -50 dBFS.
  const onsetRatio = convertDbToAmplitude(32.5 - 2.5 * sensitivity);
  const minThreshold = convertDbToAmplitude(-10 - 4 * sensitivity);

  const noiseFloorTracker = createNoiseFloorTracker();
  let lowPassState = 0;
  let peak = 0;
  let threshold = minThreshold;
  let quietFrameCount = RELEASE_FRAME_COUNT;

  function measureFilteredPeak(samples: AudioSamples): number {
    // Hermes keeps locals in registers, but loads a captured variable on every access.
    const weight = LOW_PASS_WEIGHT;
    const frameCount = samples.length;
    let lowPass = lowPassState;
    let max = 0;
    let min = 0;
    for (let index = 0; index < frameCount; index++) {
      const highPass = (samples[index] ?? 0) - lowPass;
      lowPass += weight * highPass;
      if (highPass > max) max = highPass;
      else if (highPass < min) min = highPass;
    }
    lowPassState = lowPass;
    return Math.max(max, -min);
  }

  return {
    processSample(samples) {
      const noiseFloor = noiseFloorTracker.getNoiseFloor();
      peak = measureFilteredPeak(samples);
      noiseFloorTracker.addPeak(peak, samples.length);
      if (noiseFloor === null) return false;

      threshold = Math.max(minThreshold, noiseFloor * onsetRatio);
      if (peak <= threshold) {
        quietFrameCount += samples.length;
        return false;
      }
      const isOnset = quietFrameCount >= RELEASE_FRAME_COUNT;
      quietFrameCount = 0;
      return isOnset;
    },
    getReading: () => createLogarithmicReading(peak, threshold, METER_RANGE),
  };
}
