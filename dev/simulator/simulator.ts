import type { DeviceEvent } from '@/domain/protocol/events';
import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { NearbyDevice } from '@/services/link/bleTransport';

import { createBoundedLog } from './boundedLog';
import { createFirmware, type Firmware } from './firmware';
import { parseCommand, type ReceivedCommand } from './parseCommand';
import { createRadio, type Radio } from './radio';
import { createSnapshotStore, type SnapshotStore } from './snapshotStore';

export interface SimulatorOptions extends NearbyDevice {
  /** The device ignores `configure` and sends no `info`. */
  isBaseProtocol?: boolean;
}

export interface Simulator extends NearbyDevice, Radio {
  setInRange: (isInRange: boolean) => void;
  setValveConnected: (isValveConnected: boolean) => void;
  /** Takes an integer. 0 powers the device off, and a higher value then powers it on, idle. */
  setBatteryPct: (batteryPct: number) => void;
  /** A silent device stays connected, shoots and executes commands, but sends nothing. */
  setSilent: (isSilent: boolean) => void;
  /** Drops the connection and returns to `idle`. */
  restart: () => void;
  /** The next `op` command is executed without its reply. Later events are still sent. */
  dropNextReply: (op: ReceivedCommand['op']) => void;
  triggerSensor: Firmware['triggerSensor'];
  startFromOtherPhone: Firmware['startFromOtherPhone'];

  getSnapshot: SnapshotStore['getSnapshot'];
  subscribe: SnapshotStore['subscribe'];
  /** The latest complete lines, as received but without the newline. */
  getReceivedLines: () => string[];
  /** `listener` is called before the command is executed. */
  onCommand: (listener: (command: ReceivedCommand) => void) => Unsubscribe;
  getShots: Firmware['getShots'];
  getFireCount: () => number;
}

/** Simulates one device at the level of BLE packets. */
export function createSimulator({
  isBaseProtocol = false,
  ...device
}: SimulatorOptions): Simulator {
  const store = createSnapshotStore();
  const radio = createRadio(store, receiveLine);
  const firmware = createFirmware(store, sendEvents, isBaseProtocol);
  const receivedLines = createBoundedLog<string>();
  const commands = createEmitter<ReceivedCommand>();
  const opsWithDroppedReply = new Set<ReceivedCommand['op']>();
  const textEncoder = new TextEncoder();

  function sendEvents(events: DeviceEvent[]): void {
    const lines = events.map((event) => `${JSON.stringify(event)}\n`);
    radio.sendRawBytes(textEncoder.encode(lines.join('')));
  }

  function receiveLine(line: string): void {
    receivedLines.add(line);
    const command = parseCommand(line);
    if (!command) return;
    commands.emit(command);
    const reply = firmware.executeCommand(command);
    const isReplyDropped = opsWithDroppedReply.delete(command.op);
    if (!isReplyDropped) sendEvents(reply);
  }

  return {
    ...device,
    ...radio,
    setInRange(isInRange) {
      store.update({ isInRange });
      if (!isInRange) radio.dropConnection();
    },
    setValveConnected: (isValveConnected) => store.update({ isValveConnected }),
    setBatteryPct(batteryPct) {
      const previousPct = store.getSnapshot().batteryPct;
      if (batteryPct === previousPct) return;
      if (previousPct === 0) firmware.reset();
      store.update({ batteryPct });
      sendEvents([{ ev: 'battery', pct: batteryPct }]);
      if (batteryPct === 0) {
        firmware.failSession('LOW_BATTERY');
        radio.dropConnection();
      }
    },
    setSilent: (isSilent) => store.update({ isSilent }),
    restart() {
      firmware.reset();
      radio.dropConnection();
    },
    dropNextReply(op) {
      opsWithDroppedReply.add(op);
    },
    triggerSensor: firmware.triggerSensor,
    startFromOtherPhone: firmware.startFromOtherPhone,

    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    getReceivedLines: receivedLines.getEntries,
    onCommand: commands.subscribe,
    getShots: firmware.getShots,
    getFireCount: () => store.getSnapshot().fireCount,
  };
}
