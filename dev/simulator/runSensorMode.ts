import type { ModeConfig } from '@/domain/modes/modes';

import type { DeviceSession } from './deviceSession';
import {
  getAmbientReading,
  getPeakReading,
  getSensorTiming,
  isPastThreshold,
  type SensorStimulus,
} from './sensorModel';
import { createGaussianNoise } from '../fakes/gaussianNoise';

const READING_INTERVAL_MS = 50;
const NOISE_STANDARD_DEVIATION = 1.2;

export type TriggerSensor = (stimulus: SensorStimulus) => void;

/** Samples the sensor until the session ends. Returns a function that injects one peak reading. */
export function runSensorMode(
  session: DeviceSession,
  config: ModeConfig,
  onReading: (reading: number) => void,
): TriggerSensor {
  const { clock } = session;
  const { delayMs, rearmMs } = getSensorTiming(config);
  const generateNoise = createGaussianNoise(NOISE_STANDARD_DEVIATION);
  // A first reading that is already past the threshold has not crossed it.
  let wasPastThreshold = isPastThreshold(config, getAmbientReading(config, 0));
  let rearmAtMs = 0;

  function processReading(reading: number): void {
    onReading(reading);
    const isPast = isPastThreshold(config, reading);
    const hasCrossed = isPast && !wasPastThreshold;
    wasPastThreshold = isPast;
    if (!hasCrossed || clock.getElapsedMs() < rearmAtMs) return;

    const startMs = clock.getElapsedMs() + delayMs;
    rearmAtMs = startMs + rearmMs;
    session.scheduleShot({ startMs, exposureMs: 0 });
  }

  function sampleSensor(): void {
    processReading(getAmbientReading(config, generateNoise()));
    clock.scheduleAt(clock.getElapsedMs() + READING_INTERVAL_MS, sampleSensor);
  }

  clock.scheduleAt(0, () => {
    session.enterRunning();
    if (config.mode === 'lightning' && config.params.preFocus) session.holdHalfPress();
    sampleSensor();
  });

  return (stimulus) => processReading(getPeakReading(config, stimulus));
}
