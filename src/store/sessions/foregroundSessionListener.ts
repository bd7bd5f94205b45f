import type { StartListening } from '../storeTypes';
import { endSession } from './sessionLifecycle';
import { selectIsSessionConnected } from './sessionSelectors';
import { sessionStarted } from './sessionsSlice';

/** A sweep or a calibration needs the connection and running timers, and ends without either. */
export function addForegroundSessionListener(startListening: StartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect({ payload: { id, kind } }, { condition, dispatch, extra: { appLifecycle } }) {
      if (kind !== 'sweep' && kind !== 'calibration') return;
      const unsubscribe = appLifecycle.onForegroundChange((isForeground) => {
        if (!isForeground) dispatch(endSession(id, 'interrupted'));
      });
      // Also true once the session has ended for another reason, which `endSession` keeps.
      await condition((_, state) => !selectIsSessionConnected(state, id));
      unsubscribe();
      dispatch(endSession(id, 'disconnected'));
    },
  });
}
