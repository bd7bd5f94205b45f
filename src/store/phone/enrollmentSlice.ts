import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PhraseRefusalReason } from '@/domain/detectors/wakeWord/phraseRecorder';
import type { PhraseTemplate } from '@/domain/detectors/wakeWord/phraseTemplate';

export const RECORDING_COUNT = 3;

export type EnrollmentProblem = PhraseRefusalReason | 'differentPhrase' | 'interrupted';

interface EnrollmentSliceState {
  /** The accepted recordings. The stored phrase is replaced only once there are RECORDING_COUNT. */
  templates: PhraseTemplate[];
  isListening: boolean;
  problem: EnrollmentProblem | null;
}

const initialState: EnrollmentSliceState = { templates: [], isListening: false, problem: null };

export const enrollmentSlice = createSlice({
  name: 'enrollment',
  initialState,
  reducers: {
    listeningStarted(state) {
      state.isListening = true;
      state.problem = null;
    },
    recordingAccepted(state, { payload: template }: PayloadAction<PhraseTemplate>) {
      state.templates.push(template);
      state.isListening = state.templates.length < RECORDING_COUNT;
    },
    recordingFailed(state, { payload: problem }: PayloadAction<EnrollmentProblem>) {
      state.isListening = false;
      state.problem = problem;
    },
    enrollmentReset: () => initialState,
  },
});

export const { listeningStarted, recordingAccepted, recordingFailed, enrollmentReset } =
  enrollmentSlice.actions;
