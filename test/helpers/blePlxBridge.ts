import { DeviceEventEmitter } from 'react-native';

/** The values of BleErrorCode.java. */
const NATIVE_ERROR_CODES = {
  operationCancelled: 2,
  operationTimedOut: 3,
  bluetoothUnauthorized: 101,
  deviceConnectionFailed: 200,
  deviceDisconnected: 201,
  deviceAlreadyConnected: 203,
  deviceNotConnected: 205,
  mtuChangeFailed: 206,
  discoveryFailed: 300,
  serviceNotFound: 302,
  writeFailed: 401,
  notifyChangeFailed: 403,
  characteristicNotFound: 404,
  scanStartFailed: 600,
  locationServicesDisabled: 601,
};

export const NATIVE_EVENTS = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
};

export type NativeErrorName = keyof typeof NATIVE_ERROR_CODES;

/** The native code passes an error as JSON in the message. */
export function createNativeError(
  name: NativeErrorName,
  deviceID: string,
  androidErrorCode: number | null = null,
): Error {
  const codes = { errorCode: NATIVE_ERROR_CODES[name], attErrorCode: null, iosErrorCode: null };
  return new Error(JSON.stringify({ ...codes, androidErrorCode, deviceID }));
}

/** Native events reach JavaScript in a later task. */
export function emitNativeEvent(name: keyof typeof NATIVE_EVENTS, payload: unknown): void {
  setTimeout(() => DeviceEventEmitter.emit(name, payload), 1);
}
