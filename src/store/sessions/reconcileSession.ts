import type { Device } from '@/domain/device';
import { isActiveState } from '@/domain/protocol/events';
import type { DeviceStatus } from '@/domain/protocol/statusTracker';
import { findLossReason } from '@/domain/sessions/recovery';
import { END_REASON_BY_DEVICE_STATE, type Session } from '@/domain/sessions/session';
import { calculateTiming } from '@/domain/sessions/sessionTiming';

import type { AppThunk } from '../storeTypes';
import { endSession } from './sessionLifecycle';
import { sessionUpdated } from './sessionsSlice';

/** A smaller difference between the two clocks is radio latency. */
const CLOCK_TOLERANCE_MS = 1000;

/** Applies a state that the device reported for the session. `endedAt` applies if it has ended. */
export function applyDeviceState(id: string, state: Session['state'], endedAt: number): AppThunk {
  return (dispatch) => {
    if (isActiveState(state)) dispatch(sessionUpdated({ id, state }));
    else dispatch(endSession(id, END_REASON_BY_DEVICE_STATE[state], endedAt));
  };
}

/**
 * Applies a status that is known to describe `session`, whose age on the device's clock is
 * `elapsedMs`, if known. Returns true if the session is still active.
 */
export function confirmSession(
  session: Session,
  { state, shotCount }: DeviceStatus,
  elapsedMs?: number,
): AppThunk<boolean> {
  return (dispatch) => {
    const nowMs = Date.now();
    const isActive = isActiveState(state);
    const deviceStartedAt =
      isActive && elapsedMs !== undefined ? nowMs - elapsedMs : session.startedAt;
    const hasDrifted = Math.abs(deviceStartedAt - session.startedAt) > CLOCK_TOLERANCE_MS;
    dispatch(
      sessionUpdated({
        id: session.id,
        shotsTaken: shotCount,
        confirmedAt: nowMs,
        isStartConfirmed: true,
        ...(hasDrifted && { startedAt: deviceStartedAt }),
      }),
    );
    const endedAt = session.startedAt + (elapsedMs ?? calculateTiming(session, nowMs).elapsedMs);
    if (state !== 'idle') dispatch(applyDeviceState(session.id, state, endedAt));
    return isActive;
  };
}

/** Applies a `status` reply to a device-driven session. Returns true if it is still active. */
export function reconcileSession(
  session: Session,
  status: DeviceStatus,
  device: Device,
): AppThunk<boolean> {
  return (dispatch) => {
    const lossReason = findLossReason(session, status, device);
    if (lossReason === null)
      return dispatch(confirmSession(session, status, status.info?.elapsedMs));
    dispatch(endSession(session.id, lossReason, session.confirmedAt));
    return false;
  };
}
