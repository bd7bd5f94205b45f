import type { Unsubscribe } from '@/services/emitter';

import { sessionUpdated } from '../sessions/sessionsSlice';
import type { AppThunk } from '../storeTypes';
import { createDetectionSensor } from './detectionSensor';
import { selectPhoneConfig } from './phoneSelectors';
import { failPhoneSession } from './phoneSession';
import { countdownCleared } from './phoneSlice';
import { createShotScheduler } from './shotScheduler';

export interface PhoneRunner {
  /** Arms with a new detector and the session's current config. A running sensor stays on. */
  armDetector(): void;
  /** Starts or restarts the sensor, and arms. */
  startSensor(): void;
  releaseResources(): void;
}

/** Holds the sensor and the keep-awake lock of the phone session `id`. */
export function createPhoneRunner(id: string): AppThunk<PhoneRunner> {
  return (dispatch, getState, services) => {
    let unsubscribeFromSensor: Unsubscribe | null = null;

    function enterState(state: 'armed' | 'paused'): void {
      dispatch(countdownCleared());
      dispatch(sessionUpdated({ id, state }));
    }

    function armDetector(): void {
      const config = selectPhoneConfig(getState());
      if (config === undefined) return;
      enterState('armed');
      const sensor = createDetectionSensor(config, getState().settings.phraseTemplates, services);
      const processResult = dispatch(createShotScheduler(id, config));
      const unsubscribePrevious = unsubscribeFromSensor;
      let wasInterrupted = false;
      unsubscribeFromSensor = sensor.subscribe({
        onSample(isDetected) {
          if (!wasInterrupted) processResult(isDetected);
        },
        // An interrupted subscription stays open only to report the end of the interruption.
        onInterruptionChange(isInterrupted) {
          wasInterrupted ||= isInterrupted;
          if (isInterrupted) enterState('paused');
          else if (wasInterrupted) armDetector();
        },
        onError: (error) => dispatch(failPhoneSession(id, error)),
      });
      unsubscribePrevious?.();
    }

    function stopSensor(): void {
      unsubscribeFromSensor?.();
      unsubscribeFromSensor = null;
    }

    const releaseLock = services.keepAwake.acquireLock();
    const unsubscribeFromLifecycle = services.appLifecycle.onForegroundChange((isForeground) => {
      stopSensor();
      if (isForeground) armDetector();
      else enterState('paused');
    });

    return {
      armDetector,
      startSensor() {
        stopSensor();
        armDetector();
      },
      releaseResources() {
        stopSensor();
        unsubscribeFromLifecycle();
        releaseLock();
        dispatch(countdownCleared());
      },
    };
  };
}
