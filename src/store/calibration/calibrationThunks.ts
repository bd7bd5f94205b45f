import { createNonFiringConfig } from '@/domain/calibration/calibration';
import type { ModeConfig } from '@/domain/modes/modes';

import { startDeviceMode } from '../sessions/appDrivenCommands';
import { beginSession, endSession } from '../sessions/sessionLifecycle';
import { stopSession } from '../sessions/stopSession';
import type { AppThunk } from '../storeTypes';
import {
  calibrationClosed,
  measurementStarted,
  selectActiveCalibrationId,
} from './calibrationSlice';

/** Makes the device send the readings of `config`'s sensor without firing, and measures them. */
export function startCalibration(config: ModeConfig): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const session = dispatch(
      beginSession({ kind: 'calibration', config: createNonFiringConfig(config) }),
    );
    if (session === null) return;
    const isArmed = await dispatch(startDeviceMode(session, session.config));
    if (selectActiveCalibrationId(getState()) !== session.id) return;
    // With no reply at all, the readings show whether the mode started.
    const isRefused = !isArmed && getState().calibration.errorCode !== null;
    if (isRefused) dispatch(endSession(session.id, 'startFailed'));
    else dispatch(measurementStarted());
  };
}

/** Ends the calibration if it is active, and discards its result. */
export function closeCalibration(): AppThunk {
  return (dispatch, getState) => {
    const { sessionId } = getState().calibration;
    if (sessionId === null) return;
    dispatch(stopSession(sessionId));
    dispatch(calibrationClosed());
  };
}
