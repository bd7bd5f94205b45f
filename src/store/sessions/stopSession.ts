import { selectDeviceById } from '../device/deviceSelectors';
import { deviceUpdated } from '../device/deviceSlice';
import { synchronizeInExchange } from '../device/synchronizeDevice';
import type { AppThunk } from '../storeTypes';
import { endSession } from './sessionLifecycle';
import {
  selectActiveSessionById,
  selectDeviceSession,
  selectLiveSession,
} from './sessionSelectors';
import { stopRequested } from './sessionsSlice';

/**
 * An app-driven session ends at once. A device-driven one ends when the device confirms; until
 * then the request is stored, and is delivered after the next connect.
 */
export function stopSession(id: string): AppThunk {
  return (dispatch, getState, { link }) => {
    const session = selectActiveSessionById(getState(), id);
    if (session === undefined || session.isStopRequested) return;
    if (session.kind !== 'device') return dispatch(endSession(id, 'stopped'));

    dispatch(stopRequested({ id }));
    if (selectDeviceSession(getState())?.id !== id) return;
    void link.runExchange(async (exchange) => {
      if (selectLiveSession(getState())?.id === id) await exchange.stopMode();
      if (selectActiveSessionById(getState(), id))
        await dispatch(synchronizeInExchange(exchange, id));
    });
  };
}

/** Ends a session whose device is gone. Should the device return still running it, it is stopped. */
export function abandonSession(id: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectActiveSessionById(getState(), id);
    if (!session?.deviceId) return;
    // While an earlier cleanup is pending, this session's `start` has not been sent.
    if (
      session.kind === 'device' &&
      !selectDeviceById(getState(), session.deviceId)?.cleanupSessionId
    ) {
      dispatch(deviceUpdated({ id: session.deviceId, cleanupSessionId: id }));
    }
    dispatch(endSession(id, 'abandoned', session.confirmedAt));
  };
}

/** Stops the session that another phone started on the connected device. */
export function stopForeignSession(): AppThunk {
  return (dispatch, getState, { link }) => {
    void link.runExchange(async (exchange) => {
      if (!getState().device.connection.foreignSession) return;
      await exchange.stopMode();
      await dispatch(synchronizeInExchange(exchange, null));
    });
  };
}
