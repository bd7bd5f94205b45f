import type { DeviceEvent } from '@/domain/protocol/events';

import { createEmitter, type Unsubscribe } from '../emitter';
import type { BleTransport, ConnectOptions } from './bleTransport';
import type { LinkError } from './linkError';
import { openTriggerConnection, type TriggerConnection } from './triggerConnection';

/** Commands and events for the one connected device. Nothing is queued while there is none. */
export interface TriggerLink
  extends
    Pick<BleTransport, 'onBluetoothState' | 'scan'>,
    Pick<TriggerConnection, 'send' | 'runExchange' | 'setHighPriority'> {
  connect(deviceId: string, options: ConnectOptions): Promise<Pick<TriggerConnection, 'closed'>>;
  /** Every valid event in order, replies included. */
  onEvent(listener: (event: DeviceEvent) => void): Unsubscribe;
  /** A dropped line, or the failure that closed a connection. */
  onError(listener: (error: LinkError) => void): Unsubscribe;
}

export function createTriggerLink(transport: BleTransport): TriggerLink {
  const events = createEmitter<DeviceEvent>();
  const errors = createEmitter<LinkError>();
  let connection: TriggerConnection | null = null;

  return {
    onBluetoothState: (listener) => transport.onBluetoothState(listener),
    scan: (listener) => transport.scan(listener),
    async connect(deviceId, options) {
      const listener = { onEvent: events.emit, onError: errors.emit };
      connection = await openTriggerConnection(transport, deviceId, options, listener);
      return connection;
    },
    send: (command) => connection?.send(command) ?? Promise.resolve(false),
    runExchange: (run) => connection?.runExchange(run) ?? Promise.resolve(null),
    setHighPriority: (isHigh) => connection?.setHighPriority(isHigh),
    onEvent: events.subscribe,
    onError: errors.subscribe,
  };
}
