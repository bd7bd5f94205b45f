import type { AppThunk } from '../storeTypes';
import { type Countdown, countdownCleared, phoneUpdated } from './phoneSlice';

/** Calls `onEnd` after `durationS` whole seconds, unless the countdown is cleared or replaced. */
export function startCountdown(
  purpose: Countdown['purpose'],
  durationS: number,
  onEnd: () => void,
): AppThunk {
  return (dispatch, getState, { createId }) => {
    const id = createId();

    function countFrom(remainingS: number): void {
      if (remainingS === 0) {
        onEnd();
        dispatch(countdownCleared());
        return;
      }
      dispatch(phoneUpdated({ countdown: { id, purpose, remainingS } }));
      setTimeout(() => {
        if (getState().phone.countdown?.id === id) countFrom(remainingS - 1);
      }, 1000);
    }

    countFrom(durationS);
  };
}
