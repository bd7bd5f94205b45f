import { calculateAmbientRange } from '@/domain/calibration/calibration';

import { endSession } from '../sessions/sessionLifecycle';
import type { StartListening } from '../storeTypes';
import {
  measurementFinished,
  measurementStarted,
  selectActiveCalibrationId,
} from './calibrationSlice';

const MEASUREMENT_DURATION_MS = 3000;

/** A working sensor sends about 60 readings in one measurement. */
const MIN_READING_COUNT = 10;

/**
 * Measures the ambient range once, so that a test clap afterwards does not move the proposal.
 * Ends the calibration if readings do not arrive, then or later.
 */
export function addCalibrationListener(startListening: StartListening): void {
  startListening({
    actionCreator: measurementStarted,
    async effect(
      _,
      { cancelActiveListeners, delay, dispatch, getState, extra: { deviceReadings } },
    ) {
      cancelActiveListeners();
      const sessionId = selectActiveCalibrationId(getState());
      if (sessionId === null) return;
      for (let isFirstInterval = true; ; isFirstInterval = false) {
        const previousCount = deviceReadings.getTotalCount();
        await delay(MEASUREMENT_DURATION_MS);
        if (selectActiveCalibrationId(getState()) !== sessionId) return;
        const readingCount = deviceReadings.getTotalCount() - previousCount;
        if (readingCount < MIN_READING_COUNT) return dispatch(endSession(sessionId, 'noReadings'));
        if (isFirstInterval) {
          const readings = deviceReadings.getSnapshot().slice(-readingCount);
          dispatch(measurementFinished(calculateAmbientRange(readings)));
        }
      }
    },
  });
}
