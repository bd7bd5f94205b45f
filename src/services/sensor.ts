import type { Unsubscribe } from './emitter';

export interface SensorListener<Sample> {
  /** Called synchronously from the native callback. */
  onSample: (sample: Sample) => void;
  /** The OS has taken the sensor away (a phone call, for example) or has given it back. */
  onInterruptionChange: (isInterrupted: boolean) => void;
  /** The sensor failed to start or has failed for good. No samples follow. */
  onError: (error: Error) => void;
}

/** A phone sensor. The hardware runs only between `subscribe` and the returned function. */
export interface Sensor<Sample> {
  subscribe(listener: SensorListener<Sample>): Unsubscribe;
}
