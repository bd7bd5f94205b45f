import { isAnyOf } from '@reduxjs/toolkit';

import { requestPermission } from '../permissionThunks';
import type { AppThunk, StartListening } from '../storeTypes';
import { selectIsBluetoothReady } from './deviceSelectors';
import { bluetoothStateChanged, deviceSelected } from './deviceSlice';
import { deviceFound, scanFailed, scanFinished, scanStarted } from './scanSlice';

const SCAN_DURATION_MS = 15_000;

export function startScan(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(requestPermission('bluetooth'));
    if (selectIsBluetoothReady(getState()) && getState().scan.status !== 'scanning') {
      dispatch(scanStarted());
    }
  };
}

export function addScanListener(startListening: StartListening): void {
  startListening({
    actionCreator: scanStarted,
    async effect(_, { dispatch, getState, condition, extra: { link } }) {
      const scanEnd = condition(
        isAnyOf(scanFinished, scanFailed, deviceSelected, bluetoothStateChanged),
        SCAN_DURATION_MS,
      );
      const stopScan = link.scan({
        onDevice: (device) => dispatch(deviceFound(device)),
        onError: ({ code }) => dispatch(scanFailed(code)),
      });
      await scanEnd;
      stopScan();
      if (getState().scan.status === 'scanning') dispatch(scanFinished());
    },
  });
}
