import { z } from 'zod';

import { type DeviceState, isActiveState } from '@/domain/protocol/events';
import type { Simulator } from '@dev/simulator/simulator';

/** The longest wait in the write queue, plus the longest write latency of any step. */
const MAX_FIRE_AGE_MS = 1500 + 300;

const taggedParamsSchema = z.object({ startTag: z.number() });

/** One session as the device ran it. */
export interface DeviceRun {
  /** Identifies the `start` command. Null if another phone sent it. */
  startTag: number | null;
  state: DeviceState;
  shotCount: number;
  /** False once a restart or a later run has discarded the result. */
  isRetained: boolean;
}

export type DeviceLog = ReturnType<typeof createDeviceLog>;

/** Records what really happens on a device, independently of what the app believes. */
export function createDeviceLog(simulator: Simulator) {
  const runs: DeviceRun[] = [];
  const receivedStartTags: number[] = [];
  /** The shots requested on the current connection that have not arrived or failed yet. */
  const pendingFires = new Set<{ requestedAtMs: number }>();
  let lateFireCount = 0;
  let wasConnected = simulator.getSnapshot().isConnected;
  let nextStartTag: number | null = null;

  simulator.onCommand((command) => {
    if (command.op === 'start') {
      nextStartTag = taggedParamsSchema.parse(command.params).startTag;
      receivedStartTags.push(nextStartTag);
    } else if (command.op === 'fire') {
      const [fire] = pendingFires;
      if (!fire || performance.now() - fire.requestedAtMs > MAX_FIRE_AGE_MS) lateFireCount++;
      if (fire) pendingFires.delete(fire);
    }
  });

  simulator.subscribe(() => {
    const { state, shotCount, isConnected } = simulator.getSnapshot();
    const run = runs.at(-1);
    if (isConnected && !wasConnected) pendingFires.clear();
    wasConnected = isConnected;
    if (run?.isRetained && isActiveState(run.state) && state !== 'idle') {
      Object.assign(run, { state, shotCount });
    } else if (state === 'idle' || state === 'armed') {
      if (run) run.isRetained = false;
      if (state === 'armed')
        runs.push({ startTag: nextStartTag, state, shotCount, isRetained: true });
    }
  });

  return {
    simulator,
    runs,
    receivedStartTags,
    getLateFireCount: () => lateFireCount,
    /** The next run is another phone's. */
    clearStartTag() {
      nextStartTag = null;
    },
    /** Expects a `fire` for as long as `request` is pending. */
    async trackFire(request: Promise<unknown>) {
      const fire = { requestedAtMs: performance.now() };
      pendingFires.add(fire);
      await request;
      pendingFires.delete(fire);
    },
  };
}
