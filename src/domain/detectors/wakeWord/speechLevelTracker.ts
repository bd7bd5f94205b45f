import { FRAME_INTERVAL_MS } from './melAnalyzer';

/** A vowel holds its level for this long; a tap or a shutter click does not. */
export const SUSTAIN_FRAME_COUNT = 80 / FRAME_INTERVAL_MS;

const DECAY_DB_PER_S = 10;
const DECAY_PER_FRAME = 10 ** ((-DECAY_DB_PER_S / 10) * (FRAME_INTERVAL_MS / 1000));

interface SpeechLevelTracker {
  /** Adds the power of one frame and returns the current estimate of the speech power. */
  addPower(power: number): number;
}

/** Tracks the decaying peak of the power that is held for SUSTAIN_FRAME_COUNT frames. */
export function createSpeechLevelTracker(): SpeechLevelTracker {
  const recentPowers: number[] = [];
  let speechPower = 0;

  return {
    addPower(power) {
      recentPowers.push(power);
      if (recentPowers.length > SUSTAIN_FRAME_COUNT) recentPowers.shift();
      speechPower = Math.max(speechPower * DECAY_PER_FRAME, Math.min(...recentPowers));
      return speechPower;
    },
  };
}
