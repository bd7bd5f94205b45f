import type { IrBrand, OutputMethod } from '@/domain/device';
import type { OutputTarget } from '@/domain/modes/defineMode';
import type { Mode } from '@/domain/modes/modes';
import type { DeviceState } from '@/domain/protocol/events';
import { createEmitter, type Unsubscribe } from '@/services/emitter';

interface SimulatorSnapshot {
  state: DeviceState;
  /** `mode`, `shotCount` and `sessionId` describe the active session, or else the last one. */
  mode: Mode | null;
  shotCount: number;
  sessionId: string | null;
  isShutterOpen: boolean;
  isHalfPressed: boolean;
  outputMethod: OutputMethod;
  irBrand: IrBrand;
  outputTarget: OutputTarget;
  /** The number of `fire` commands executed since the simulator was created. */
  fireCount: number;
  /** At 0 the device is powered off. */
  batteryPct: number;
  isInRange: boolean;
  isValveConnected: boolean;
  isConnected: boolean;
  isSilent: boolean;
}

export interface SnapshotStore {
  /** Returns the same object until the next update. */
  getSnapshot: () => SimulatorSnapshot;
  subscribe: (listener: () => void) => Unsubscribe;
  update: (changes: Partial<SimulatorSnapshot>) => void;
}

const INITIAL_SNAPSHOT: SimulatorSnapshot = {
  state: 'idle',
  mode: null,
  shotCount: 0,
  sessionId: null,
  isShutterOpen: false,
  isHalfPressed: false,
  outputMethod: 'cable',
  irBrand: 'canon',
  outputTarget: 'shutter',
  fireCount: 0,
  batteryPct: 82,
  isInRange: true,
  isValveConnected: true,
  isConnected: false,
  isSilent: false,
};

export function createSnapshotStore(): SnapshotStore {
  const updates = createEmitter();
  let snapshot = INITIAL_SNAPSHOT;
  return {
    getSnapshot: () => snapshot,
    subscribe: updates.subscribe,
    update(changes) {
      snapshot = { ...snapshot, ...changes };
      updates.emit();
    },
  };
}
