import type { ForkedTaskAPI } from '@reduxjs/toolkit';

import {
  createFrameStartTracker,
  type FrameStartTracker,
} from '@/domain/droplet/frameStartTracker';
import { countFrames, getFrameDelayMs, type SweepPlan } from '@/domain/droplet/sweep';
import type { Session } from '@/domain/sessions/session';
import { convertToMs } from '@/domain/time';

import { countShot } from '../sessions/appDrivenCommands';
import { endSession } from '../sessions/sessionLifecycle';
import { selectActiveSessionById } from '../sessions/sessionSelectors';
import { sessionStarted, sessionUpdated } from '../sessions/sessionsSlice';
import type { AppThunk, StartListening } from '../storeTypes';
import { shootFrame } from './shootFrame';

/** Shoots the frames in order, and ends the session after the last one or the first that fails. */
function shootFrames(
  session: Session,
  plan: SweepPlan,
  startTracker: FrameStartTracker,
  task: ForkedTaskAPI,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { id } = session;
    function setStartedFrameCount(startedFrameCount: number): void {
      dispatch(sessionUpdated({ id, state: 'running', sweep: { plan, startedFrameCount } }));
    }

    for (let frameNumber = 1; frameNumber <= countFrames(plan); frameNumber++) {
      if (frameNumber > 1) await task.delay(convertToMs(plan.settlingTimeS));
      setStartedFrameCount(frameNumber);
      const delayMs = getFrameDelayMs(plan, frameNumber);
      const { shot, endReason } = await dispatch(shootFrame(session, delayMs, startTracker, task));
      if (shot === 'taken') dispatch(countShot(id));
      if (shot === 'notTaken') setStartedFrameCount(frameNumber - 1);
      if (endReason !== null) return dispatch(endSession(id, endReason));
    }
    dispatch(endSession(id, 'completed'));
  };
}

/** Runs each sweep until its session ends. The screen stays on, because a sweep needs timers. */
export function addSweepListener(startListening: StartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect({ payload: session }, { condition, dispatch, fork, extra: { link, keepAwake } }) {
      const plan = session.sweep?.plan;
      if (plan === undefined) return;
      const releaseLock = keepAwake.acquireLock();
      const startTracker = createFrameStartTracker();
      const unsubscribe = link.onEvent(startTracker.addEvent);
      const runner = fork((task) => dispatch(shootFrames(session, plan, startTracker, task)));

      await condition((_, state) => selectActiveSessionById(state, session.id) === undefined);
      runner.cancel();
      unsubscribe();
      releaseLock();
      const result = await runner.result;
      if (result.status === 'rejected') throw result.error;
    },
  });
}
