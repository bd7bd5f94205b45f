import type { Unsubscribe } from '../emitter';
import type { LinkError } from './linkError';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface NearbyDevice {
  id: string;
  name: string;
  rssiDbm: number;
}

export interface ScanListener {
  /** Called again for the same device as its signal strength changes. */
  onDevice: (device: NearbyDevice) => void;
  /** The scan has ended. */
  onError: (error: LinkError) => void;
}

export interface ConnectOptions {
  /** Wait without a timeout or a JS timer until the device is in range. */
  waitsForDevice: boolean;
  /** Aborting cancels the attempt, with the code `cancelled`, or closes the connection. */
  signal: AbortSignal;
}

/** Neither function is called after the signal has aborted. */
export interface ConnectionListener {
  onPacket: (packet: Uint8Array) => void;
  /** Called at most once, and only for a connection that `connect` has resolved with. */
  onDisconnect: () => void;
}

export interface BleConnection {
  /** The most bytes that one `write` takes: 20 at the default MTU. */
  maxPacketBytes: number;
  /** Hands `packet` to the radio synchronously and resolves on the device's confirmation. */
  write(packet: Uint8Array): Promise<void>;
  /** Asks for the shortest connection interval, at the cost of battery. Best effort. */
  setHighPriority(isHigh: boolean): void;
}

/** The byte-level BLE connection to a device. Every promise rejects with a LinkError. */
export interface BleTransport {
  /** Reports the current state, and then each change. */
  onBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;
  scan(listener: ScanListener): Unsubscribe;
  /** May be called as soon as the previous call's signal has aborted, also for the same device. */
  connect(
    deviceId: string,
    options: ConnectOptions,
    listener: ConnectionListener,
  ): Promise<BleConnection>;
}
