import { Mutex } from 'async-mutex';
import { BleManager } from 'react-native-ble-plx';

import type { BleTransport } from '@/services/link/bleTransport';
import { LinkError } from '@/services/link/linkError';

import { startScan } from './bleScan';
import { observeBluetoothState, requireBluetooth } from './bluetoothState';
import { type CancellationScope, createCancellationScope } from './cancellationScope';
import { createConnectionAttempt } from './connectionAttempt';
import { convertBleError } from './convertBleError';
import { openGattChannel } from './gattChannel';

function createConnectionScope(signal: AbortSignal): CancellationScope {
  const scope = createCancellationScope();
  const cancelScope = (): void => scope.cancel(new LinkError('cancelled', 'connect was aborted'));
  signal.addEventListener('abort', cancelScope);
  scope.onCancel(() => signal.removeEventListener('abort', cancelScope));
  if (signal.aborted) cancelScope();
  return scope;
}

export function createBleTransport(): BleTransport {
  // Held from an attempt's start to the end of its teardown, because the library identifies a
  // connection by its device alone: a late teardown would close the next connection.
  const connectionMutex = new Mutex();
  let manager: BleManager | null = null;
  let scanScope: CancellationScope | null = null;

  // On iOS, constructing the manager shows the Bluetooth permission prompt.
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    onBluetoothState: (listener) => observeBluetoothState(getManager(), listener),

    scan({ onDevice, onError }) {
      // The library has one scan, and leaks it if another starts.
      scanScope?.cancel(new LinkError('cancelled', 'scan was replaced'));
      const scope = createCancellationScope();
      scanScope = scope;
      const unsubscribe = scope.onCancel(onError);
      void startScan(getManager(), scope, onDevice);
      return () => {
        unsubscribe();
        scope.cancel(new LinkError('cancelled', 'scan was stopped'));
      };
    },

    async connect(deviceId, { waitsForDevice, signal }, { onPacket, onDisconnect }) {
      const releaseMutex = await connectionMutex.acquire();
      const scope = createConnectionScope(signal);
      const attempt = createConnectionAttempt(getManager(), scope, deviceId);
      scope.onCancel(() => void attempt.disconnect().then(releaseMutex));
      try {
        await requireBluetooth(getManager(), scope);
        await (waitsForDevice ? attempt.waitForDevice() : attempt.connectDirectly());
        const connection = await openGattChannel(getManager(), scope, deviceId, onPacket);
        scope.throwIfCancelled();
        scope.onCancel(() => {
          if (!signal.aborted) onDisconnect();
        });
        return connection;
      } catch (error) {
        const linkError = convertBleError(error, 'connectFailed');
        scope.cancel(linkError);
        throw linkError;
      }
    },
  };
}
