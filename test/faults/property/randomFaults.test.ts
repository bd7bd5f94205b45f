import * as fc from 'fast-check';

import { selectActiveSessions } from '@/store/sessions/sessionSelectors';
import { stopSession } from '@/store/sessions/stopSession';
import { advanceTime, connectDevice, relaunchStore } from '@test/helpers/storeHarness';

import type { DeviceLog } from './deviceLog';
import { FAULTS, restoreLink } from './faults';
import * as invariants from './invariants';
import {
  createScenario,
  killApp,
  recordAmbiguity,
  recordNewSessions,
  type Scenario,
} from './scenario';
import { USER_ACTIONS } from './userActions';

/** npm sets this variable to the name of the running script, on every platform. */
const SEQUENCE_COUNT = process.env.npm_lifecycle_event === 'test:faults' ? 10_000 : 200;
const TIMEOUT_PER_SEQUENCE_MS = 1000;

const CONNECT_TIMEOUT_MS = 10_000;

/** The status poll interval, plus an unanswered `status` and a reconnect. */
const RECOVERY_MS = 70_000;

/** Listed again because other steps have an effect only in combination with them. */
const FREQUENT_STEP_NAMES = [
  'restoreLink',
  'stopSession',
  'fireSingleShot',
  'startLongTimelapse',
  'startShortTimelapse',
  'killAppForOneMinute',
];

interface Step {
  name: string;
  byteCount: number;
  waitMs: number;
  /** If not null, the disk stops after this many steps, and the app is killed after `waitMs`. */
  crashStepCount: number | null;
}

const stepArbitrary = fc.record<Step>({
  name: fc.noBias(
    fc.oneof(
      fc.constantFrom(...FREQUENT_STEP_NAMES),
      fc.constantFrom(...Object.keys(USER_ACTIONS)),
      fc.constantFrom(...Object.keys(FAULTS)),
    ),
  ),
  byteCount: fc.nat(320),
  // From within a packet, through within a command, to past each timeout.
  waitMs: fc.noBias(fc.constantFrom(200, 0, 1, 3, 10, 30, 1000, 3500, 12_000)),
  crashStepCount: fc.oneof(
    { arbitrary: fc.constant(null), weight: 19 },
    { arbitrary: fc.nat(18), weight: 1 },
  ),
});

async function runStep(scenario: Scenario, { name, byteCount, waitMs, crashStepCount }: Step) {
  if (crashStepCount !== null) scenario.app.fileSystem.crashAfterSteps(crashStepCount);
  USER_ACTIONS[name]?.(scenario);
  recordNewSessions(scenario);
  await FAULTS[name]?.(scenario, byteCount);
  recordAmbiguity(scenario);
  await advanceTime(waitMs);
  if (crashStepCount === null) return;
  await killApp(scenario, 0, true);
  recordAmbiguity(scenario);
  await advanceTime(0);
}

async function waitForRecovery({ app }: Scenario, { simulator }: DeviceLog) {
  // An attempt that the user has just made may still fail, and the user then taps the device again.
  await advanceTime(CONNECT_TIMEOUT_MS);
  if (app.store.getState().device.selectedDeviceId !== simulator.id)
    await connectDevice(app, simulator);
  await advanceTime(RECOVERY_MS);
  // An event must not be in flight at the moment of comparison.
  let snapshot;
  do {
    snapshot = simulator.getSnapshot();
    await advanceTime(50);
  } while (snapshot !== simulator.getSnapshot());
}

async function runSequence(isBaseProtocol: boolean, steps: Step[]) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8, 19, 30) });
  const scenario = await createScenario(isBaseProtocol);
  for (const step of steps) await runStep(scenario, step);

  const { store, fileSystem, services } = scenario.app;
  for (const { id, kind } of selectActiveSessions(store.getState())) {
    if (kind === 'device') continue;
    scenario.stoppedIds.add(id);
    store.dispatch(stopSession(id));
  }
  restoreLink(scenario);
  for (const log of scenario.deviceLogs) {
    await waitForRecovery(scenario, log);
    invariants.assertAppMatchesDevice(scenario, log);
    invariants.assertSessionsMatchRuns(scenario, log);
  }
  invariants.assertNoStoppedSessionRuns(scenario);

  // What follows must hold for the stored data too.
  fileSystem.setDiskFull(false);
  services.appLifecycle.setForeground(true);
  await advanceTime();
  scenario.app = await relaunchStore(scenario.app);
  invariants.assertNoStartRanTwice(scenario);
  invariants.assertNoFireArrivedLate(scenario);
  invariants.assertNoUnfiredShotIsCounted(scenario);
  invariants.assertOneHistoryEntryEach(scenario);
  invariants.assertAtMostOneNotificationEach(scenario);
}

it(
  `recovers from ${SEQUENCE_COUNT} random sequences of user actions and faults`,
  async () => {
    const logError = jest.spyOn(console, 'error');
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

    await fc.assert(fc.asyncProperty(fc.boolean(), stepsArbitrary, runSequence), {
      seed: 1,
      numRuns: SEQUENCE_COUNT,
    });

    expect(logError).not.toHaveBeenCalled();
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
