import { createSelector } from '@reduxjs/toolkit';

import { isSessionActive, type Session } from '@/domain/sessions/session';

import { selectIsConnected } from '../device/deviceSelectors';
import type { RootState } from '../rootReducer';

export type StartBlocker = 'disconnected' | 'ownSession' | 'foreignSession';

export const selectActiveSessions = createSelector(
  [(state: RootState) => state.sessions],
  (sessions) => sessions.filter(isSessionActive),
);

export function selectActiveSessionById(
  state: RootState,
  sessionId: string | null,
): Session | undefined {
  return selectActiveSessions(state).find(({ id }) => id === sessionId);
}

/** Finds an active session or a History entry. */
export function selectSessionById(state: RootState, sessionId: string | null): Session | undefined {
  if (sessionId === null) return undefined;
  const hasId = ({ id }: Session): boolean => id === sessionId;
  return state.sessions.find(hasId) ?? state.history.sessions.find(hasId);
}

/** The active session, of any kind, that occupies the selected device. */
export function selectDeviceSession(state: RootState): Session | undefined {
  const { selectedDeviceId } = state.device;
  return selectActiveSessions(state).find(
    ({ deviceId }) => deviceId !== null && deviceId === selectedDeviceId,
  );
}

/** The session that the device's `shot` and `state` events belong to. */
export function selectLiveSession(state: RootState): Session | undefined {
  return selectActiveSessionById(state, state.device.connection.liveSessionId);
}

/** Why no session can begin on the selected device, or null if one can. */
export function selectStartBlocker(state: RootState): StartBlocker | null {
  if (!selectIsConnected(state)) return 'disconnected';
  const session = selectDeviceSession(state);
  // A calibration does not block, because `beginSession` ends it.
  if (session && session.kind !== 'calibration') return 'ownSession';
  return state.device.connection.foreignSession ? 'foreignSession' : null;
}

/** The session occupies a device that is connected and has answered `status`. */
export function selectIsSessionConnected(state: RootState, sessionId: string): boolean {
  return selectIsConnected(state) && selectDeviceSession(state)?.id === sessionId;
}
