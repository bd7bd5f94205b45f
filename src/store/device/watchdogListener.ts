import { calculateSilenceTimeoutMs } from '@/domain/sessions/sessionTiming';

import { selectLiveSession } from '../sessions/sessionSelectors';
import type { StartListening } from '../storeTypes';
import { selectIsConnected } from './deviceSelectors';
import { synchronizeDevice } from './synchronizeDevice';

/** A device need not send `battery` unasked, and nothing else reveals the loss of an unplanned event. */
const POLL_INTERVAL_MS = 60_000;

/** Sends `status` when the live session's next event is overdue, and otherwise at an interval. */
export function addWatchdogListener(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) =>
      selectIsConnected(state) !== selectIsConnected(previous) ||
      selectLiveSession(state)?.id !== selectLiveSession(previous)?.id,
    async effect(
      _,
      { cancelActiveListeners, delay, dispatch, getState, extra: { deviceReadings } },
    ) {
      cancelActiveListeners();
      let sinceStatusMs = 0;
      while (selectIsConnected(getState())) {
        const session = selectLiveSession(getState());
        const readingCount = deviceReadings.getTotalCount();
        const timeoutMs = session
          ? calculateSilenceTimeoutMs(session, Date.now())
          : POLL_INTERVAL_MS;
        await delay(timeoutMs);
        sinceStatusMs += timeoutMs;
        const isSilent =
          selectLiveSession(getState())?.shotsTaken === session?.shotsTaken &&
          deviceReadings.getTotalCount() === readingCount;
        if (isSilent || sinceStatusMs >= POLL_INTERVAL_MS) {
          sinceStatusMs = 0;
          await dispatch(synchronizeDevice());
        }
      }
    },
  });
}
