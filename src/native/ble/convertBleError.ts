import { BleError, BleErrorCode } from 'react-native-ble-plx';

import { LinkError, type LinkErrorCode } from '@/services/link/linkError';

type FailureCode = 'scanFailed' | 'connectFailed' | 'writeFailed';

function convertErrorCode(errorCode: BleErrorCode, failureCode: FailureCode): LinkErrorCode {
  switch (errorCode) {
    case BleErrorCode.BluetoothPoweredOff:
      return 'bluetoothOff';
    case BleErrorCode.BluetoothUnauthorized:
      return 'permissionDenied';
    case BleErrorCode.LocationServicesDisabled:
      return 'locationServicesOff';
    case BleErrorCode.DeviceDisconnected:
    case BleErrorCode.DeviceNotConnected:
      // Android reports a failed connection attempt as a disconnect too.
      return failureCode === 'writeFailed' ? 'disconnected' : failureCode;
    default:
      // This includes OperationCancelled, which is how Android reports a connection timeout.
      return failureCode;
  }
}

/** Keeps only the numeric codes, because the library's messages contain the device ID. */
export function convertBleError(error: unknown, failureCode: FailureCode): LinkError {
  if (error instanceof LinkError) return error;
  if (!(error instanceof BleError)) return new LinkError(failureCode, 'BLE error without a code');
  const { errorCode, attErrorCode, androidErrorCode, iosErrorCode } = error;
  return new LinkError(
    convertErrorCode(errorCode, failureCode),
    `BLE errorCode=${errorCode} attErrorCode=${attErrorCode} ` +
      `androidErrorCode=${androidErrorCode} iosErrorCode=${iosErrorCode}`,
  );
}
