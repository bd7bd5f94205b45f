import type { ModeConfig } from '@/domain/modes/modes';
import { planSession } from '@/domain/modes/sessionPlan';
import type { Session } from '@/domain/sessions/session';

import { connectionUpdated } from '../device/deviceSlice';
import { synchronizeInExchange } from '../device/synchronizeDevice';
import { saveDocument } from '../storage/persistence';
import type { AppThunk } from '../storeTypes';
import { confirmSession } from './reconcileSession';
import { createStartCommands } from './sessionCommands';
import { beginSession, endSession } from './sessionLifecycle';
import { selectActiveSessionById } from './sessionSelectors';

/** Sends `start` once. If the connection closes before the outcome is known, `status` decides. */
function sendStart(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { link }) => {
    let isSent = false;
    await link.runExchange(async (exchange) => {
      // A failed save is shown, but does not cost the shoot: the device runs without the phone.
      await dispatch(saveDocument('devices'));
      const hasEnded = selectActiveSessionById(getState(), session.id) === undefined;
      if (hasEnded || getState().device.connection.foreignSession) return;
      isSent = true;
      const result = await exchange.startMode(
        createStartCommands(getState(), session, session.config),
      );
      if (result.isStarted) {
        dispatch(confirmSession(session, result.status, 0));
        dispatch(connectionUpdated({ liveSessionId: session.id }));
        return;
      }
      // On a base-protocol device, `status` would take the session that made it busy for ours.
      if (result.errorCode === 'BUSY') dispatch(endSession(session.id, 'startFailed'));
      await dispatch(synchronizeInExchange(exchange, session.id));
    });
    if (!isSent) dispatch(endSession(session.id, 'startFailed'));
  };
}

/** Starts a device-driven session. Returns its ID, or null if the device is not free. */
export function startSession(config: ModeConfig): AppThunk<string | null> {
  return (dispatch) => {
    const shotsPlanned = planSession(config)?.shotCount;
    const session = dispatch(beginSession({ kind: 'device', config, shotsPlanned }));
    if (session === null) return null;
    void dispatch(sendStart(session));
    return session.id;
  };
}
