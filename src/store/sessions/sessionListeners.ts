import { isAnyOf } from '@reduxjs/toolkit';

import { getEndState } from '@/domain/sessions/session';

import { selectSelectedDevice } from '../device/deviceSelectors';
import { synchronizeDevice } from '../device/synchronizeDevice';
import type { RootState } from '../rootReducer';
import { historyLoaded } from '../storage/storageSlice';
import type { StartListening } from '../storeTypes';
import { archiveEndedSessions } from './archiveEndedSessions';
import { selectActiveSessions } from './sessionSelectors';
import { sessionEnded, sessionStarted } from './sessionsSlice';

/** A phone sensor would take the vibration for an event. */
function selectIsPhoneModeActive(state: RootState): boolean {
  return selectActiveSessions(state).some(({ kind }) => kind === 'phone');
}

/** What follows the start or end of any session: History, device cleanup and haptics. */
export function addSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionEnded, historyLoaded),
    effect: (_, { dispatch }) => dispatch(archiveEndedSessions()),
  });

  startListening({
    actionCreator: sessionEnded,
    async effect({ payload }, { dispatch, getState }) {
      if (selectSelectedDevice(getState())?.cleanupSessionId === payload.id)
        await dispatch(synchronizeDevice());
    },
  });

  startListening({
    actionCreator: sessionStarted,
    effect(_, { getOriginalState, extra: { haptics } }) {
      if (!selectIsPhoneModeActive(getOriginalState())) haptics.playFeedback('start');
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect({ payload }, { getState, extra: { haptics } }) {
      if (selectIsPhoneModeActive(getState())) return;
      haptics.playFeedback(getEndState(payload.endReason) === 'error' ? 'error' : 'stop');
    },
  });
}
