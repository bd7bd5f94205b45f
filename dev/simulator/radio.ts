import { createLineDecoder } from '@/domain/protocol/lineDecoder';
import type { ConnectionListener } from '@/services/link/bleTransport';

import type { SnapshotStore } from './snapshotStore';

/** The payload of a packet at the default MTU of 23. */
export const DEFAULT_PACKET_BYTES = 20;

type Direction = 'command' | 'event';

/** The phone's end of a connection. Both functions do nothing once it has closed. */
interface RadioConnection {
  write: (packet: Uint8Array) => void;
  close: () => void;
}

export interface Radio {
  /** The device is powered, in range and not connected. */
  isAdvertising: () => boolean;
  /** `listener` is called synchronously, and `onDisconnect` also follows the phone's `close`. */
  connect: (listener: ConnectionListener, maxPacketBytes?: number) => RadioConnection;
  /** The device stays in range. */
  dropConnection: () => void;
  /**
   * Drops the connection once, after exactly `byteCount` more bytes in `direction`. With 0, the
   * next packet is lost whole; Infinity cancels the fault.
   */
  disconnectAfterBytes: (direction: Direction, byteCount: number) => void;
  /** The bytes are lost while the device is disconnected or silent. */
  sendRawBytes: (bytes: Uint8Array) => void;
}

interface Central {
  listener: ConnectionListener;
  maxPacketBytes: number;
}

export function createRadio(store: SnapshotStore, onLine: (line: string) => void): Radio {
  const bytesUntilDisconnect = { command: Infinity, event: Infinity };
  let connectedCentral: Central | null = null;

  function isAdvertising(): boolean {
    const { isInRange, batteryPct } = store.getSnapshot();
    return isInRange && batteryPct > 0 && connectedCentral === null;
  }

  function closeConnection(central: Central | null): void {
    if (central === null || central !== connectedCentral) return;
    connectedCentral = null;
    central.listener.onDisconnect();
    store.update({ isConnected: false });
  }

  function applyByteLimit(
    direction: Direction,
    bytes: Uint8Array,
  ): { deliveredBytes: Uint8Array; isLimitReached: boolean } {
    const limit = bytesUntilDisconnect[direction];
    const isLimitReached = bytes.length >= limit;
    bytesUntilDisconnect[direction] = isLimitReached ? Infinity : limit - bytes.length;
    return { deliveredBytes: bytes.subarray(0, limit), isLimitReached };
  }

  return {
    isAdvertising,
    connect(listener, maxPacketBytes = DEFAULT_PACKET_BYTES) {
      if (!isAdvertising()) throw new Error('connect requires an advertising device');
      const central = { listener, maxPacketBytes };
      // Each connection has its own decoder, so a disconnect discards a partial line.
      const decodePacket = createLineDecoder({ onLine, onOverflow: () => {} });
      connectedCentral = central;
      store.update({ isConnected: true });
      return {
        write(packet) {
          if (central !== connectedCentral) return;
          const { deliveredBytes, isLimitReached } = applyByteLimit('command', packet);
          // Closing first loses the reply to a command that these bytes complete.
          if (isLimitReached) closeConnection(central);
          decodePacket(deliveredBytes);
        },
        close: () => closeConnection(central),
      };
    },
    dropConnection: () => closeConnection(connectedCentral),
    disconnectAfterBytes(direction, byteCount) {
      bytesUntilDisconnect[direction] = byteCount;
    },
    sendRawBytes(bytes) {
      const central = connectedCentral;
      if (central === null || store.getSnapshot().isSilent || bytes.length === 0) return;
      const { deliveredBytes, isLimitReached } = applyByteLimit('event', bytes);
      for (let offset = 0; offset < deliveredBytes.length; offset += central.maxPacketBytes) {
        central.listener.onPacket(deliveredBytes.slice(offset, offset + central.maxPacketBytes));
      }
      if (isLimitReached) closeConnection(central);
    },
  };
}
