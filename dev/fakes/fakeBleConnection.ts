import type { BleConnection, ConnectionListener } from '@/services/link/bleTransport';
import { LinkError } from '@/services/link/linkError';

import { DEFAULT_PACKET_BYTES } from '../simulator/radio';
import type { Simulator } from '../simulator/simulator';

const NOTIFICATION_LATENCY_MS = 2;

interface FakeConnectionOptions {
  signal: AbortSignal;
  getWriteLatencyMs: () => number;
  onWrite: (packet: Uint8Array) => void;
}

export interface FakeBleConnection extends BleConnection {
  /** Closes the connection as a link loss, which the listener is told of. */
  drop: () => void;
  isHighPriority: () => boolean;
}

export function openFakeBleConnection(
  simulator: Simulator,
  { signal, getWriteLatencyMs, onWrite }: FakeConnectionOptions,
  listener: ConnectionListener,
): FakeBleConnection {
  const deliveries: (() => void)[] = [];
  let isOpen = true;
  let isHighPriority = false;
  let failPendingWrite: (() => void) | null = null;

  // React Native does not order timers that are due together, so each takes the oldest delivery.
  function scheduleDelivery(deliver: () => void): void {
    deliveries.push(deliver);
    setTimeout(() => {
      if (!signal.aborted) deliveries.shift()?.();
    }, NOTIFICATION_LATENCY_MS);
  }

  const radioConnection = simulator.connect({
    onPacket: (packet) => scheduleDelivery(() => listener.onPacket(packet)),
    onDisconnect() {
      isOpen = false;
      signal.removeEventListener('abort', radioConnection.close);
      failPendingWrite?.();
      scheduleDelivery(listener.onDisconnect);
    },
  });
  signal.addEventListener('abort', radioConnection.close);

  function getWriteError({ length }: Uint8Array): LinkError | null {
    if (!isOpen) return new LinkError('disconnected', 'write on a closed connection');
    if (failPendingWrite) return new LinkError('writeFailed', 'another write is in flight');
    if (length <= DEFAULT_PACKET_BYTES) return null;
    return new LinkError('writeFailed', `byteCount=${length} exceeds ${DEFAULT_PACKET_BYTES}`);
  }

  return {
    maxPacketBytes: DEFAULT_PACKET_BYTES,
    write(packet) {
      const error = getWriteError(packet);
      // The phone learns of a link loss only after the packets that preceded it.
      if (error && deliveries.length > 0 && !signal.aborted) {
        return new Promise((_, reject) => setTimeout(() => reject(error), NOTIFICATION_LATENCY_MS));
      }
      if (error) return Promise.reject(error);
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          // If these bytes cause a disconnect, the promise rejects before `resolve` is reached.
          radioConnection.write(packet);
          failPendingWrite = null;
          resolve();
        }, getWriteLatencyMs());
        failPendingWrite = () => {
          clearTimeout(timer);
          reject(new LinkError('disconnected', 'connection closed during a write'));
        };
        onWrite(packet);
      });
    },
    setHighPriority(isHigh) {
      isHighPriority = isHigh;
    },
    drop: radioConnection.close,
    isHighPriority: () => isOpen && isHighPriority,
  };
}
