import type { BleConnection } from './bleTransport';
import { LinkError } from './linkError';

/** Resolves when the device has confirmed the last packet of `bytes`. */
type WriteMessage = (bytes: Uint8Array, maxWaitMs: number) => Promise<void>;

/**
 * Writes messages whole and in order, one packet at a time. With nothing queued, the first packet
 * reaches the transport synchronously; a general-purpose mutex would defer it by a microtask.
 */
export function createWriteQueue(connection: BleConnection, signal: AbortSignal): WriteMessage {
  let pendingCount = 0;
  let lastWrite: Promise<unknown> = Promise.resolve();
  let hasFailed = false;

  async function writePackets(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += connection.maxPacketBytes) {
      // After a failure the device may hold a partial line, which would corrupt the next message.
      if (hasFailed || signal.aborted) throw new LinkError('disconnected', 'connection is closed');
      try {
        await connection.write(bytes.subarray(offset, offset + connection.maxPacketBytes));
      } catch (error) {
        hasFailed = true;
        throw error;
      }
    }
  }

  async function writeAfterQueue(bytes: Uint8Array, maxWaitMs: number): Promise<void> {
    const queuedAtMs = performance.now();
    await lastWrite;
    if (performance.now() - queuedAtMs > maxWaitMs) {
      throw new LinkError('fireExpired', `message was queued for more than maxWaitMs=${maxWaitMs}`);
    }
    await writePackets(bytes);
  }

  function releaseSlot(): void {
    pendingCount--;
  }

  return (bytes, maxWaitMs) => {
    pendingCount++;
    const write = pendingCount === 1 ? writePackets(bytes) : writeAfterQueue(bytes, maxWaitMs);
    lastWrite = write.then(releaseSlot, releaseSlot);
    return write;
  };
}
