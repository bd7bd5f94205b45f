import { shallowEqual } from 'react-redux';

import type { CrashTags } from '@/services/crashReporter';

import { selectSelectedDevice } from './device/deviceSelectors';
import type { RootState } from './rootReducer';
import { selectActiveSessions } from './sessions/sessionSelectors';
import type { StartListening } from './storeTypes';

function selectCrashTags(state: RootState): CrashTags {
  return {
    mode: selectActiveSessions(state).at(-1)?.config.mode ?? 'none',
    firmware: selectSelectedDevice(state)?.firmware ?? 'unknown',
    connectionState: state.device.connection.status,
  };
}

export function addCrashReportingListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) =>
      state.settings.crashReporting !== previous.settings.crashReporting,
    effect: (_, { getState, extra }) =>
      extra.crashReporter.setEnabled(getState().settings.crashReporting),
  });

  startListening({
    predicate: (_, state, previous) =>
      state.settings.crashReporting !== previous.settings.crashReporting ||
      !shallowEqual(selectCrashTags(state), selectCrashTags(previous)),
    effect: (_, { getState, extra }) => extra.crashReporter.setTags(selectCrashTags(getState())),
  });

  startListening({
    predicate: (_, state, previous) =>
      state.device.connection.status !== previous.device.connection.status,
    effect: (_, { getState, extra }) =>
      extra.crashReporter.addBreadcrumb('connection', getState().device.connection.status),
  });

  startListening({
    predicate: (_, state, previous) => state.sessions !== previous.sessions,
    effect(_, { getState, getOriginalState, extra }) {
      for (const { id, config, state } of getState().sessions) {
        const previous = getOriginalState().sessions.find((session) => session.id === id);
        if (previous?.state !== state)
          extra.crashReporter.addBreadcrumb('session', `${config.mode} ${state}`);
      }
    },
  });
}
