import { createConfig, type ModeConfig } from '../modes/modes';
import { getSensorThreshold } from '../modes/sensorThreshold';

const MAX_LEVEL = 100;

/** The least distance between the ambient range and a proposed threshold. */
const MIN_MARGIN = 10;

/** A reading must be able to pass the threshold, so a proposal stays this far inside the scale. */
const MIN_FIRING_RANGE = 5;

/** A lower reading is taken for room light on a sensor that the beam misses. */
const MIN_BEAM_LEVEL = 30;

/** The extremes of the readings while nothing happens. */
export interface AmbientRange {
  minLevel: number;
  maxLevel: number;
}

function firesOnRise(config: ModeConfig): boolean {
  return getSensorThreshold(config)?.direction === 'high';
}

/** The device fires strictly past its threshold, so one at the end of the scale never fires. */
export function createNonFiringConfig(config: ModeConfig): ModeConfig {
  const threshold = firesOnRise(config) ? MAX_LEVEL : 0;
  return createConfig(config.mode, { ...config.params, threshold });
}

/** `readings` must not be empty. */
export function calculateAmbientRange(readings: readonly number[]): AmbientRange {
  return {
    minLevel: Math.floor(Math.min(...readings)),
    maxLevel: Math.ceil(Math.max(...readings)),
  };
}

/**
 * Returns a threshold on the firing side of the ambient range, or null if the scale has no room.
 * The margin is twice the range, because a session sees larger extremes than a short measurement.
 */
export function proposeThreshold(
  config: ModeConfig,
  { minLevel, maxLevel }: AmbientRange,
): number | null {
  if (config.mode === 'laser' && minLevel < MIN_BEAM_LEVEL) return null;
  const maxMargin = (firesOnRise(config) ? MAX_LEVEL - maxLevel : minLevel) - MIN_FIRING_RANGE;
  if (maxMargin < MIN_MARGIN) return null;
  const margin = Math.min(Math.max(2 * (maxLevel - minLevel), MIN_MARGIN), maxMargin);
  return firesOnRise(config) ? maxLevel + margin : minLevel - margin;
}
