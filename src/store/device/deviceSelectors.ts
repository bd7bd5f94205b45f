import type { Device } from '@/domain/device';

import { selectIsPermissionDenied } from '../permissionsSlice';
import type { RootState } from '../rootReducer';

export type BluetoothProblem = 'off' | 'unauthorized' | 'unsupported';

export function selectDeviceById(state: RootState, deviceId: string | null): Device | undefined {
  return state.device.devices.find(({ id }) => id === deviceId);
}

export function selectSelectedDevice(state: RootState): Device | undefined {
  return selectDeviceById(state, state.device.selectedDeviceId);
}

export function selectIsConnected(state: RootState): boolean {
  return state.device.connection.status === 'connected';
}

export function selectConnectedDevice(state: RootState): Device | undefined {
  return selectIsConnected(state) ? selectSelectedDevice(state) : undefined;
}

export function selectBluetoothProblem(state: RootState): BluetoothProblem | null {
  const { bluetoothState } = state.device;
  if (selectIsPermissionDenied(state, 'bluetooth')) return 'unauthorized';
  return bluetoothState === 'on' || bluetoothState === 'unknown' ? null : bluetoothState;
}

export function selectIsBluetoothReady(state: RootState): boolean {
  return state.device.bluetoothState === 'on' && selectBluetoothProblem(state) === null;
}

/** A device that has once sent `info` begins every complete `status` reply with it. */
export function selectExpectsInfo(state: RootState): boolean {
  return Boolean(selectSelectedDevice(state)?.firmware);
}
