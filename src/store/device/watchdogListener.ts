import { calculateSilenceTimeoutMs } from '@/domain/sessions/sessionTiming';

import { selectLiveSession } from '../sessions/sessionSelectors';
import type { StartListening } from '../storeTypes';
import { synchronizeDevice } from './synchronizeDevice';

/** A device need not send `battery` unasked, so a running session asks at least this often. */
const BATTERY_POLL_INTERVAL_MS = 5 * 60_000;

/** Sends `status` when the live session's next event is overdue. */
export function addWatchdogListener(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) =>
      selectLiveSession(state)?.id !== selectLiveSession(previous)?.id,
    async effect(
      _,
      { cancelActiveListeners, delay, dispatch, getState, extra: { deviceReadings } },
    ) {
      cancelActiveListeners();
      let sinceStatusMs = 0;
      let session = selectLiveSession(getState());
      while (session) {
        const readingCount = deviceReadings.getTotalCount();
        const timeoutMs = calculateSilenceTimeoutMs(session, Date.now());
        await delay(timeoutMs);
        sinceStatusMs += timeoutMs;
        const isSilent =
          selectLiveSession(getState())?.shotsTaken === session.shotsTaken &&
          deviceReadings.getTotalCount() === readingCount;
        if (isSilent || sinceStatusMs >= BATTERY_POLL_INTERVAL_MS) {
          sinceStatusMs = 0;
          await dispatch(synchronizeDevice());
        }
        session = selectLiveSession(getState());
      }
    },
  });
}
