import { createConfig, type ModeConfig } from '@/domain/modes/modes';
import { deviceDeselected, deviceSelected } from '@/store/device/deviceSlice';
import { startDeviceMode } from '@/store/sessions/appDrivenCommands';
import { beginSession } from '@/store/sessions/sessionLifecycle';
import { selectActiveSessions, selectDeviceSession } from '@/store/sessions/sessionSelectors';
import { endSingleShotRun, fireSingleShot } from '@/store/sessions/singleShots';
import { startSession } from '@/store/sessions/startSession';
import { abandonSession, stopForeignSession, stopSession } from '@/store/sessions/stopSession';
import type { AppThunk } from '@/store/storeTypes';
import type { Simulator } from '@dev/simulator/simulator';
import { STAR_TRAIL } from '@test/helpers/storeHarness';

import { getTargetLog, type Scenario, tagConfig } from './scenario';

const SHORT_TIMELAPSE = createConfig('timelapse', { startDelayS: 1, intervalS: 2, shots: 4 });
const LONG_TIMELAPSE = createConfig('timelapse', { intervalS: 7, shots: 999 });

function tapStart(scenario: Scenario, config: ModeConfig): void {
  const sessionId = scenario.app.store.dispatch(startSession(tagConfig(scenario, config)));
  if (sessionId !== null) scenario.startOwnerIds.push(sessionId);
}

/** Starts a device mode for the current sweep, or for a new one. */
function startAppDrivenMode(scenario: Scenario, config: ModeConfig): void {
  const { dispatch, getState } = scenario.app.store;
  const session =
    selectDeviceSession(getState()) ?? dispatch(beginSession({ kind: 'sweep', config }));
  if (session?.kind !== 'sweep') return;
  void dispatch(startDeviceMode(session, tagConfig(scenario, config)));
  scenario.startOwnerIds.push(session.id);
}

/** Ends the selected device's session, or else one on the other device. */
function endActiveSession({ app, stoppedIds }: Scenario, end: (id: string) => AppThunk): void {
  const state = app.store.getState();
  const session = selectDeviceSession(state) ?? selectActiveSessions(state)[0];
  if (session === undefined) return;
  stoppedIds.add(session.id);
  app.store.dispatch(end(session.id));
}

function selectDevice({ app }: Scenario, { id, name }: Simulator): void {
  app.store.dispatch(deviceSelected({ id, name }));
}

export const USER_ACTIONS: Record<string, (scenario: Scenario) => void> = {
  startShortTimelapse: (scenario) => tapStart(scenario, SHORT_TIMELAPSE),
  startLongTimelapse: (scenario) => tapStart(scenario, LONG_TIMELAPSE),
  startStarTrail: (scenario) => tapStart(scenario, STAR_TRAIL),
  startBurst: (scenario) => tapStart(scenario, createConfig('burst')),
  startLock: (scenario) => tapStart(scenario, createConfig('lock')),
  startDroplet: (scenario) => tapStart(scenario, createConfig('droplet')),
  startLaser: (scenario) => tapStart(scenario, createConfig('laser')),
  tapStartTwice(scenario) {
    tapStart(scenario, LONG_TIMELAPSE);
    tapStart(scenario, LONG_TIMELAPSE);
  },
  startPreFocus: (scenario) => startAppDrivenMode(scenario, createConfig('focus')),
  startSweepFrame: (scenario) => startAppDrivenMode(scenario, createConfig('droplet')),
  fireSingleShot(scenario) {
    void getTargetLog(scenario).trackFire(scenario.app.store.dispatch(fireSingleShot()));
  },
  endSingleShotRun: ({ app }) => app.store.dispatch(endSingleShotRun()),
  stopSession: (scenario) => endActiveSession(scenario, stopSession),
  abandonSession: (scenario) => endActiveSession(scenario, abandonSession),
  stopForeignSession: ({ app }) => app.store.dispatch(stopForeignSession()),
  cancelConnection: ({ app }) => app.store.dispatch(deviceDeselected()),
  selectFirstDevice: (scenario) => selectDevice(scenario, scenario.app.simulator),
  selectSecondDevice: (scenario) => selectDevice(scenario, scenario.app.secondSimulator),
};
