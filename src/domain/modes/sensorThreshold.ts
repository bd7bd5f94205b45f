import type { Mode, ModeConfig } from './modes';
import { SENSOR_MODES } from './sensorModes';

export interface SensorThreshold {
  threshold: number;
  /** `high` fires strictly above the threshold, and `low` strictly below it. */
  direction: 'high' | 'low';
}

/** The device sends `sensor` events while this mode runs. */
export function hasSensorReadings(mode: Mode): boolean {
  return Object.hasOwn(SENSOR_MODES, mode) && mode !== 'droplet';
}

/** Returns null for a mode whose threshold the user does not set. */
export function getSensorThreshold({ mode, params }: ModeConfig): SensorThreshold | null {
  switch (mode) {
    case 'laser':
      return { threshold: params.threshold, direction: 'low' };
    case 'sound':
      return { threshold: params.threshold, direction: 'high' };
    case 'light':
    case 'aux':
      return { threshold: params.threshold, direction: params.direction };
    default:
      return null;
  }
}
