import { createSelector } from '@reduxjs/toolkit';

import type { DocumentName, Documents } from '@/services/storage/storage';

import type { RootState } from '../rootReducer';
import type { AppThunk, StartListening } from '../storeTypes';
import {
  documentsLoaded,
  historyLoaded,
  loadProblemFound,
  saveFailed,
  saveRecovered,
} from './storageSlice';

const DOCUMENT_NAMES: DocumentName[] = ['settings', 'presets', 'calculators', 'devices', 'history'];

/** Each selector returns the same object for as long as its document is unchanged. */
const DOCUMENT_SELECTORS: { [Name in DocumentName]: (state: RootState) => Documents[Name] } = {
  settings: (state) => state.settings,
  presets: (state) => state.presets,
  calculators: (state) => state.calculators,
  history: (state) => state.history,
  devices: createSelector(
    [
      (state: RootState) => state.device.devices,
      (state: RootState) => state.sessions,
      (state: RootState) => state.device.selectedDeviceId,
    ],
    (devices, sessions, selectedDeviceId) => ({ devices, sessions, selectedDeviceId }),
  ),
};

function loadDocument<Name extends DocumentName>(name: Name): AppThunk<Promise<Documents[Name]>> {
  return async (dispatch, _, { storage }) => {
    const { data, problem } = await storage[name].load();
    if (problem) dispatch(loadProblemFound({ name, problem }));
    return data;
  };
}

export function loadDocuments(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [settings, presets, calculators, devices] = await Promise.all([
      dispatch(loadDocument('settings')),
      dispatch(loadDocument('presets')),
      dispatch(loadDocument('calculators')),
      dispatch(loadDocument('devices')),
    ]);
    dispatch(documentsLoaded({ settings, presets, calculators, devices }));
  };
}

export function loadHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().storage.isHistoryLoaded) return;
    const history = await dispatch(loadDocument('history'));
    // A concurrent call may have finished first, and History may have gained entries since.
    if (!getState().storage.isHistoryLoaded) dispatch(historyLoaded(history));
  };
}

/** Resolves to true once the document's current state is on disk. A failure is shown to the user. */
export function saveDocument<Name extends DocumentName>(name: Name): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage, crashReporter }) => {
    const hasFailedBefore = (): boolean => getState().storage.unsavedNames.includes(name);
    try {
      await storage[name].save(DOCUMENT_SELECTORS[name](getState()));
    } catch (error) {
      if (!hasFailedBefore()) {
        dispatch(saveFailed(name));
        crashReporter.captureError(error);
      }
      return false;
    }
    if (hasFailedBefore()) dispatch(saveRecovered(name));
    return true;
  };
}

/** Saves on every change. There is no debounce, because timers stop in the background. */
export function addPersistenceListeners(startListening: StartListening): void {
  for (const name of DOCUMENT_NAMES) {
    const selectDocument = DOCUMENT_SELECTORS[name];
    startListening({
      predicate(_, state, previous) {
        const wasLoaded =
          name === 'history' ? previous.storage.isHistoryLoaded : previous.storage.isLoaded;
        return wasLoaded && selectDocument(state) !== selectDocument(previous);
      },
      effect: (_, { dispatch }) => void dispatch(saveDocument(name)),
    });
  }
}
