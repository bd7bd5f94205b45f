import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DocumentProblem } from '@/services/storage/parseDocument';
import type { DocumentName, Documents } from '@/services/storage/storage';

export interface LoadProblem {
  name: DocumentName;
  problem: DocumentProblem;
}

interface StorageState {
  /** Every document but History, which loads after the first screen has appeared. */
  isLoaded: boolean;
  isHistoryLoaded: boolean;
  loadProblems: LoadProblem[];
  /** The documents whose latest save failed. */
  unsavedNames: DocumentName[];
}

const initialState: StorageState = {
  isLoaded: false,
  isHistoryLoaded: false,
  loadProblems: [],
  unsavedNames: [],
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    documentsLoaded(state, _: PayloadAction<Omit<Documents, 'history'>>) {
      state.isLoaded = true;
    },
    historyLoaded(state, _: PayloadAction<Documents['history']>) {
      state.isHistoryLoaded = true;
    },
    loadProblemFound(state, { payload }: PayloadAction<LoadProblem>) {
      state.loadProblems.push(payload);
    },
    loadProblemDismissed(state, { payload }: PayloadAction<DocumentName>) {
      state.loadProblems = state.loadProblems.filter(({ name }) => name !== payload);
    },
    saveFailed(state, { payload }: PayloadAction<DocumentName>) {
      state.unsavedNames.push(payload);
    },
    saveRecovered(state, { payload }: PayloadAction<DocumentName>) {
      state.unsavedNames = state.unsavedNames.filter((name) => name !== payload);
    },
  },
});

export const {
  documentsLoaded,
  historyLoaded,
  loadProblemFound,
  loadProblemDismissed,
  saveFailed,
  saveRecovered,
} = storageSlice.actions;
