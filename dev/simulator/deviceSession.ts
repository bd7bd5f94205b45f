import type { PlannedShot } from '@/domain/modes/sessionPlan';
import type { DeviceEvent } from '@/domain/protocol/events';

import { createBoundedLog } from './boundedLog';
import { type SessionClock, startSessionClock } from './sessionClock';
import type { SnapshotStore } from './snapshotStore';

/** The clock and the outputs that a mode drives. */
export interface DeviceSession {
  clock: SessionClock;
  /** Moves from `armed` to `running`; does nothing in any other state. */
  enterRunning: () => void;
  holdHalfPress: () => void;
  /** `exposureMs` is 0 for a pulse, and Infinity to hold the shutter until the session ends. */
  scheduleShot: (shot: PlannedShot, onExposureEnd?: () => void) => void;
  /** Ends the session and sends `done`. */
  finish: () => void;
  /** Stops the clock and releases every output, without sending an event. */
  end: (state: 'idle' | 'done' | 'stopped' | 'error') => void;
  /** The `exposureMs` of an unfinished or interrupted exposure is the time that it has lasted. */
  getShots: () => PlannedShot[];
}

export function createDeviceSession(
  store: SnapshotStore,
  sendEvents: (events: DeviceEvent[]) => void,
): DeviceSession {
  const clock = startSessionClock();
  const shots = createBoundedLog<PlannedShot>();

  function takeShot({ startMs, exposureMs }: PlannedShot, onExposureEnd?: () => void): void {
    session.enterRunning();
    const shotCount = store.getSnapshot().shotCount + 1;
    shots.add({ startMs, exposureMs });
    store.update({ shotCount, isShutterOpen: exposureMs > 0 });
    sendEvents([{ ev: 'shot', n: shotCount }]);

    if (exposureMs === 0) {
      onExposureEnd?.();
    } else if (exposureMs !== Infinity) {
      clock.scheduleAt(startMs + exposureMs, () => {
        store.update({ isShutterOpen: false });
        onExposureEnd?.();
      });
    }
  }

  const session: DeviceSession = {
    clock,
    enterRunning() {
      if (store.getSnapshot().state !== 'armed') return;
      store.update({ state: 'running' });
      sendEvents([{ ev: 'state', s: 'running' }]);
    },
    holdHalfPress: () => store.update({ isHalfPressed: true }),
    scheduleShot: (shot, onExposureEnd) =>
      clock.scheduleAt(shot.startMs, () => takeShot(shot, onExposureEnd)),
    finish() {
      session.end('done');
      sendEvents([{ ev: 'state', s: 'done' }]);
    },
    end(state) {
      clock.stop();
      store.update({ state, isShutterOpen: false, isHalfPressed: false });
    },
    getShots: () =>
      shots.getEntries().map(({ startMs, exposureMs }) => ({
        startMs,
        exposureMs: Math.min(exposureMs, clock.getElapsedMs() - startMs),
      })),
  };
  return session;
}
