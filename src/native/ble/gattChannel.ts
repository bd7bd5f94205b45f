import { fromByteArray, toByteArray } from 'base64-js';
import { type BleManager, ConnectionPriority } from 'react-native-ble-plx';

import {
  COMMAND_CHARACTERISTIC_UUID,
  EVENT_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '@/domain/protocol/gatt';
import type { BleConnection } from '@/services/link/bleTransport';
import { LinkError } from '@/services/link/linkError';

import type { CancellationScope } from './cancellationScope';
import { convertBleError } from './convertBleError';

const DEFAULT_MTU = 23;
const REQUESTED_MTU = 247;
const ATT_HEADER_BYTES = 3;

async function negotiateMtu(manager: BleManager, deviceId: string): Promise<number> {
  try {
    const { mtu } = await manager.requestMTUForDevice(deviceId, REQUESTED_MTU);
    // Android 14 requests 517 whatever the argument, which is more than an attribute holds.
    return Math.min(mtu, REQUESTED_MTU);
  } catch {
    return DEFAULT_MTU;
  }
}

/** Delivers notifications until `scope` is cancelled, and cancels it if the connection is lost. */
function monitorConnection(
  manager: BleManager,
  scope: CancellationScope,
  deviceId: string,
  onPacket: (packet: Uint8Array) => void,
): void {
  let isOpen = true;

  function handleConnectionLoss(): void {
    scope.cancel(new LinkError('disconnected', 'BLE connection was lost'));
  }

  const notifications = manager.monitorCharacteristicForDevice(
    deviceId,
    SERVICE_UUID,
    EVENT_CHARACTERISTIC_UUID,
    (error, characteristic) => {
      if (error) handleConnectionLoss();
      // `remove` is asynchronous, so notifications can still arrive after it.
      if (isOpen && characteristic?.value) onPacket(toByteArray(characteristic.value));
    },
  );
  // The event names only the device, so it can belong to an earlier attempt.
  const disconnections = manager.onDeviceDisconnected(deviceId, async () => {
    const isConnected = await manager.isDeviceConnected(deviceId).catch(() => false);
    if (!isConnected) handleConnectionLoss();
  });

  scope.onCancel(() => {
    isOpen = false;
    notifications.remove();
    disconnections.remove();
  });
}

/** Prepares a connected device for writes and notifications. */
export async function openGattChannel(
  manager: BleManager,
  scope: CancellationScope,
  deviceId: string,
  onPacket: (packet: Uint8Array) => void,
): Promise<BleConnection> {
  const mtu = await scope.runOperation(() => negotiateMtu(manager, deviceId));
  await scope.runOperation(() => manager.discoverAllServicesAndCharacteristicsForDevice(deviceId));
  monitorConnection(manager, scope, deviceId, onPacket);

  return {
    maxPacketBytes: mtu - ATT_HEADER_BYTES,
    async write(packet) {
      try {
        await scope.runOperation(() =>
          manager.writeCharacteristicWithResponseForDevice(
            deviceId,
            SERVICE_UUID,
            COMMAND_CHARACTERISTIC_UUID,
            fromByteArray(packet),
          ),
        );
      } catch (error) {
        throw convertBleError(error, 'writeFailed');
      }
    },
    setHighPriority(isHigh) {
      const priority = isHigh ? ConnectionPriority.High : ConnectionPriority.Balanced;
      // A refusal only leaves the connection interval as it was.
      scope
        .runOperation(() => manager.requestConnectionPriorityForDevice(deviceId, priority))
        .catch(() => {});
    },
  };
}
