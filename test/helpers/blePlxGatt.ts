import {
  COMMAND_CHARACTERISTIC_UUID,
  EVENT_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '@/domain/protocol/gatt';
import type { Simulator } from '@dev/simulator/simulator';

import { createNativeError, emitNativeEvent, type NativeErrorName } from './blePlxBridge';

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;

export type NativeGatt = ReturnType<typeof openNativeGatt>;

/** The native state of one connection. `linkMtu` is what an MTU request results in. */
export function openNativeGatt(simulator: Simulator, linkMtu: number, onClose: () => void) {
  const { id } = simulator;
  const monitors = new Map<string, (error: Error) => void>();
  let mtu = DEFAULT_MTU;
  let isDiscovered = false;

  function endMonitor(transactionId: string, errorName: NativeErrorName): void {
    monitors.get(transactionId)?.(createNativeError(errorName, id));
    monitors.delete(transactionId);
  }

  function onPacket(packet: Uint8Array): void {
    const value = Buffer.from(packet).toString('base64');
    for (const transactionId of monitors.keys()) {
      emitNativeEvent('ReadEvent', [null, { value }, transactionId]);
    }
  }

  function onDisconnect(): void {
    for (const transactionId of monitors.keys()) endMonitor(transactionId, 'deviceDisconnected');
    onClose();
  }

  function checkCharacteristic(serviceUuid: string, uuid: string, expectedUuid: string): void {
    if (!isDiscovered || serviceUuid !== SERVICE_UUID) {
      throw createNativeError('serviceNotFound', id);
    }
    if (uuid !== expectedUuid) throw createNativeError('characteristicNotFound', id);
  }

  const connection = simulator.connect({ onPacket, onDisconnect }, linkMtu - ATT_HEADER_BYTES);

  return {
    close: connection.close,
    endMonitor,
    requestMtu() {
      mtu = linkMtu;
      return { id, mtu };
    },
    discoverServices() {
      isDiscovered = true;
      return { id, mtu };
    },
    writeValue(serviceUuid: string, uuid: string, value: string) {
      checkCharacteristic(serviceUuid, uuid, COMMAND_CHARACTERISTIC_UUID);
      const packet = Buffer.from(value, 'base64');
      if (packet.length > mtu - ATT_HEADER_BYTES) throw createNativeError('writeFailed', id);
      connection.write(packet);
      if (!simulator.getSnapshot().isConnected) throw createNativeError('deviceDisconnected', id);
      return { uuid, value };
    },
    /** The promise stays pending while the monitor runs. */
    startMonitor(serviceUuid: string, uuid: string, transactionId: string) {
      checkCharacteristic(serviceUuid, uuid, EVENT_CHARACTERISTIC_UUID);
      return new Promise((_, reject) => monitors.set(transactionId, reject));
    },
  };
}
