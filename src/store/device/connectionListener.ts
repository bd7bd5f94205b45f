import type { ConnectOptions } from '@/services/link/bleTransport';
import type { LinkErrorCode } from '@/services/link/linkError';

import type { RootState } from '../rootReducer';
import { selectDeviceSession } from '../sessions/sessionSelectors';
import type { AppThunk, StartListening } from '../storeTypes';
import { selectIsBluetoothReady, selectIsConnected, selectSelectedDevice } from './deviceSelectors';
import { connectionReset, deviceDeselected, deviceSelected, deviceUpdated } from './deviceSlice';
import { synchronizeDevice } from './synchronizeDevice';

/** Retries need no timer, which would not run in the background, until this many fail in a row. */
const MAX_IMMEDIATE_RETRY_COUNT = 3;
const RETRY_DELAY_MS = 5000;

function selectTargetDeviceId(state: RootState): string | undefined {
  return selectIsBluetoothReady(state) ? selectSelectedDevice(state)?.id : undefined;
}

/** Resolves with the cause once the attempt has failed or its connection has closed. */
function runConnection(
  deviceId: string,
  options: ConnectOptions,
): AppThunk<Promise<LinkErrorCode>> {
  return async (dispatch, _, { link, crashReporter }) => {
    try {
      const { closed } = await link.connect(deviceId, options);
      dispatch(deviceUpdated({ id: deviceId, lastConnected: Date.now() }));
      void dispatch(synchronizeDevice());
      return await closed;
    } catch (error) {
      if (!options.signal.aborted && !options.waitsForDevice) crashReporter.captureError(error);
      return 'connectFailed';
    }
  };
}

/** Keeps the selected device connected for as long as Bluetooth is usable. */
export function addConnectionListener(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previous) =>
      deviceSelected.match(action) ||
      selectTargetDeviceId(state) !== selectTargetDeviceId(previous),
    async effect(action, { cancelActiveListeners, signal, delay, dispatch, getState }) {
      cancelActiveListeners();
      const deviceId = selectTargetDeviceId(getState());
      dispatch(
        connectionReset({ status: deviceId ? 'connecting' : 'disconnected', problem: null }),
      );
      if (deviceId === undefined) return;

      let failureCount = 0;
      for (let isFirstAttempt = true; ; isFirstAttempt = false) {
        const cause = await dispatch(
          runConnection(deviceId, { waitsForDevice: !isFirstAttempt, signal }),
        );
        if (signal.aborted) return;
        failureCount = selectIsConnected(getState()) ? 0 : failureCount + 1;
        const problem = cause === 'notAnswering' ? cause : null;

        // Someone who has just tapped a device expects an answer, not an endless wait.
        const isUserWaiting = isFirstAttempt && deviceSelected.match(action);
        if (failureCount > 0 && isUserWaiting && !selectDeviceSession(getState())) {
          dispatch(deviceDeselected());
          dispatch(
            connectionReset({ status: 'disconnected', problem: problem ?? 'connectFailed' }),
          );
          return;
        }
        dispatch(connectionReset({ status: 'reconnecting', problem }));
        if (failureCount > MAX_IMMEDIATE_RETRY_COUNT) await delay(RETRY_DELAY_MS);
      }
    },
  });
}
