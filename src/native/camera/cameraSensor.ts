import { useEffect, useSyncExternalStore } from 'react';

import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { Sensor, SensorListener } from '@/services/sensor';

import type { CameraSessionState } from './useCameraSession';

/** Connects a sensor's subscribers, which are outside React, to the mounted preview. */
export interface CameraSensor<Sample> extends Sensor<Sample> {
  hasSubscriber: () => boolean;
  watchSubscribers: (onChange: () => void) => Unsubscribe;
  emitSample: (sample: Sample) => void;
  emitInterruptionChange: (isInterrupted: boolean) => void;
  /** Reports `error` and ends every subscription. */
  emitError: (error: Error) => void;
}

export function createCameraSensor<Sample>(): CameraSensor<Sample> {
  const listeners = new Set<SensorListener<Sample>>();
  const subscriberChanges = createEmitter();

  function removeListener(listener: SensorListener<Sample>): void {
    listeners.delete(listener);
    subscriberChanges.emit();
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      subscriberChanges.emit();
      return () => removeListener(listener);
    },
    hasSubscriber: () => listeners.size > 0,
    watchSubscribers: subscriberChanges.subscribe,
    emitSample: (sample) => listeners.forEach((listener) => listener.onSample(sample)),
    emitInterruptionChange(isInterrupted) {
      listeners.forEach((listener) => listener.onInterruptionChange(isInterrupted));
    },
    emitError(error) {
      for (const listener of [...listeners]) {
        removeListener(listener);
        listener.onError(error);
      }
    },
  };
}

export function useHasSubscriber<Sample>(sensor: CameraSensor<Sample>): boolean {
  return useSyncExternalStore(sensor.watchSubscribers, sensor.hasSubscriber);
}

/** Reports the session's state to `sensor`, also if its subscriber arrives after the change. */
export function useSessionStateReport<Sample>(
  sensor: CameraSensor<Sample>,
  { error, isInterrupted }: CameraSessionState,
): void {
  const hasSubscriber = useHasSubscriber(sensor);

  useEffect(() => {
    if (hasSubscriber && error) sensor.emitError(error);
  }, [sensor, hasSubscriber, error]);

  useEffect(() => {
    if (!hasSubscriber || !isInterrupted) return;
    sensor.emitInterruptionChange(true);
    return () => sensor.emitInterruptionChange(false);
  }, [sensor, hasSubscriber, isInterrupted]);
}
