import type { Device } from '@/domain/device';
import { type DeviceEvent, isActiveState } from '@/domain/protocol/events';
import { needsVerification } from '@/domain/sessions/recovery';

import type { RootState } from '../rootReducer';
import { applyDeviceState } from '../sessions/reconcileSession';
import { selectDeviceSession, selectLiveSession } from '../sessions/sessionSelectors';
import { sessionUpdated } from '../sessions/sessionsSlice';
import type { AppThunk } from '../storeTypes';
import { selectIsConnected, selectSelectedDevice } from './deviceSelectors';
import { connectionUpdated, deviceUpdated } from './deviceSlice';
import { synchronizeDevice } from './synchronizeDevice';

const MIN_REPORT_INTERVAL_MS = 60_000;

function selectIsDeviceExpectedActive(state: RootState, device: Device): boolean {
  return (
    selectDeviceSession(state)?.kind === 'device' ||
    device.cleanupSessionId !== null ||
    state.device.connection.foreignSession !== null
  );
}

/** Returns true if the event leaves the device's state in doubt, which calls for `status`. */
function applyEvent(
  event: Exclude<DeviceEvent, { ev: 'sensor' }>,
  device: Device,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const liveSession = selectLiveSession(state);
    if (liveSession && needsVerification(liveSession, event)) {
      dispatch(connectionUpdated({ liveSessionId: null }));
      return true;
    }
    switch (event.ev) {
      case 'info': {
        const outputMethod = device.outputMethod ?? event.outputMethod;
        dispatch(deviceUpdated({ id: device.id, firmware: event.firmware, outputMethod }));
        return false;
      }
      case 'battery':
        dispatch(deviceUpdated({ id: device.id, batteryPct: event.pct }));
        return false;
      case 'shot':
        if (liveSession) {
          dispatch(
            sessionUpdated({ id: liveSession.id, shotsTaken: event.n, confirmedAt: Date.now() }),
          );
        } else if (state.device.connection.foreignSession) {
          dispatch(connectionUpdated({ foreignSession: { shotCount: event.n } }));
        }
        return false;
      case 'state':
        if (liveSession && event.s !== 'idle') {
          dispatch(applyDeviceState(liveSession.id, event.s, Date.now()));
          return false;
        }
        return (
          selectIsConnected(state) &&
          isActiveState(event.s) !== selectIsDeviceExpectedActive(state, device)
        );
      case 'error': {
        const session = selectDeviceSession(state);
        if (session) dispatch(sessionUpdated({ id: session.id, errorCode: event.code }));
        return true;
      }
    }
  };
}

/** Routes the device's events and the link's errors for the life of the process. */
export function subscribeToDevice(): AppThunk {
  return (dispatch, getState, { link, deviceReadings, crashReporter }) => {
    const lastReportTimes = new Map<string, number>();
    let isStatusPending = false;

    /** A flood of events causes one `status` at a time. */
    async function requestStatus(): Promise<void> {
      if (isStatusPending) return;
      isStatusPending = true;
      await dispatch(synchronizeDevice());
      isStatusPending = false;
    }

    link.onEvent((event) => {
      if (event.ev === 'sensor') return deviceReadings.addReading(event.v);
      const device = selectSelectedDevice(getState());
      if (device && dispatch(applyEvent(event, device))) void requestStatus();
    });

    link.onError((error) => {
      const nowMs = performance.now();
      if (nowMs - (lastReportTimes.get(error.code) ?? -Infinity) < MIN_REPORT_INTERVAL_MS) return;
      lastReportTimes.set(error.code, nowMs);
      crashReporter.captureError(error);
    });
  };
}
