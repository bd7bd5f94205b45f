import type { ModeConfig } from '@/domain/modes/modes';
import type { Session } from '@/domain/sessions/session';

import { selectDeviceById } from '../device/deviceSelectors';
import { deviceUpdated } from '../device/deviceSlice';
import { saveDocument } from '../storage/persistence';
import type { AppThunk } from '../storeTypes';
import { createConfigureCommand, createStartCommands } from './sessionCommands';
import { selectActiveSessionById, selectDeviceSession } from './sessionSelectors';
import { sessionUpdated } from './sessionsSlice';

/** Sets the device's output for a session that only sends `fire`. */
export function configureOutput(session: Session): AppThunk {
  return (_, getState, { link }) => {
    const command = createConfigureCommand(getState(), session);
    if (command) void link.send(command);
  };
}

export function countShot(id: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectActiveSessionById(getState(), id);
    if (session)
      dispatch(sessionUpdated({ id, shotsTaken: session.shotsTaken + 1, confirmedAt: Date.now() }));
  };
}

/**
 * Starts a device mode for an app-driven session, such as pre-focus or a calibration. Whatever is
 * still running when the session ends is stopped, after a relaunch too. Resolves to true on `armed`.
 */
export function startDeviceMode(session: Session, config: ModeConfig): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { link }) => {
    const { id, deviceId } = session;
    const isStarted = await link.runExchange(async (exchange) => {
      if (deviceId === null || selectDeviceSession(getState())?.id !== id) return false;
      const isFirstStart = selectDeviceById(getState(), deviceId)?.cleanupSessionId !== id;
      dispatch(deviceUpdated({ id: deviceId, cleanupSessionId: id }));
      await dispatch(saveDocument('devices'));
      const result = await exchange.startMode(createStartCommands(getState(), session, config));
      if (!result.isStarted && result.errorCode === 'BUSY' && isFirstStart) {
        // The running session is someone else's, and the cleanup must not stop it.
        dispatch(deviceUpdated({ id: deviceId, cleanupSessionId: null }));
      }
      return result.isStarted;
    });
    return isStarted === true;
  };
}
