import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NearbyDevice } from '@/services/link/bleTransport';
import type { LinkErrorCode } from '@/services/link/linkError';

import { bluetoothStateChanged } from './deviceSlice';

interface ScanState {
  status: 'idle' | 'scanning' | 'finished';
  /** In order of discovery, so that a row does not move under the user's finger. */
  nearbyDevices: NearbyDevice[];
  errorCode: LinkErrorCode | null;
}

const initialState: ScanState = { status: 'idle', nearbyDevices: [], errorCode: null };

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanStarted: (): ScanState => ({ ...initialState, status: 'scanning' }),
    deviceFound(state, { payload: device }: PayloadAction<NearbyDevice>) {
      const knownDevice = state.nearbyDevices.find(({ id }) => id === device.id);
      if (knownDevice) Object.assign(knownDevice, device);
      else state.nearbyDevices.push(device);
    },
    scanFinished(state) {
      state.status = 'finished';
    },
    scanFailed(state, { payload: errorCode }: PayloadAction<LinkErrorCode>) {
      state.status = 'idle';
      state.errorCode = errorCode;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(bluetoothStateChanged, (state, { payload }) =>
      payload === 'on' ? state : initialState,
    ),
});

export const { scanStarted, deviceFound, scanFinished, scanFailed } = scanSlice.actions;
