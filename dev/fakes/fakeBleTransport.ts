import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type {
  BleConnection,
  BleTransport,
  BluetoothState,
  ConnectionListener,
  ConnectOptions,
  ScanListener,
} from '@/services/link/bleTransport';
import { LinkError } from '@/services/link/linkError';

import { type FakeBleConnection, openFakeBleConnection } from './fakeBleConnection';
import { createGaussianNoise } from './gaussianNoise';
import type { Simulator } from '../simulator/simulator';
import { waitForAdvertising } from '../simulator/waitForAdvertising';

const CONNECT_TIMEOUT_MS = 10_000;
const DEFAULT_WRITE_LATENCY_MS = 2;
const FIRST_SCAN_RESULT_DELAY_MS = 20;
const SCAN_RESULT_INTERVAL_MS = 1000;
const RSSI_STANDARD_DEVIATION_DB = 2;

export interface FakeBleTransport extends BleTransport {
  /** Any state but `on` drops the connection, and fails scans and pending attempts. */
  setBluetoothState: (state: BluetoothState) => void;
  getBluetoothState: () => BluetoothState;
  /** The time from `write` until the device has the packet and confirms it. */
  setWriteLatencyMs: (latencyMs: number) => void;
  setLocationServicesEnabled: (isEnabled: boolean) => void;
  /** The next `count` attempts fail immediately with `connectFailed`. */
  failNextConnects: (count: number) => void;
  getConnectAttemptCount: () => number;
  isHighPriority: () => boolean;
  /** `listener` is called synchronously inside each accepted `write`. */
  onWrite: (listener: (packet: Uint8Array) => void) => Unsubscribe;
}

export function createFakeBleTransport(simulators: Simulator[]): FakeBleTransport {
  const bluetoothStates = createEmitter<BluetoothState>();
  const writes = createEmitter<Uint8Array>();
  const generateRssiNoise = createGaussianNoise(RSSI_STANDARD_DEVIATION_DB);
  let bluetoothState: BluetoothState = 'on';
  let writeLatencyMs = DEFAULT_WRITE_LATENCY_MS;
  let isLocationServicesEnabled = true;
  let pendingFailureCount = 0;
  let connectAttemptCount = 0;
  let connection: FakeBleConnection | null = null;

  function getBluetoothError(): LinkError | null {
    if (bluetoothState === 'on') return null;
    const code = bluetoothState === 'unauthorized' ? 'permissionDenied' : 'bluetoothOff';
    return new LinkError(code, `Bluetooth is unavailable: state=${bluetoothState}`);
  }

  function getScanError(): LinkError | null {
    if (isLocationServicesEnabled) return getBluetoothError();
    return getBluetoothError() ?? new LinkError('locationServicesOff', 'location services are off');
  }

  function startScan({ onDevice, onError }: ScanListener): Unsubscribe {
    let timer = setTimeout(reportResults, FIRST_SCAN_RESULT_DELAY_MS);

    function reportResults(): void {
      const error = getScanError();
      if (error) return onError(error);
      timer = setTimeout(reportResults, SCAN_RESULT_INTERVAL_MS);
      for (const { id, name, rssiDbm, isAdvertising } of simulators) {
        if (!isAdvertising()) continue;
        onDevice({ id, name, rssiDbm: Math.round(rssiDbm + generateRssiNoise()) });
      }
    }

    return () => clearTimeout(timer);
  }

  function getConnectError(signal: AbortSignal): LinkError | null {
    return signal.aborted ? new LinkError('cancelled', 'connect was aborted') : getBluetoothError();
  }

  function connectToDevice(
    deviceId: string,
    { waitsForDevice, signal }: ConnectOptions,
    listener: ConnectionListener,
  ): Promise<BleConnection> {
    connectAttemptCount++;
    const initialError = getConnectError(signal);
    if (initialError) return Promise.reject(initialError);
    if (pendingFailureCount > 0) {
      pendingFailureCount--;
      return Promise.reject(new LinkError('connectFailed', 'injected connect failure'));
    }

    return new Promise((resolve, reject) => {
      const simulator = simulators.find(({ id }) => id === deviceId);
      const stopWaiting =
        simulator && waitForAdvertising(simulator, () => completeAttempt(simulator));
      const timer = waitsForDevice ? undefined : setTimeout(failAttempt, CONNECT_TIMEOUT_MS);
      const unsubscribe = bluetoothStates.subscribe((state) => {
        if (state !== 'on') failAttempt();
      });
      signal.addEventListener('abort', failAttempt);

      function endAttempt(): void {
        stopWaiting?.();
        clearTimeout(timer);
        unsubscribe();
        signal.removeEventListener('abort', failAttempt);
      }

      function failAttempt(): void {
        endAttempt();
        const message = `connect timed out after timeoutMs=${CONNECT_TIMEOUT_MS}`;
        reject(getConnectError(signal) ?? new LinkError('connectFailed', message));
      }

      function completeAttempt(device: Simulator): void {
        endAttempt();
        const options = { signal, getWriteLatencyMs: () => writeLatencyMs, onWrite: writes.emit };
        connection = openFakeBleConnection(device, options, listener);
        resolve(connection);
      }
    });
  }

  return {
    onBluetoothState(listener) {
      listener(bluetoothState);
      return bluetoothStates.subscribe(listener);
    },
    scan: startScan,
    connect: connectToDevice,
    setBluetoothState(state) {
      if (state === bluetoothState) return;
      bluetoothState = state;
      if (state !== 'on') connection?.drop();
      bluetoothStates.emit(state);
    },
    getBluetoothState: () => bluetoothState,
    setWriteLatencyMs(latencyMs) {
      writeLatencyMs = latencyMs;
    },
    setLocationServicesEnabled(isEnabled) {
      isLocationServicesEnabled = isEnabled;
    },
    failNextConnects(count) {
      pendingFailureCount = count;
    },
    getConnectAttemptCount: () => connectAttemptCount,
    isHighPriority: () => connection?.isHighPriority() ?? false,
    onWrite: writes.subscribe,
  };
}
