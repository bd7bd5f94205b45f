import { isActiveState } from '@/domain/protocol/events';
import { isSessionActive, type Session } from '@/domain/sessions/session';
import { getConnection, getHistory, getSession } from '@test/helpers/storeHarness';

import type { DeviceLog, DeviceRun } from './deviceLog';
import { findActiveSession, getOwnerId, type Scenario } from './scenario';

/** The app shows what the connected device runs, as its own session or as a foreign one. */
export function assertAppMatchesDevice(scenario: Scenario, log: DeviceLog): void {
  const { state, shotCount } = log.simulator.getSnapshot();
  const { status, foreignSession } = getConnection(scenario.app);
  const session = findActiveSession(scenario, log);

  expect(status).toBe('connected');
  if (session) expect(session).toMatchObject({ state, shotsTaken: shotCount });
  expect(foreignSession).toEqual(isActiveState(state) && !session ? { shotCount } : null);
}

function assertSessionMatchesRun(scenario: Scenario, session: Session, run: DeviceRun): void {
  const { id, endReason, shotsTaken } = session;
  // Exclusion: on a base-protocol device, the result of an unconfirmed start could be an older one.
  const isResultUnknown =
    endReason === 'abandoned' || (scenario.isBaseProtocol && endReason === 'startFailed');
  const isResultReported = endReason === 'completed' || endReason === 'stopped';
  if (isResultReported || (run.isRetained && !isResultUnknown)) {
    expect(session).toMatchObject({ state: run.state, shotsTaken: run.shotCount });
  } else {
    expect(isSessionActive(session)).toBe(false);
    expect(shotsTaken).toBeGreaterThanOrEqual(scenario.confirmedCounts.get(id) ?? 0);
    expect(shotsTaken).toBeLessThanOrEqual(run.shotCount);
  }
}

/** Each session has its run's state and count, or the last confirmed count if the result is gone. */
export function assertSessionsMatchRuns(scenario: Scenario, { runs, simulator }: DeviceLog): void {
  for (const { id, kind, deviceId } of scenario.sessions.values()) {
    if (deviceId !== simulator.id) continue;
    const session = getSession(scenario.app, id);
    const run = runs.find((candidate) => getOwnerId(scenario, candidate) === id);
    if (session === undefined) {
      // The session is stored before `start` is sent, unless that save fails.
      if (run) expect(scenario.lostSessions.get(id)).toEqual({ hasSaveFailed: true });
    } else if (kind === 'device' && !scenario.ambiguousIds.has(id)) {
      if (run) assertSessionMatchesRun(scenario, session, run);
      else
        expect(session).toMatchObject({
          shotsTaken: 0,
          endReason: expect.stringMatching(/startFailed|abandoned/),
        });
    }
  }
}

export function assertNoStartRanTwice({ deviceLogs }: Scenario): void {
  const startTags = deviceLogs.flatMap((log) => log.receivedStartTags);
  expect(startTags).toEqual([...new Set(startTags)]);
}

export function assertNoFireArrivedLate({ deviceLogs }: Scenario): void {
  expect(deviceLogs.map((log) => log.getLateFireCount())).toEqual([0, 0]);
}

export function assertNoUnfiredShotIsCounted({ app, deviceLogs }: Scenario): void {
  for (const { simulator } of deviceLogs) {
    const shotCount = getHistory(app)
      .filter(({ kind, deviceId }) => kind === 'singleShots' && deviceId === simulator.id)
      .reduce((sum, { shotsTaken }) => sum + shotsTaken, 0);
    expect(shotCount).toBeLessThanOrEqual(simulator.getFireCount());
  }
}

export function assertNoStoppedSessionRuns(scenario: Scenario): void {
  const runningIds = scenario.deviceLogs
    .flatMap((log) => log.runs)
    .filter((run) => run.isRetained && isActiveState(run.state))
    .map((run) => getOwnerId(scenario, run));
  expect([...scenario.stoppedIds].filter((id) => runningIds.includes(id))).toEqual([]);
}

export function assertOneHistoryEntryEach({ app, sessions, lostSessions }: Scenario): void {
  const activeIds = app.store
    .getState()
    .sessions.filter(isSessionActive)
    .map(({ id }) => id);
  const expectedIds = [...sessions.keys()].filter(
    (id) => !lostSessions.has(id) && !activeIds.includes(id),
  );
  const historyIds = getHistory(app).map(({ id }) => id);
  expect(historyIds.sort()).toEqual(expectedIds.sort());
}

export function assertAtMostOneNotificationEach({ app, stoppedIds }: Scenario): void {
  const { notifications } = app.services;
  const ids = [...notifications.getDelivered(), ...notifications.getPending()].map(({ id }) => id);
  expect(ids).toEqual([...new Set(ids)]);
  expect(notifications.getPending().filter(({ id }) => stoppedIds.has(id))).toEqual([]);
}
