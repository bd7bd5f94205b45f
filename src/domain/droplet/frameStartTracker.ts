import { type DeviceEvent, isActiveState } from '../protocol/events';
import { createStatusTracker } from '../protocol/statusTracker';

type StartOutcome = 'unknown' | 'started' | 'refused';

export interface FrameStartTracker {
  addEvent: (event: DeviceEvent) => void;
  /** Call before each frame's `start`. */
  resetOutcome: () => void;
  getOutcome: () => StartOutcome;
}

/**
 * Tells from the events whether the device accepted a frame's `start`, even if `armed` is lost.
 * A `done` in a `status` reply proves nothing, because the previous frame left the same result.
 */
export function createFrameStartTracker(): FrameStartTracker {
  const statusTracker = createStatusTracker();
  let outcome: StartOutcome = 'unknown';
  return {
    addEvent(event) {
      const isStatusReply = statusTracker.addEvent(event) !== null;
      if (event.ev === 'error' && outcome === 'unknown') outcome = 'refused';
      if (event.ev !== 'state') return;
      if (isActiveState(event.s) || (event.s === 'done' && !isStatusReply)) outcome = 'started';
    },
    resetOutcome() {
      outcome = 'unknown';
    },
    getOutcome: () => outcome,
  };
}
