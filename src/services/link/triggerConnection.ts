import { Mutex } from 'async-mutex';

import { type Command, encodeCommand } from '@/domain/protocol/commands';
import { type DeviceEvent, parseEvent } from '@/domain/protocol/events';
import { createLineDecoder } from '@/domain/protocol/lineDecoder';

import type { BleTransport, ConnectOptions } from './bleTransport';
import { createReplyMatcher, type Exchange } from './exchange';
import { LinkError, type LinkErrorCode } from './linkError';
import { createWriteQueue } from './writeQueue';

/** A `fire` that waits longer behind other writes is dropped, because its moment has passed. */
const MAX_FIRE_WAIT_MS = 1500;

export interface TriggerConnection {
  /** Resolves with the cause when the connection closes. */
  closed: Promise<LinkErrorCode>;
  /** Sends a command that has no reply. Resolves to true if the device confirmed the write. */
  send(command: Command): Promise<boolean>;
  /** Runs after all earlier exchanges have ended. Resolves to null if the connection closes. */
  runExchange<Result>(run: (exchange: Exchange) => Promise<Result>): Promise<Result | null>;
  setHighPriority(isHigh: boolean): void;
}

interface EventListener {
  onEvent: (event: DeviceEvent) => void;
  onError: (error: LinkError) => void;
}

/** All state of the protocol is per connection, so no command or partial line outlives one. */
export async function openTriggerConnection(
  transport: BleTransport,
  deviceId: string,
  { waitsForDevice, signal: callerSignal }: ConnectOptions,
  { onEvent, onError }: EventListener,
): Promise<TriggerConnection> {
  const controller = new AbortController();
  const { signal } = controller;
  const closeConnection = (): void => controller.abort();
  let closeCause: LinkErrorCode = 'disconnected';
  callerSignal.addEventListener('abort', closeConnection);
  const closed = new Promise<LinkErrorCode>((resolve) => {
    signal.addEventListener('abort', () => {
      callerSignal.removeEventListener('abort', closeConnection);
      resolve(closeCause);
    });
  });

  /** Closes the connection for any failure but an expired `fire`, which wrote nothing. */
  function handleFailure(error: unknown): void {
    if (!(error instanceof LinkError)) throw error;
    if (signal.aborted || error.code === 'fireExpired') return;
    closeCause = error.code;
    closeConnection();
    onError(error);
  }

  async function sendCommand(command: Command, onLastPacket?: () => void): Promise<void> {
    const maxWaitMs = command.op === 'fire' ? MAX_FIRE_WAIT_MS : Infinity;
    try {
      await writeMessage(encodeCommand(command), { maxWaitMs, onLastPacket });
    } catch (error) {
      handleFailure(error);
      throw error;
    }
  }

  const replyMatcher = createReplyMatcher(sendCommand, signal);
  const onPacket = createLineDecoder({
    onLine(line) {
      const event = parseEvent(line);
      if (event === 'malformed') {
        onError(new LinkError('malformedLine', `dropped a malformed line, length=${line.length}`));
      } else if (event !== 'unknown') {
        replyMatcher.addEvent(event);
        onEvent(event);
      }
    },
    onOverflow: () => onError(new LinkError('oversizedLine', 'dropped a line over the size limit')),
  });

  const bleConnection = await transport
    .connect(deviceId, { waitsForDevice, signal }, { onPacket, onDisconnect: closeConnection })
    .catch((error: unknown) => {
      closeConnection();
      throw error;
    });
  const writeMessage = createWriteQueue(bleConnection, signal);
  const exchangeMutex = new Mutex();

  return {
    closed,
    send: (command) =>
      sendCommand(command).then(
        () => true,
        () => false,
      ),
    async runExchange(run) {
      try {
        return await exchangeMutex.runExclusive(() =>
          signal.aborted ? null : run(replyMatcher.exchange),
        );
      } catch (error) {
        handleFailure(error);
        return null;
      }
    },
    setHighPriority: (isHigh) => bleConnection.setHighPriority(isHigh),
  };
}
