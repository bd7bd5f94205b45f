import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Countdown {
  id: string;
  purpose: 'arming' | 'shot';
  remainingS: number;
}

export type ShotProblem = 'fireUnconfirmed' | 'captureFailed';

interface PhoneSliceState {
  /** The latest session of a phone mode. It may have ended. */
  sessionId: string | null;
  countdown: Countdown | null;
  /** Why the latest shot failed. */
  shotProblem: ShotProblem | null;
  lastPhotoUri: string | null;
  isRetryingSaves: boolean;
  selfieCountdownS: number;
  /** Whether the device's shots fire the selfie remote. Null until the user chooses. */
  followsDeviceShots: boolean | null;
}

const initialState: PhoneSliceState = {
  sessionId: null,
  countdown: null,
  shotProblem: null,
  lastPhotoUri: null,
  isRetryingSaves: false,
  selfieCountdownS: 3,
  followsDeviceShots: null,
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    phoneUpdated(state, { payload }: PayloadAction<Partial<PhoneSliceState>>) {
      Object.assign(state, payload);
    },
    countdownCleared(state) {
      state.countdown = null;
    },
    selfieOpened(state) {
      state.shotProblem = null;
      state.followsDeviceShots = null;
    },
  },
});

export const { phoneUpdated, countdownCleared, selfieOpened } = phoneSlice.actions;
export const resumeRequested = createAction('phone/resumeRequested');
