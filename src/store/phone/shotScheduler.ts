import { createRearmGate, type RearmGate } from '@/domain/detectors/rearmGate';
import type { PhoneConfig } from '@/domain/modes/phoneConfig';
import { convertToMs } from '@/domain/time';

import { countShot } from '../sessions/appDrivenCommands';
import { selectIsSessionConnected } from '../sessions/sessionSelectors';
import { sessionUpdated } from '../sessions/sessionsSlice';
import type { AppThunk } from '../storeTypes';
import { phoneUpdated } from './phoneSlice';
import { takePhoto } from './photos';
import { startCountdown } from './startCountdown';

/**
 * Returns the function that takes each sample's result and applies the arming delay, the countdown
 * and the re-arm time. The delay counts from the first sample, because a sensor can be slow to start.
 */
export function createShotScheduler(
  id: string,
  { params }: PhoneConfig,
): AppThunk<(isDetected: boolean) => void> {
  return (dispatch, getState, { link }) => {
    const rearmMs = convertToMs(params.rearmS);
    const countdownS = 'countdownS' in params ? params.countdownS : 0;
    /** Null until armed, and during a countdown. */
    let gate: RearmGate | null = null;
    let isFirstSample = true;

    function openGateAfter(delayMs: number): void {
      gate = createRearmGate(performance.now() + delayMs, rearmMs);
    }

    /** Not a thunk: nothing may be dispatched between the detection and the write. */
    async function fireDevice(): Promise<void> {
      if (!selectIsSessionConnected(getState(), id)) return;
      const isConfirmed = await link.send({ op: 'fire' });
      if (isConfirmed) dispatch(countShot(id));
      dispatch(phoneUpdated({ shotProblem: isConfirmed ? null : 'fireUnconfirmed' }));
    }

    function takeShot(): void {
      if (params.output === 'trigger') void fireDevice();
      else void dispatch(takePhoto(() => dispatch(countShot(id))));
    }

    function scheduleShot(): void {
      if (countdownS === 0) return takeShot();
      gate = null;
      dispatch(
        startCountdown('shot', countdownS, () => {
          takeShot();
          openGateAfter(rearmMs);
        }),
      );
    }

    function finishArming(): void {
      openGateAfter(0);
      dispatch(sessionUpdated({ id, state: 'running' }));
    }

    return (isDetected) => {
      if (isDetected && gate?.acceptDetection(performance.now())) scheduleShot();
      if (isFirstSample) dispatch(startCountdown('arming', params.armingDelayS, finishArming));
      isFirstSample = false;
    };
  };
}
