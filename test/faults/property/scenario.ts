import type { ModeConfig } from '@/domain/modes/modes';
import { isActiveState } from '@/domain/protocol/events';
import { isSessionActive, type Session } from '@/domain/sessions/session';
import { selectActiveSessions } from '@/store/sessions/sessionSelectors';
import {
  advanceTime,
  getSession,
  launchConnectedStore,
  launchStore,
  type StoreHarness,
} from '@test/helpers/storeHarness';
import { restartProcess } from '@test/helpers/testEnvironment';

import { createDeviceLog, type DeviceLog, type DeviceRun } from './deviceLog';

/** The app under test, and the facts that the invariants compare it with. */
export interface Scenario {
  app: StoreHarness;
  isBaseProtocol: boolean;
  deviceLogs: [DeviceLog, DeviceLog];
  /** Every session that the user began, as it was then. */
  sessions: Map<string, Session>;
  /** The ID of the session that each `start` was for, indexed by start tag. */
  startOwnerIds: string[];
  stoppedIds: Set<string>;
  /** The count that the app showed for a session when its device lost power. */
  confirmedCounts: Map<string, number>;
  /** Sessions that were on no disk when the app was killed, and whether a save had failed. */
  lostSessions: Map<string, { hasSaveFailed: boolean }>;
  /** Sessions that the protocol gives the app no means to tell from another run. */
  ambiguousIds: Set<string>;
  /** The app was killed after a failed save, so it may have forgotten a run of its own. */
  hasLostData: boolean;
}

export async function createScenario(isBaseProtocol: boolean): Promise<Scenario> {
  const app = await launchConnectedStore({ isBaseProtocol });
  return {
    app,
    isBaseProtocol,
    deviceLogs: [createDeviceLog(app.simulator), createDeviceLog(app.secondSimulator)],
    sessions: new Map(),
    startOwnerIds: [],
    stoppedIds: new Set(),
    confirmedCounts: new Map(),
    lostSessions: new Map(),
    ambiguousIds: new Set(),
    hasLostData: false,
  };
}

/** Faults apply to the selected device, or to the first one if none is selected. */
export function getTargetLog({ app, deviceLogs }: Scenario): DeviceLog {
  const { selectedDeviceId } = app.store.getState().device;
  return deviceLogs.find(({ simulator }) => simulator.id === selectedDeviceId) ?? deviceLogs[0];
}

export function findActiveSession({ app }: Scenario, { simulator }: DeviceLog) {
  return selectActiveSessions(app.store.getState()).find(
    ({ deviceId }) => deviceId === simulator.id,
  );
}

export function getOwnerId({ startOwnerIds }: Scenario, { startTag }: DeviceRun) {
  return startTag === null ? undefined : startOwnerIds[startTag];
}

/** Adds the next start tag to a copy of `config`. The device ignores the unknown parameter. */
export function tagConfig({ startOwnerIds }: Scenario, config: ModeConfig): ModeConfig {
  return Object.assign({}, config, {
    params: { ...config.params, startTag: startOwnerIds.length },
  });
}

export function recordNewSessions({ app, sessions }: Scenario): void {
  for (const session of app.store.getState().sessions) {
    if (!sessions.has(session.id)) sessions.set(session.id, session);
  }
}

/** Exclusion: a base-protocol device sends no session ID, so an unknown run counts as ours. */
export function recordAmbiguity(scenario: Scenario): void {
  if (!scenario.isBaseProtocol) return;
  for (const log of scenario.deviceLogs) {
    const session = findActiveSession(scenario, log);
    const run = log.runs.at(-1);
    if (!session || !run?.isRetained || getOwnerId(scenario, run) === session.id) continue;
    if (run.startTag !== null && !scenario.hasLostData) continue;
    if (session.isStartConfirmed || isActiveState(run.state)) scenario.ambiguousIds.add(session.id);
  }
}

export async function killApp(scenario: Scenario, downtimeMs: number, isMidSave = false) {
  const hasSaveFailed = scenario.app.store.getState().storage.unsavedNames.length > 0;
  const environment = restartProcess(scenario.app);
  await advanceTime(downtimeMs);
  scenario.app = await launchStore(environment);
  scenario.hasLostData ||= hasSaveFailed;
  if (!hasSaveFailed && !isMidSave) return;

  // Exclusion: what had not reached the disk dies with the process.
  for (const id of scenario.sessions.keys()) {
    const session = getSession(scenario.app, id);
    if (session === undefined) {
      if (!scenario.lostSessions.has(id)) scenario.lostSessions.set(id, { hasSaveFailed });
      scenario.stoppedIds.delete(id);
    } else if (isSessionActive(session)) {
      scenario.confirmedCounts.delete(id);
      if (!session.isStopRequested) scenario.stoppedIds.delete(id);
    }
  }
}
