import type { ForkedTaskAPI } from '@reduxjs/toolkit';

import type { FrameStartTracker } from '@/domain/droplet/frameStartTracker';
import { replaceTriggerDelay } from '@/domain/droplet/sweep';
import { isActiveState } from '@/domain/protocol/events';
import type { DeviceStatus } from '@/domain/protocol/statusTracker';
import { matchesSessionId } from '@/domain/sessions/recovery';
import type { EndReason, Session } from '@/domain/sessions/session';

import { selectExpectsInfo } from '../device/deviceSelectors';
import { startDeviceMode } from '../sessions/appDrivenCommands';
import type { AppThunk } from '../storeTypes';

const POLL_INTERVAL_MS = 500;

interface FrameResult {
  shot: 'taken' | 'notTaken' | 'unknown';
  /** Why the sweep cannot go on, or null if it can. */
  endReason: EndReason | null;
}

/** For a frame that is known to have started. Returns null while the device still runs it. */
function getFrameResult(session: Session, status: DeviceStatus): FrameResult | null {
  if (status.state === 'idle') return { shot: 'unknown', endReason: 'deviceRestarted' };
  if (!matchesSessionId(status, session.id)) return { shot: 'unknown', endReason: 'replaced' };
  if (isActiveState(status.state)) return null;
  const shot = status.shotCount > 0 ? 'taken' : 'notTaken';
  if (status.state === 'done' && shot === 'taken') return { shot, endReason: null };
  return { shot, endReason: status.state === 'stopped' ? 'stopped' : 'deviceError' };
}

/** Sends one `start`, and reads the result with `status`, so a lost `shot` or `done` is harmless. */
export function shootFrame(
  session: Session,
  delayMs: number,
  startTracker: FrameStartTracker,
  { pause, delay }: ForkedTaskAPI,
): AppThunk<Promise<FrameResult>> {
  return async (dispatch, getState, { link }) => {
    const expectsInfo = selectExpectsInfo(getState());
    startTracker.resetOutcome();
    await pause(dispatch(startDeviceMode(session, replaceTriggerDelay(session.config, delayMs))));
    if (startTracker.getOutcome() === 'refused')
      return { shot: 'notTaken', endReason: 'deviceError' };

    for (let waitMs = delayMs; ; waitMs = POLL_INTERVAL_MS) {
      await delay(waitMs);
      const status = await pause(
        link.runExchange((exchange) => exchange.requestStatus(expectsInfo)),
      );
      if (status === null) return { shot: 'unknown', endReason: 'disconnected' };
      // Either guess, to repeat the frame or to skip it, could shift every later frame number.
      if (startTracker.getOutcome() !== 'started')
        return { shot: 'unknown', endReason: 'frameUnconfirmed' };
      const result = getFrameResult(session, status);
      if (result !== null) return result;
    }
  };
}
