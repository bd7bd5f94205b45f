import { createConfig } from '@/domain/modes/modes';
import type { Session } from '@/domain/sessions/session';
import { startDeviceMode } from '@/store/sessions/appDrivenCommands';
import { beginSession } from '@/store/sessions/sessionLifecycle';
import { endSingleShotRun, fireSingleShot } from '@/store/sessions/singleShots';
import { startSession } from '@/store/sessions/startSession';
import { stopSession } from '@/store/sessions/stopSession';
import {
  advanceTime,
  connectDevice,
  getHistory,
  getSession,
  launchConnectedStore,
  launchRunningSession,
  relaunchStore,
  STAR_TRAIL,
  type StoreHarness,
} from '@test/helpers/storeHarness';

const PHONE_SOUND = createConfig('phoneSound');

beforeEach(() => jest.useFakeTimers());

async function fireShot({ store }: StoreHarness): Promise<boolean> {
  const isConfirmed = store.dispatch(fireSingleShot());
  await advanceTime();
  return isConfirmed;
}

async function launchWithPreFocus(kind: Session['kind'] = 'phone', isBaseProtocol = false) {
  const app = await launchConnectedStore({ isBaseProtocol });
  const session = app.store.dispatch(beginSession({ kind, config: PHONE_SOUND }));
  if (session === null) throw new Error(`the device is not free for kind=${kind}`);
  const isStarted = app.store.dispatch(startDeviceMode(session, createConfig('focus')));
  await advanceTime();
  expect(await isStarted).toBe(true);
  return { app, sessionId: session.id };
}

describe('single shots', () => {
  it('become one History entry with the confirmed count', async () => {
    const app = await launchConnectedStore();
    await fireShot(app);
    await fireShot(app);

    app.store.dispatch(endSingleShotRun());
    await advanceTime();

    expect(getHistory(app)).toMatchObject([{ endReason: 'completed', shotsTaken: 2 }]);
  });

  it('do not fire into a running session', async () => {
    const { app } = await launchRunningSession();

    expect(await fireShot(app)).toBe(false);
    expect(app.simulator.getFireCount()).toBe(0);
  });

  it('are not queued across a disconnect', async () => {
    const app = await launchConnectedStore();
    await fireShot(app);
    app.simulator.disconnectAfterBytes('command', 0);

    const results = await Promise.all([app.store.dispatch(fireSingleShot()), fireShot(app)]);

    expect(results).toEqual([false, false]);
    expect(app.simulator.getSnapshot()).toMatchObject({ isConnected: true, fireCount: 1 });
  });

  it('fire a second device while a run on the first is open', async () => {
    const app = await launchConnectedStore();
    await fireShot(app);
    await connectDevice(app, app.secondSimulator);

    await fireShot(app);

    expect(app.secondSimulator.getFireCount()).toBe(1);
  });

  it('end when a status that was already pending shows a foreign session', async () => {
    const app = await launchConnectedStore();
    app.simulator.startFromOtherPhone(STAR_TRAIL);
    await advanceTime(3);

    await fireShot(app);

    expect(getHistory(app)).toMatchObject([{ endReason: 'replaced' }]);
  });
});

describe('an app-driven session', () => {
  it('occupies the device', async () => {
    const { app } = await launchWithPreFocus();

    expect(app.store.dispatch(startSession(STAR_TRAIL))).toBeNull();
  });

  it('is not ended by a device restart', async () => {
    const { app, sessionId } = await launchWithPreFocus();

    app.simulator.restart();
    await advanceTime();

    expect(getSession(app, sessionId)?.endReason).toBeNull();
  });

  it('releases pre-focus when it is stopped', async () => {
    const { app, sessionId } = await launchWithPreFocus();

    app.store.dispatch(stopSession(sessionId));
    await advanceTime();

    expect(app.simulator.getSnapshot().isHalfPressed).toBe(false);
  });

  it('ends as interrupted after a kill', async () => {
    const { app } = await launchWithPreFocus();

    const relaunchedApp = await relaunchStore(app);

    expect(getHistory(relaunchedApp)).toMatchObject([{ endReason: 'interrupted' }]);
  });

  it('releases pre-focus on the reconnect after a kill', async () => {
    const { app } = await launchWithPreFocus();

    await relaunchStore(app);

    expect(app.simulator.getSnapshot().isHalfPressed).toBe(false);
  });

  it('is not mistaken for the next session on a base-protocol device after a kill', async () => {
    const { app, sessionId } = await launchWithPreFocus('phone', true);
    app.store.dispatch(stopSession(sessionId));
    app.store.dispatch(startSession(STAR_TRAIL));
    await advanceTime(1);

    const relaunchedApp = await relaunchStore(app);

    expect(getHistory(relaunchedApp)).toMatchObject([
      { endReason: 'startFailed' },
      { endReason: 'stopped' },
    ]);
    expect(app.simulator.getSnapshot().isHalfPressed).toBe(false);
  });

  it('makes no History entry if it is a calibration', async () => {
    const { app, sessionId } = await launchWithPreFocus('calibration');

    app.store.dispatch(stopSession(sessionId));
    await advanceTime();

    expect(getSession(app, sessionId)).toBeUndefined();
  });
});

it("allows the phone camera one session beside the device's", async () => {
  const { app } = await launchRunningSession();
  const beginSelfie = beginSession({ kind: 'phone', config: PHONE_SOUND, usesPhoneCamera: true });

  const sessions = [app.store.dispatch(beginSelfie), app.store.dispatch(beginSelfie)];

  expect(sessions).toMatchObject([{ deviceId: null }, null]);
});
