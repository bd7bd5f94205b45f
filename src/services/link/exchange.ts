import type { Command } from '@/domain/protocol/commands';
import { type DeviceEvent, isActiveState } from '@/domain/protocol/events';
import {
  createStatusTracker,
  type DeviceStatus,
  type StatusReplyKind,
} from '@/domain/protocol/statusTracker';

import { LinkError } from './linkError';

const REPLY_TIMEOUT_MS = 3000;
const STATUS_ATTEMPT_COUNT = 3;

/** `errorCode` is null if no reply came. */
type StartResult =
  { isStarted: true; status: DeviceStatus } | { isStarted: false; errorCode: string | null };

/**
 * The commands that have a reply. Each rejects with a LinkError if the connection closes.
 * A returned status includes the events that followed the reply in the same packet.
 */
export interface Exchange {
  /** With `expectsInfo`, a reply without `info` is taken as incomplete. Retries, then rejects. */
  requestStatus(expectsInfo: boolean): Promise<DeviceStatus>;
  /** `commands` ends with `start`, and is sent once. */
  startMode(commands: Command[]): Promise<StartResult>;
  /** Resolves on the reply or on its timeout. */
  stopMode(): Promise<void>;
}

type ReplyPredicate = (event: DeviceEvent, replyKind: StatusReplyKind | null) => boolean;

interface ReplyMatcher {
  exchange: Exchange;
  addEvent(event: DeviceEvent): void;
}

/** Pairs one request at a time with its reply, for the connection that `signal` closes. */
export function createReplyMatcher(
  sendCommand: (command: Command, onLastPacket?: () => void) => Promise<void>,
  signal: AbortSignal,
): ReplyMatcher {
  const tracker = createStatusTracker();
  let pendingRequest: {
    isReply: ReplyPredicate;
    resolve: (reply: DeviceEvent | null) => void;
  } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isFirstStatus = true;

  function finishRequest(reply: DeviceEvent | null): void {
    clearTimeout(timer);
    pendingRequest?.resolve(reply);
    pendingRequest = null;
  }

  signal.addEventListener('abort', () => finishRequest(null));

  /** Resolves to null on a timeout. */
  async function sendRequest(
    commands: Command[],
    isReply: ReplyPredicate,
  ): Promise<DeviceEvent | null> {
    const reply = await new Promise<DeviceEvent | null>((resolve, reject) => {
      // The reply cannot precede the last packet, but it can precede that packet's confirmation.
      function expectReply(): void {
        pendingRequest = { isReply, resolve };
      }
      const writes = commands.map((command) =>
        sendCommand(command, command === commands.at(-1) ? expectReply : undefined),
      );
      Promise.all(writes).then(() => {
        if (pendingRequest?.resolve !== resolve) return;
        timer = setTimeout(() => finishRequest(null), REPLY_TIMEOUT_MS);
      }, reject);
    });
    if (signal.aborted) throw new LinkError('disconnected', 'connection closed during a request');
    return reply;
  }

  async function requestStatusWithRetries(expectsInfo: boolean): Promise<DeviceStatus> {
    for (let attemptIndex = 0; attemptIndex < STATUS_ATTEMPT_COUNT; attemptIndex++) {
      const reply = await sendRequest([{ op: 'status' }], (_, replyKind) =>
        expectsInfo ? replyKind === 'extended' : replyKind !== null,
      );
      if (reply) return tracker.getStatus();
    }
    throw new LinkError(
      'notAnswering',
      `status reply timed out ${STATUS_ATTEMPT_COUNT} times after timeoutMs=${REPLY_TIMEOUT_MS}`,
    );
  }

  const exchange: Exchange = {
    async requestStatus(expectsInfo) {
      const status = await requestStatusWithRetries(expectsInfo);
      // Notifications can begin partway through the first reply, which then lacks its `info`.
      const isPossiblyTruncated = isFirstStatus && status.info === null;
      isFirstStatus = false;
      return isPossiblyTruncated ? requestStatusWithRetries(expectsInfo) : status;
    },
    async startMode(commands) {
      const reply = await sendRequest(
        commands,
        (event, replyKind) =>
          event.ev === 'error' || (event.ev === 'state' && isActiveState(event.s) && !replyKind),
      );
      if (reply?.ev === 'state') return { isStarted: true, status: tracker.getStatus() };
      return { isStarted: false, errorCode: reply?.ev === 'error' ? reply.code : null };
    },
    async stopMode() {
      await sendRequest(
        [{ op: 'stop' }],
        (event) => event.ev === 'state' && !isActiveState(event.s),
      );
    },
  };

  return {
    exchange,
    addEvent(event) {
      const replyKind = tracker.addEvent(event);
      if (pendingRequest?.isReply(event, replyKind)) finishRequest(event);
    },
  };
}
