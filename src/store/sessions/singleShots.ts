import { createConfig } from '@/domain/modes/modes';
import type { Session } from '@/domain/sessions/session';

import type { RootState } from '../rootReducer';
import type { AppThunk } from '../storeTypes';
import { configureOutput, countShot } from './appDrivenCommands';
import { beginSession, endSession } from './sessionLifecycle';
import {
  selectActiveSessions,
  selectDeviceSession,
  selectIsSessionConnected,
} from './sessionSelectors';
import { sessionUpdated } from './sessionsSlice';

function selectSingleShotRun(state: RootState): Session | undefined {
  const session = selectDeviceSession(state);
  return session?.kind === 'singleShots' ? session : undefined;
}

function beginSingleShotRun(): AppThunk<Session | null> {
  return (dispatch) => {
    const session = dispatch(beginSession({ kind: 'singleShots', config: createConfig('single') }));
    if (session === null) return null;
    dispatch(configureOutput(session));
    dispatch(sessionUpdated({ id: session.id, state: 'running' }));
    return session;
  };
}

/** Fires one shot in the current run, or in a new one. Resolves to true if the device confirmed. */
export function fireSingleShot(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { link }) => {
    const session = selectSingleShotRun(getState()) ?? dispatch(beginSingleShotRun());
    if (session === null || !selectIsSessionConnected(getState(), session.id)) return false;
    const isConfirmed = await link.send({ op: 'fire' });
    if (isConfirmed) dispatch(countShot(session.id));
    return isConfirmed;
  };
}

/** Ends the current run of each device, which becomes one History entry. */
export function endSingleShotRun(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, kind, confirmedAt } of selectActiveSessions(getState())) {
      if (kind === 'singleShots') dispatch(endSession(id, 'completed', confirmedAt));
    }
  };
}
