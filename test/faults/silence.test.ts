import { createConfig } from '@/domain/modes/modes';
import { stopSession } from '@/store/sessions/stopSession';
import type { Simulator } from '@dev/simulator/simulator';
import {
  advanceTime,
  countCommands,
  getConnection,
  getHistory,
  getSession,
  launchRunningSession,
} from '@test/helpers/storeHarness';

beforeEach(() => jest.useFakeTimers());

async function dropEvents(simulator: Simulator, durationMs: number) {
  simulator.setSilent(true);
  await advanceTime(durationMs);
  simulator.setSilent(false);
}

it('sends status and warns within 45 s when the device goes silent after shot 1', async () => {
  const { app } = await launchRunningSession();

  app.simulator.setSilent(true);
  await advanceTime(45_000);

  expect(countCommands(app.simulator, 'status')).toBeGreaterThan(3);
  expect(getConnection(app)).toMatchObject({ status: 'reconnecting', problem: 'notAnswering' });
});

it('resumes the session when the device answers again', async () => {
  const { app, sessionId } = await launchRunningSession();

  await dropEvents(app.simulator, 200_000);
  await advanceTime(10_000);

  expect(getConnection(app)).toMatchObject({ status: 'connected', problem: null });
  expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 3 });
});

it('warns when the readings of a sensor mode stop', async () => {
  const { app } = await launchRunningSession(createConfig('laser'));

  app.simulator.setSilent(true);
  await advanceTime(16_000);

  expect(getConnection(app).problem).toBe('notAnswering');
});

it('ends a session whose done event is lost', async () => {
  const { app } = await launchRunningSession(createConfig('burst'));

  await dropEvents(app.simulator, 2000);
  await advanceTime(5000);

  expect(getHistory(app)).toMatchObject([{ state: 'done', shotsTaken: 5 }]);
});

it('records the full count when the last shot event is lost', async () => {
  const { app } = await launchRunningSession(
    createConfig('startrail', { exposureS: 1, frames: 2 }),
  );

  await dropEvents(app.simulator, 2000);
  await advanceTime(1000);

  expect(getHistory(app)).toMatchObject([{ state: 'done', shotsTaken: 2 }]);
});

it('records the full count when shot events are lost just before Stop', async () => {
  const { app, sessionId } = await launchRunningSession(
    createConfig('timelapse', { intervalS: 1 }),
  );
  await dropEvents(app.simulator, 2000);

  app.store.dispatch(stopSession(sessionId));
  await advanceTime();

  expect(getHistory(app)).toMatchObject([{ state: 'stopped', shotsTaken: 3 }]);
});

it('does not take the result of a session that replaced ours unannounced', async () => {
  const { app } = await launchRunningSession();
  app.simulator.setSilent(true);
  app.simulator.startFromOtherPhone(createConfig('burst', { count: 10, gapMs: 50 }));

  await dropEvents(app.simulator, 1000);
  await advanceTime(40_000);

  expect(getHistory(app)).toMatchObject([{ endReason: 'replaced', shotsTaken: 1 }]);
});

it('catches up on the events that it missed in the background', async () => {
  const { app, sessionId } = await launchRunningSession(
    createConfig('timelapse', { intervalS: 1 }),
  );
  app.services.appLifecycle.setForeground(false);
  await dropEvents(app.simulator, 2000);

  app.services.appLifecycle.setForeground(true);
  await advanceTime();

  expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 3 });
});
