import { type BleManager, ScanMode } from 'react-native-ble-plx';

import { SERVICE_UUID } from '@/domain/protocol/gatt';
import type { NearbyDevice } from '@/services/link/bleTransport';

import { requireBluetooth } from './bluetoothState';
import type { CancellationScope } from './cancellationScope';
import { convertBleError } from './convertBleError';

// Android defaults to a low-power scan, and iOS to one result for each device.
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

/** The Bluetooth specification's value for an RSSI that could not be measured. */
const UNAVAILABLE_RSSI = 127;

const DEFAULT_DEVICE_NAME = 'Camera trigger';

/** Scans until `scope` is cancelled. A failure cancels it. */
export async function startScan(
  manager: BleManager,
  scope: CancellationScope,
  onDevice: (device: NearbyDevice) => void,
): Promise<void> {
  try {
    await requireBluetooth(manager, scope);
    await scope.runOperation(() => {
      // Also needed after an error, which leaves the library's listener registered.
      scope.onCancel(() => void manager.stopDeviceScan());
      return manager.startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
        if (error) scope.cancel(convertBleError(error, 'scanFailed'));
        if (!device || device.rssi === null || device.rssi === UNAVAILABLE_RSSI) return;
        // `localName` is from this advertisement, while `name` can be cached by the system.
        const name = device.localName ?? device.name ?? DEFAULT_DEVICE_NAME;
        onDevice({ id: device.id, name, rssiDbm: device.rssi });
      });
    });
  } catch (error) {
    scope.cancel(convertBleError(error, 'scanFailed'));
  }
}
