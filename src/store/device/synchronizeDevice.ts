import type { Device } from '@/domain/device';
import { isActiveState } from '@/domain/protocol/events';
import type { DeviceStatus } from '@/domain/protocol/statusTracker';
import { matchesSessionId } from '@/domain/sessions/recovery';
import type { Exchange } from '@/services/link/exchange';
import { LinkError } from '@/services/link/linkError';

import { reconcileSession } from '../sessions/reconcileSession';
import { endSession } from '../sessions/sessionLifecycle';
import { selectActiveSessionById, selectDeviceSession } from '../sessions/sessionSelectors';
import type { AppThunk } from '../storeTypes';
import { selectExpectsInfo, selectSelectedDevice } from './deviceSelectors';
import { connectionUpdated, deviceUpdated } from './deviceSlice';

const STOP_ATTEMPT_COUNT = 3;

/** Applies a `status` reply. Returns true if the device runs something that this app must stop. */
function applyStatus(
  device: Device,
  status: DeviceStatus,
  sessionId: string | null,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const session = selectActiveSessionById(getState(), sessionId);
    const isLive =
      session?.kind === 'device' && dispatch(reconcileSession(session, status, device));

    const { cleanupSessionId } = device;
    const isActive = isActiveState(status.state);
    const isAppDriven =
      isActive && cleanupSessionId !== null && matchesSessionId(status, cleanupSessionId);
    const hasOwnerEnded = selectActiveSessionById(getState(), cleanupSessionId) === undefined;
    if (hasOwnerEnded && !isAppDriven)
      dispatch(deviceUpdated({ id: device.id, cleanupSessionId: null }));

    const isForeign = isActive && !isLive && !isAppDriven;
    // An app-driven session would fire into the foreign one, even if it began after the request.
    const deviceSession = selectDeviceSession(getState());
    if (isForeign && deviceSession && deviceSession.kind !== 'device') {
      dispatch(endSession(deviceSession.id, 'replaced'));
    }
    dispatch(
      connectionUpdated({
        status: 'connected',
        problem: null,
        liveSessionId: isLive ? session.id : null,
        foreignSession: isForeign ? { shotCount: status.shotCount } : null,
      }),
    );
    return isLive ? session.isStopRequested : isAppDriven && hasOwnerEnded;
  };
}

/** Requests and applies `status`, then delivers any stored Stop that the reply shows to be due. */
export function synchronizeInExchange(
  exchange: Exchange,
  sessionId: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (let attemptIndex = 0; attemptIndex < STOP_ATTEMPT_COUNT; attemptIndex++) {
      const expectsInfo = selectExpectsInfo(getState());
      const status = await exchange.requestStatus(expectsInfo);
      const device = selectSelectedDevice(getState());
      if (!device || !dispatch(applyStatus(device, status, sessionId))) return;
      await exchange.stopMode();
    }
    throw new LinkError(
      'notAnswering',
      `device still active after attemptCount=${STOP_ATTEMPT_COUNT} stops`,
    );
  };
}

/** Brings the app's state in line with the connected device. Does nothing without a connection. */
export function synchronizeDevice(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { link }) => {
    // Exchanges run in order, so the reply follows the `start` of a session that exists now.
    // It must not be applied to a session that begins later.
    const sessionId = selectDeviceSession(getState())?.id ?? null;
    await link.runExchange((exchange) => dispatch(synchronizeInExchange(exchange, sessionId)));
  };
}
