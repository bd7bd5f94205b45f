import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Device } from '@/domain/device';
import type { BluetoothState } from '@/services/link/bleTransport';

import { documentsLoaded } from '../storage/storageSlice';

export interface Connection {
  /** `connected` once the device has answered `status`. */
  status: 'disconnected' | 'connecting' | 'reconnecting' | 'connected';
  problem: 'connectFailed' | 'notAnswering' | null;
  /** Our device-driven session, once this connection has verified that the device runs it. */
  liveSessionId: string | null;
  /** An active session on the device that this app did not start. */
  foreignSession: { shotCount: number } | null;
}

interface DeviceSliceState {
  devices: Device[];
  /** The device that the app keeps connected. */
  selectedDeviceId: string | null;
  bluetoothState: BluetoothState;
  connection: Connection;
}

const NO_CONNECTION: Connection = {
  status: 'disconnected',
  problem: null,
  liveSessionId: null,
  foreignSession: null,
};

const NEW_DEVICE = {
  lastConnected: null,
  batteryPct: null,
  firmware: null,
  outputMethod: null,
  cleanupSessionId: null,
};

const initialState: DeviceSliceState = {
  devices: [],
  selectedDeviceId: null,
  bluetoothState: 'unknown',
  connection: NO_CONNECTION,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    bluetoothStateChanged(state, { payload }: PayloadAction<BluetoothState>) {
      state.bluetoothState = payload;
    },
    deviceSelected(state, { payload: { id, name } }: PayloadAction<{ id: string; name: string }>) {
      if (!state.devices.some((device) => device.id === id))
        state.devices.push({ id, name, ...NEW_DEVICE });
      state.selectedDeviceId = id;
    },
    /** Disconnects, or cancels a connection attempt. */
    deviceDeselected(state) {
      state.selectedDeviceId = null;
    },
    deviceForgotten(state, { payload: deviceId }: PayloadAction<string>) {
      state.devices = state.devices.filter(({ id }) => id !== deviceId);
      if (state.selectedDeviceId === deviceId) state.selectedDeviceId = null;
    },
    deviceUpdated(state, { payload }: PayloadAction<Partial<Device> & { id: string }>) {
      const device = state.devices.find(({ id }) => id === payload.id);
      if (device) Object.assign(device, payload);
    },
    /** There is no usable connection, so nothing is known of what the device runs. */
    connectionReset(state, { payload }: PayloadAction<Pick<Connection, 'status' | 'problem'>>) {
      state.connection = { ...NO_CONNECTION, ...payload };
    },
    connectionUpdated(state, { payload }: PayloadAction<Partial<Connection>>) {
      Object.assign(state.connection, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(documentsLoaded, (state, { payload }) => {
      state.devices = payload.devices.devices;
      state.selectedDeviceId = payload.devices.selectedDeviceId;
    }),
});

export const {
  bluetoothStateChanged,
  deviceSelected,
  deviceDeselected,
  deviceForgotten,
  deviceUpdated,
  connectionReset,
  connectionUpdated,
} = deviceSlice.actions;
