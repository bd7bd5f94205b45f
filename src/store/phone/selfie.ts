import { hasSensorReadings } from '@/domain/modes/sensorThreshold';
import { createNewShotFilter } from '@/domain/protocol/newShotFilter';

import { selectIsConnected } from '../device/deviceSelectors';
import type { RootState } from '../rootReducer';
import { selectLiveSession } from '../sessions/sessionSelectors';
import type { AppThunk } from '../storeTypes';
import { countdownCleared } from './phoneSlice';
import { takePhoto } from './photos';
import { startCountdown } from './startCountdown';

/** Unless the user chooses, the remote follows a sensor mode, but no timed or foreign session. */
export function selectFollowsDeviceShots(state: RootState): boolean {
  const session = selectLiveSession(state);
  const isSensorMode = session !== undefined && hasSensorReadings(session.config.mode);
  return selectIsConnected(state) && (state.phone.followsDeviceShots ?? isSensorMode);
}

/** Takes a photo after the selfie countdown. A request during the countdown is ignored. */
export function requestSelfie(): AppThunk {
  return (dispatch, getState) => {
    const { countdown, selfieCountdownS } = getState().phone;
    if (countdown) return;
    dispatch(startCountdown('shot', selfieCountdownS, () => void dispatch(takePhoto())));
  };
}

/** Keeps the screen on and follows the device's shots, until the returned function is called. */
export function startSelfieRemote(): AppThunk<() => void> {
  return (dispatch, getState, { link, keepAwake }) => {
    const isNewShot = createNewShotFilter();
    const releaseLock = keepAwake.acquireLock();
    const unsubscribe = link.onEvent((event) => {
      if (isNewShot(event, performance.now()) && selectFollowsDeviceShots(getState()))
        dispatch(requestSelfie());
    });
    return () => {
      unsubscribe();
      releaseLock();
      dispatch(countdownCleared());
    };
  };
}
