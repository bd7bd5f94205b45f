import type { EndReason, Session } from './session';
import type { Device } from '../device';
import { type DeviceEvent, isActiveState } from '../protocol/events';
import type { DeviceStatus } from '../protocol/statusTracker';

/** A base-protocol device sends no session ID, so its session is taken to be the one asked about. */
export function matchesSessionId({ info }: DeviceStatus, sessionId: string): boolean {
  return info === null || info.sessionId === sessionId;
}

/**
 * Returns why the device no longer has the device-driven `session`, or null if `status` describes
 * that session, whether active or ended.
 */
export function findLossReason(
  session: Session,
  status: DeviceStatus,
  device: Device,
): EndReason | null {
  if (!session.isStartConfirmed) {
    // Without an ID, an ended state could be the result of an earlier session. While a cleanup is
    // pending, an active state is an earlier session too, because `start` follows the cleanup.
    const hasStarted = status.info
      ? matchesSessionId(status, session.id)
      : isActiveState(status.state) && device.cleanupSessionId === null;
    return hasStarted ? null : 'startFailed';
  }
  if (status.state === 'idle') return 'deviceRestarted';
  return matchesSessionId(status, session.id) ? null : 'replaced';
}

/**
 * Returns true if `event` may describe something other than the running `session`, or would end it
 * with a count that a lost `shot` has left too low. Only a `status` reply can settle either.
 */
export function needsVerification(session: Session, event: DeviceEvent): boolean {
  switch (event.ev) {
    case 'info':
      return event.sessionId !== session.id;
    case 'shot':
      return event.n < session.shotsTaken;
    case 'state':
      if (event.s === 'done') return session.shotsTaken !== session.shotsPlanned;
      return event.s === 'stopped' ? session.isStopRequested : event.s === 'idle';
    default:
      return false;
  }
}
