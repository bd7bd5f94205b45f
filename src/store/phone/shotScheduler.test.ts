import {
  ARMING_MS,
  launchPhoneMode,
  playClap,
  startPhoneMode,
  stubSensor,
} from '@test/helpers/phoneHarness';
import {
  advanceTime,
  getSession,
  launchConnectedStore,
  setInRange,
} from '@test/helpers/storeHarness';

import { stopSession } from '../sessions/stopSession';

beforeEach(() => jest.useFakeTimers());

describe('the arming delay', () => {
  it('rejects a detection', async () => {
    const app = await launchConnectedStore();
    await startPhoneMode(app, 'phoneSound', { armingDelayS: 2 });
    await advanceTime(1500);

    await playClap(app);
    await advanceTime(ARMING_MS);

    expect(app.simulator.getFireCount()).toBe(0);
  });

  it('feeds the detector, so a smile that begins in it fires at its end', async () => {
    const app = await launchConnectedStore();
    await startPhoneMode(app, 'phoneSmile', { output: 'trigger', armingDelayS: 2 });
    await advanceTime(1000);

    app.services.phoneCamera.setFaces(1, 1);
    await advanceTime(1500);

    expect(app.simulator.getFireCount()).toBe(1);
  });

  it('does not begin before the first sample', async () => {
    const app = await launchConnectedStore();
    stubSensor(app.services.location);
    const sessionId = await startPhoneMode(app, 'phoneDistance');

    await advanceTime(10_000);

    expect(getSession(app, sessionId)?.state).toBe('armed');
  });
});

it.each([
  { gapMs: 1800, expectedFireCount: 1 },
  { gapMs: 2200, expectedFireCount: 2 },
])(
  'fires $expectedFireCount of two claps $gapMs ms apart with a re-arm time of 2 s',
  async ({ gapMs, expectedFireCount }) => {
    const { app } = await launchPhoneMode('phoneSound', { rearmS: 2 });

    app.services.microphone.playClap();
    await advanceTime(gapMs);
    await playClap(app);

    expect(app.simulator.getFireCount()).toBe(expectedFireCount);
  },
);

describe('a countdown of 3 s', () => {
  /** Returns 0.5 s before the countdown ends. */
  async function launchCountdown() {
    const { app, sessionId } = await launchPhoneMode('phoneShake', { countdownS: 3, rearmS: 3 });
    app.services.accelerometer.playShake();
    await advanceTime(2550);
    return { app, sessionId };
  }

  it('delays the shot', async () => {
    const { app } = await launchCountdown();
    const earlyFireCount = app.simulator.getFireCount();

    await advanceTime(600);

    expect([earlyFireCount, app.simulator.getFireCount()]).toEqual([0, 1]);
  });

  it('is followed by the whole re-arm time', async () => {
    const { app } = await launchCountdown();
    await advanceTime(600);

    app.services.accelerometer.playShake();
    await advanceTime(8000);

    expect(app.simulator.getFireCount()).toBe(1);
  });

  it('is cancelled by Stop', async () => {
    const { app, sessionId } = await launchCountdown();

    app.store.dispatch(stopSession(sessionId));

    expect(app.store.getState().phone.countdown).toBeNull();
  });

  it('fires no shot after a pause', async () => {
    const { app } = await launchCountdown();

    app.services.appLifecycle.setForeground(false);
    await advanceTime(5000);

    expect(app.simulator.getFireCount()).toBe(0);
  });
});

it('neither counts nor queues a detection while the device is out of range', async () => {
  const { app, sessionId } = await launchPhoneMode('phoneSound');
  await setInRange(app.simulator, false);

  await playClap(app);
  await setInRange(app.simulator, true);

  expect(app.simulator.getFireCount()).toBe(0);
  expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 0 });
});

it('reports an unconfirmed fire instead of counting it', async () => {
  const { app, sessionId } = await launchPhoneMode('phoneSound');
  app.simulator.disconnectAfterBytes('command', 0);

  await playClap(app);

  expect(app.store.getState().phone.shotProblem).toBe('fireUnconfirmed');
  expect(getSession(app, sessionId)?.shotsTaken).toBe(0);
});
