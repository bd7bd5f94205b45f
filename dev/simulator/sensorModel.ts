import type { ModeConfig } from '@/domain/modes/modes';
import { getSensorThreshold, type SensorThreshold } from '@/domain/modes/sensorThreshold';
import { convertToMs } from '@/domain/time';

const LOW_AMBIENT_LEVEL = 12;
const HIGH_AMBIENT_LEVEL = 88;

/** The device's own threshold for PIR and fusion. */
const AUTOMATIC_THRESHOLD = LOW_AMBIENT_LEVEL + 30;

/** Lightning needs a rise of this much at sensitivity 10, and of ten times as much at 1. */
const LIGHTNING_RISE_STEP = 8;

export interface SensorTiming {
  /** From the crossing to the shot. */
  delayMs: number;
  /** From the shot until a crossing can fire again. */
  rearmMs: number;
}

export function getSensorTiming({ mode, params }: ModeConfig): SensorTiming {
  switch (mode) {
    case 'laser':
    case 'sound':
    case 'light':
      return { delayMs: Math.round(params.delayUs / 1000), rearmMs: params.rearmMs };
    case 'pir':
      return { delayMs: 0, rearmMs: convertToMs(params.rearmS) };
    default:
      return { delayMs: 0, rearmMs: 0 };
  }
}

function getEffectiveThreshold(config: ModeConfig): SensorThreshold {
  if (config.mode === 'lightning') {
    const rise = (11 - config.params.sensitivity) * LIGHTNING_RISE_STEP;
    return { threshold: LOW_AMBIENT_LEVEL + rise, direction: 'high' };
  }
  return getSensorThreshold(config) ?? { threshold: AUTOMATIC_THRESHOLD, direction: 'high' };
}

export function isPastThreshold(config: ModeConfig, reading: number): boolean {
  const { threshold, direction } = getEffectiveThreshold(config);
  return direction === 'high' ? reading > threshold : reading < threshold;
}

/** Light and aux have no natural ambient level, so they rest on the side that does not fire. */
export function getAmbientReading(config: ModeConfig, noise: number): number {
  const { threshold, direction } = getEffectiveThreshold(config);
  const level = direction === 'high' ? LOW_AMBIENT_LEVEL : HIGH_AMBIENT_LEVEL;
  const reading = Math.round(level + noise);
  const isClamped = config.mode === 'light' || config.mode === 'aux';
  return isClamped && isPastThreshold(config, reading) ? threshold : reading;
}

export interface SensorStimulus {
  /** The peak reading, 0 to 100. The default is the end of the scale on the side that fires. */
  reading?: number;
  /** For fusion, the sensors that respond. The default is all of them. */
  sensors?: string[];
}

export function getPeakReading(config: ModeConfig, { reading, sensors }: SensorStimulus): number {
  if (config.mode === 'fusion' && sensors) {
    const responses = config.params.sensors.map((sensor) => sensors.includes(sensor));
    const isDetected =
      config.params.logic === 'any' ? responses.some(Boolean) : responses.every(Boolean);
    if (!isDetected) return LOW_AMBIENT_LEVEL;
  }
  return reading ?? (getEffectiveThreshold(config).direction === 'high' ? 100 : 0);
}
