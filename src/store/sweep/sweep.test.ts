import { createConfig } from '@/domain/modes/modes';
import { installEventLoss } from '@test/helpers/eventLoss';
import {
  advanceTime,
  connectDevice,
  getHistory,
  launchStore,
  relaunchStore,
  STAR_TRAIL,
  type StoreHarness,
} from '@test/helpers/storeHarness';
import { createTestEnvironment } from '@test/helpers/testEnvironment';

import { startSweep } from './startSweep';
import { stopSession } from '../sessions/stopSession';

const PLAN = { fromMs: 1000, toMs: 1020, stepMs: 10, settlingTimeS: 2 };
const AFTER_FRAME_1_MS = 2000;
const DURING_FRAME_2_MS = 3600;
const AFTER_SWEEP_MS = 30_000;

beforeEach(() => jest.useFakeTimers());

/** Lets the sweep run out, and returns what the device was asked for and what History holds. */
async function finishSweep(app: StoreHarness) {
  await advanceTime(AFTER_SWEEP_MS);
  const delaysMs = app.simulator
    .getReceivedLines()
    .flatMap((line) => JSON.parse(line).params?.triggerDelayMs ?? []);
  expect(getHistory(app)).toHaveLength(1);
  const [entry] = getHistory(app);
  return { ...entry, ...entry?.sweep, delaysMs, deviceState: app.simulator.getSnapshot().state };
}

describe.each([false, true])('a sweep with isBaseProtocol=%s', (isBaseProtocol) => {
  const completedSweep = { endReason: 'completed', shotsTaken: 3, delaysMs: [1000, 1010, 1020] };
  const unconfirmedFrame2 = { shotsTaken: 1, startedFrameCount: 2, delaysMs: [1000, 1010] };

  async function launchSweep(elapsedMs: number, plan = PLAN) {
    const app = await launchStore(createTestEnvironment({ isBaseProtocol }));
    const dropEvents = installEventLoss(app.simulator);
    await connectDevice(app, app.simulator);
    const sessionId = String(app.store.dispatch(startSweep(createConfig('droplet'), plan)));
    await advanceTime(elapsedMs);
    return { ...app, dropEvents, sessionId };
  }

  it('shoots each delay once, as one History entry with its plan', async () => {
    const app = await launchSweep(0);

    expect(await finishSweep(app)).toMatchObject({ ...completedSweep, plan: PLAN });
  });

  it('waits for the settling time after a shot', async () => {
    const { simulator } = await launchSweep(3000);

    expect(simulator.getSnapshot().state).toBe('done');
    expect(simulator.getShots()).toMatchObject([{ startMs: 1000 }]);
  });

  it('keeps the screen on only until it ends', async () => {
    const { store, services, sessionId } = await launchSweep(AFTER_FRAME_1_MS);
    const wasLocked = services.keepAwake.isLocked();

    store.dispatch(stopSession(sessionId));
    await advanceTime(0);

    expect([wasLocked, services.keepAwake.isLocked()]).toEqual([true, false]);
  });

  it.each([
    [['armed']],
    [['shot']],
    [['done']],
    [['shot', 'done']],
    [['armed', 'shot', 'done']],
    [['armed', 'running', 'shot']],
  ])('neither repeats nor skips a frame that loses %j', async (texts) => {
    const app = await launchSweep(AFTER_FRAME_1_MS);

    app.dropEvents(...texts);

    expect(await finishSweep(app)).toMatchObject(completedSweep);
  });

  it('counts a frame that loses armed and outlasts the reply timeout', async () => {
    const app = await launchSweep(0, { ...PLAN, fromMs: 4990, toMs: 5000 });

    app.dropEvents('armed');

    expect(await finishSweep(app)).toMatchObject({ shotsTaken: 2, delaysMs: [4990, 5000] });
  });

  it("does not take the previous frame's result for a frame whose refusal is lost", async () => {
    const app = await launchSweep(AFTER_FRAME_1_MS);

    app.simulator.setValveConnected(false);
    app.dropEvents('NO_VALVE');

    expect(await finishSweep(app)).toMatchObject({
      ...unconfirmedFrame2,
      endReason: 'frameUnconfirmed',
    });
  });

  it('ends on NO_VALVE without offering the refused frame', async () => {
    const app = await launchSweep(AFTER_FRAME_1_MS);

    app.simulator.setValveConnected(false);

    expect(await finishSweep(app)).toMatchObject({
      endReason: 'deviceError',
      errorCode: 'NO_VALVE',
      shotsTaken: 1,
      startedFrameCount: 1,
    });
  });

  it('starts no frame after a Stop in the settling time', async () => {
    const app = await launchSweep(AFTER_FRAME_1_MS);

    app.store.dispatch(stopSession(app.sessionId));

    expect(await finishSweep(app)).toMatchObject({ endReason: 'stopped', delaysMs: [1000] });
  });

  it('stops the device on a Stop during a frame', async () => {
    const app = await launchSweep(DURING_FRAME_2_MS);

    app.store.dispatch(stopSession(app.sessionId));

    expect(await finishSweep(app)).toMatchObject({ ...unconfirmedFrame2, deviceState: 'stopped' });
  });

  it('ends on a disconnect, and does not resume on the reconnect', async () => {
    const app = await launchSweep(DURING_FRAME_2_MS);

    app.simulator.dropConnection();

    expect(await finishSweep(app)).toMatchObject({
      ...unconfirmedFrame2,
      endReason: 'disconnected',
    });
  });

  it('ends when the device stops answering', async () => {
    const app = await launchSweep(AFTER_FRAME_1_MS);

    app.simulator.setSilent(true);

    expect(await finishSweep(app)).toMatchObject({ ...unconfirmedFrame2, state: 'error' });
  });

  it("does not count another phone's shots", async () => {
    const app = await launchSweep(AFTER_FRAME_1_MS);

    app.simulator.startFromOtherPhone(STAR_TRAIL);

    expect(await finishSweep(app)).toMatchObject({ state: 'error', startedFrameCount: 1 });
  });

  it('ends in the background', async () => {
    const app = await launchSweep(AFTER_FRAME_1_MS);

    app.services.appLifecycle.setForeground(false);

    expect(await finishSweep(app)).toMatchObject({ endReason: 'interrupted', delaysMs: [1000] });
  });

  it('keeps its plan and frames after a kill', async () => {
    const app = await relaunchStore(await launchSweep(DURING_FRAME_2_MS));

    expect(await finishSweep(app)).toMatchObject({ ...unconfirmedFrame2, plan: PLAN });
  });
});
