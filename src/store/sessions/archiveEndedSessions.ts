import { isSessionActive } from '@/domain/sessions/session';

import { historyEntriesUpserted } from '../historySlice';
import { saveDocument } from '../storage/persistence';
import type { AppThunk } from '../storeTypes';
import { sessionsArchived } from './sessionsSlice';

/**
 * Moves ended sessions to History. They leave the devices file only after the history file holds
 * them, so after a crash or a failed save the upsert is repeated and nothing is lost or doubled.
 */
export function archiveEndedSessions(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { storage, sessions: savedSessions } = getState();
    if (!storage.isHistoryLoaded || savedSessions.every(isSessionActive)) return;
    // Otherwise a crash could leave a session both ended in History and active in the devices file.
    await dispatch(saveDocument('devices'));
    const endedSessions = getState().sessions.filter(
      (session) => !isSessionActive(session) && savedSessions.includes(session),
    );
    dispatch(
      historyEntriesUpserted(endedSessions.filter(({ kind }) => kind !== 'calibration').reverse()),
    );
    if (await dispatch(saveDocument('history')))
      dispatch(sessionsArchived(endedSessions.map(({ id }) => id)));
  };
}
