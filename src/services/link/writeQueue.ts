import type { BleConnection } from './bleTransport';
import { LinkError } from './linkError';

interface WriteOptions {
  /** The message is dropped if earlier ones delay it for longer. */
  maxWaitMs: number;
  /** Called just before the last packet is handed to the transport. */
  onLastPacket?: () => void;
}

/** Resolves when the device has confirmed the last packet of `bytes`. */
type WriteMessage = (bytes: Uint8Array, options: WriteOptions) => Promise<void>;

/**
 * Writes messages whole and in order, one packet at a time. With nothing queued, the first packet
 * reaches the transport synchronously; a general-purpose mutex would defer it by a microtask.
 */
export function createWriteQueue(connection: BleConnection, signal: AbortSignal): WriteMessage {
  let pendingCount = 0;
  let lastWrite: Promise<unknown> = Promise.resolve();
  let hasFailed = false;

  async function writePackets(bytes: Uint8Array, { onLastPacket }: WriteOptions): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += connection.maxPacketBytes) {
      // After a failure the device may hold a partial line, which would corrupt the next message.
      if (hasFailed || signal.aborted) throw new LinkError('disconnected', 'connection is closed');
      const endOffset = offset + connection.maxPacketBytes;
      if (endOffset >= bytes.length) onLastPacket?.();
      try {
        await connection.write(bytes.subarray(offset, endOffset));
      } catch (error) {
        hasFailed = true;
        throw error;
      }
    }
  }

  async function writeAfterQueue(bytes: Uint8Array, options: WriteOptions): Promise<void> {
    const { maxWaitMs } = options;
    const queuedAtMs = performance.now();
    await lastWrite;
    if (performance.now() - queuedAtMs > maxWaitMs) {
      throw new LinkError('fireExpired', `message was queued for more than maxWaitMs=${maxWaitMs}`);
    }
    await writePackets(bytes, options);
  }

  function releaseSlot(): void {
    pendingCount--;
  }

  return (bytes, options) => {
    pendingCount++;
    const write =
      pendingCount === 1 ? writePackets(bytes, options) : writeAfterQueue(bytes, options);
    lastWrite = write.then(releaseSlot, releaseSlot);
    return write;
  };
}
