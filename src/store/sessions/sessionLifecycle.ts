import type { ModeConfig } from '@/domain/modes/modes';
import type { EndReason, Session } from '@/domain/sessions/session';

import type { AppThunk } from '../storeTypes';
import {
  selectActiveSessionById,
  selectActiveSessions,
  selectDeviceSession,
  selectStartBlocker,
} from './sessionSelectors';
import { sessionEnded, sessionStarted } from './sessionsSlice';

interface SessionOptions {
  kind: Session['kind'];
  config: ModeConfig;
  shotsPlanned?: number;
  sweep?: Session['sweep'];
  usesPhoneCamera?: boolean;
}

/**
 * Occupies the connected device, or the phone camera, with a new armed session.
 * Returns null if it is not free. This is synchronous, so a double tap begins one session.
 */
export function beginSession({
  kind,
  config,
  shotsPlanned,
  sweep,
  usesPhoneCamera,
}: SessionOptions): AppThunk<Session | null> {
  return (dispatch, getState, { createId, deviceReadings }) => {
    const state = getState();
    const isBlocked = usesPhoneCamera
      ? selectActiveSessions(state).some(({ deviceId }) => deviceId === null)
      : selectStartBlocker(state) !== null;
    if (isBlocked) return null;
    if (!usesPhoneCamera) {
      const previous = selectDeviceSession(state);
      if (previous?.kind === 'calibration') dispatch(endSession(previous.id, 'stopped'));
      deviceReadings.clearReadings();
    }
    const session: Session = {
      id: createId(),
      deviceId: usesPhoneCamera ? null : state.device.selectedDeviceId,
      kind,
      config,
      sweep,
      state: 'armed',
      startedAt: Date.now(),
      confirmedAt: Date.now(),
      endedAt: null,
      shotsTaken: 0,
      shotsPlanned: shotsPlanned ?? null,
      endReason: null,
      errorCode: null,
      isStartConfirmed: kind !== 'device',
      isStopRequested: false,
    };
    dispatch(sessionStarted(session));
    return session;
  };
}

/** Ends the session in the app. Does nothing if it has already ended. */
export function endSession(id: string, endReason: EndReason, endedAt = Date.now()): AppThunk {
  return (dispatch, getState) => {
    if (selectActiveSessionById(getState(), id)) dispatch(sessionEnded({ id, endReason, endedAt }));
  };
}
