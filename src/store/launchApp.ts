import { subscribeToDevice } from './device/deviceEvents';
import { bluetoothStateChanged } from './device/deviceSlice';
import { synchronizeDevice } from './device/synchronizeDevice';
import { checkPermission } from './permissionThunks';
import { archiveEndedSessions } from './sessions/archiveEndedSessions';
import { endSession } from './sessions/sessionLifecycle';
import { selectActiveSessions } from './sessions/sessionSelectors';
import { loadDocuments, saveDocument } from './storage/persistence';
import type { AppThunk } from './storeTypes';

export function retryFailedSaves(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(getState().storage.unsavedNames.map((name) => dispatch(saveDocument(name))));
    await dispatch(archiveEndedSessions());
  };
}

/** Events, permissions and free space can all have changed while the app was away. */
function resumeApp(): AppThunk {
  return (dispatch, getState) => {
    void dispatch(synchronizeDevice());
    void dispatch(retryFailedSaves());
    getState().permissions.deniedNames.forEach((name) => void dispatch(checkPermission(name)));
  };
}

/** Loads the stored data, then subscribes to the services for the life of the process. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { link, appLifecycle }) => {
    await dispatch(loadDocuments());
    for (const session of selectActiveSessions(getState())) {
      if (session.kind !== 'device')
        dispatch(endSession(session.id, 'interrupted', session.confirmedAt));
    }
    if (getState().device.selectedDeviceId !== null) await dispatch(checkPermission('bluetooth'));
    dispatch(subscribeToDevice());
    link.onBluetoothState((state) => dispatch(bluetoothStateChanged(state)));
    appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) dispatch(resumeApp());
    });
  };
}
