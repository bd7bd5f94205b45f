import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AmbientRange } from '@/domain/calibration/calibration';
import type { SessionOutcome } from '@/domain/sessions/session';

import { sessionEnded, sessionStarted, sessionUpdated } from '../sessions/sessionsSlice';

interface CalibrationState extends SessionOutcome {
  sessionId: string | null;
  /** Null until a measurement has finished. */
  ambientRange: AmbientRange | null;
}

const initialState: CalibrationState = {
  sessionId: null,
  ambientRange: null,
  endReason: null,
  errorCode: null,
};

/** The latest calibration. Its outcome is kept here because it has no History entry. */
export const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {
    measurementStarted(state) {
      state.ambientRange = null;
    },
    measurementFinished(state, { payload }: PayloadAction<AmbientRange>) {
      state.ambientRange = payload;
    },
    calibrationClosed: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { id, kind } }) =>
        kind === 'calibration' ? { ...initialState, sessionId: id } : state,
      )
      .addCase(sessionUpdated, (state, { payload: { id, errorCode } }) => {
        if (id === state.sessionId && errorCode !== undefined) state.errorCode = errorCode;
      })
      .addCase(sessionEnded, (state, { payload: { id, endReason } }) => {
        if (id === state.sessionId) state.endReason = endReason;
      }),
  selectors: {
    selectActiveCalibrationId: ({ sessionId, endReason }) =>
      endReason === null ? sessionId : null,
  },
});

export const { measurementStarted, measurementFinished, calibrationClosed } =
  calibrationSlice.actions;
export const { selectActiveCalibrationId } = calibrationSlice.selectors;
