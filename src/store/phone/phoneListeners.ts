import { createConfig } from '@/domain/modes/modes';
import { isActiveState } from '@/domain/protocol/events';
import type { Session } from '@/domain/sessions/session';

import type { RootState } from '../rootReducer';
import { configureOutput, startDeviceMode } from '../sessions/appDrivenCommands';
import type { AppThunk, StartListening } from '../storeTypes';
import { addEnrollmentListener } from './enrollment';
import { createPhoneRunner, type PhoneRunner } from './phoneRunner';
import { selectConnectedPhoneSession, selectPhoneSession } from './phoneSelectors';
import { resumeRequested } from './phoneSlice';
import { sessionUpdated } from '../sessions/sessionsSlice';

function addRunnerListeners(startListening: StartListening): void {
  let runner: PhoneRunner | undefined;

  startListening({
    predicate: (_, state, previous) =>
      selectPhoneSession(state)?.id !== selectPhoneSession(previous)?.id,
    effect(_, { dispatch, getState }) {
      runner?.releaseResources();
      const session = selectPhoneSession(getState());
      runner = session && dispatch(createPhoneRunner(session.id));
      runner?.startSensor();
    },
  });

  startListening({ actionCreator: resumeRequested, effect: () => runner?.startSensor() });

  startListening({
    actionCreator: sessionUpdated,
    effect({ payload: { id, config } }, { getState }) {
      const session = selectPhoneSession(getState());
      if (config && session?.id === id && session.state !== 'paused') runner?.armDetector();
    },
  });
}

function prepareDevice(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _, { link }) => {
    dispatch(configureOutput(session));
    const { mode, params } = session.config;
    if (mode !== 'phoneSound' || !params.preFocus) return;
    // Pre-focus outlasts a lost connection, though not a restart, and a second `start` is BUSY.
    const status = await link.runExchange((exchange) => exchange.requestStatus(false));
    if (status && !isActiveState(status.state))
      await dispatch(startDeviceMode(session, createConfig('focus')));
  };
}

/** High priority costs battery on both sides, and only a sound is brief enough to need it. */
function selectNeedsHighPriority(state: RootState): boolean {
  const session = selectConnectedPhoneSession(state);
  return session?.config.mode === 'phoneSound' && session.state !== 'paused';
}

/** Both apply at the start and after each reconnect. */
function addDeviceListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) =>
      selectNeedsHighPriority(state) !== selectNeedsHighPriority(previous),
    effect: (_, { getState, extra: { link } }) =>
      link.setHighPriority(selectNeedsHighPriority(getState())),
  });

  startListening({
    predicate: (_, state, previous) =>
      selectConnectedPhoneSession(state)?.id !== selectConnectedPhoneSession(previous)?.id,
    async effect(_, { dispatch, getState }) {
      const session = selectConnectedPhoneSession(getState());
      if (session) await dispatch(prepareDevice(session));
    },
  });
}

export function addPhoneListeners(startListening: StartListening): void {
  addRunnerListeners(startListening);
  addDeviceListeners(startListening);
  addEnrollmentListener(startListening);
}
