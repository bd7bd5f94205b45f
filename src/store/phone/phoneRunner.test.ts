import { ARMING_MS, launchPhoneMode, playClap, startPhoneMode } from '@test/helpers/phoneHarness';
import {
  advanceTime,
  getHistory,
  getSession,
  launchConnectedStore,
} from '@test/helpers/storeHarness';

import { resumeRequested } from './phoneSlice';
import { stopSession } from '../sessions/stopSession';

beforeEach(() => jest.useFakeTimers());

describe('the background', () => {
  it('pauses the session and releases its sensor', async () => {
    const { app, sessionId } = await launchPhoneMode('phoneSound');

    app.services.appLifecycle.setForeground(false);

    expect(getSession(app, sessionId)?.state).toBe('paused');
    expect(app.services.microphone.isActive()).toBe(false);
  });

  it('is followed by the arming delay', async () => {
    const { app, sessionId } = await launchPhoneMode('phoneSound');
    app.services.appLifecycle.setForeground(false);

    app.services.appLifecycle.setForeground(true);
    await advanceTime(1000);
    await playClap(app);

    expect(getSession(app, sessionId)).toMatchObject({ state: 'armed', shotsTaken: 0 });
  });

  it('is followed by a new detector, whose baseline is a smile that began meanwhile', async () => {
    const { app, sessionId } = await launchPhoneMode('phoneSmile', { output: 'trigger' });
    app.services.appLifecycle.setForeground(false);
    app.services.phoneCamera.setFaces(1, 1);

    app.services.appLifecycle.setForeground(true);
    await advanceTime(ARMING_MS);

    expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 0 });
  });

  it('keeps the distance travelled', async () => {
    const { app } = await launchPhoneMode('phoneDistance');
    const { location, appLifecycle, phoneReadings } = app.services;
    location.setSpeedMps(20);
    await advanceTime(10_000);
    location.setSpeedMps(0);

    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
    await advanceTime(ARMING_MS);

    expect(phoneReadings.getSnapshot().at(-1)?.travel?.travelledM).toBeCloseTo(200, -1);
  });

  it('does not restart the sensor of a stopped session', async () => {
    const { app, sessionId } = await launchPhoneMode('phoneSound');
    app.services.appLifecycle.setForeground(false);
    app.store.dispatch(stopSession(sessionId));

    app.services.appLifecycle.setForeground(true);

    expect(app.services.microphone.isActive()).toBe(false);
  });
});

describe('an interruption', () => {
  it('pauses a session that starts during it', async () => {
    const app = await launchConnectedStore();
    app.services.microphone.setInterrupted(true);

    const sessionId = await startPhoneMode(app, 'phoneSound');
    await advanceTime(ARMING_MS);

    expect(getSession(app, sessionId)?.state).toBe('paused');
  });

  it('re-arms when it ends', async () => {
    const { app } = await launchPhoneMode('phoneSound');
    app.services.microphone.setInterrupted(true);

    app.services.microphone.setInterrupted(false);
    await advanceTime(ARMING_MS);
    await playClap(app);

    expect(app.simulator.getFireCount()).toBe(1);
  });

  it('that never ends is cleared by Resume, which stops the sensor before it starts it', async () => {
    const app = await launchConnectedStore();
    const calls: string[] = [];
    jest.spyOn(app.services.microphone, 'subscribe').mockImplementation((listener) => {
      if (calls.length === 0) listener.onInterruptionChange(true);
      calls.push('subscribe');
      return () => calls.push('unsubscribe');
    });
    const sessionId = await startPhoneMode(app, 'phoneSound');

    app.store.dispatch(resumeRequested());

    expect(calls).toEqual(['subscribe', 'unsubscribe', 'subscribe']);
    expect(getSession(app, sessionId)?.state).toBe('armed');
  });
});

it('ends in error when the sensor fails', async () => {
  const { app } = await launchPhoneMode('phoneShake');

  app.services.accelerometer.emitError();
  await advanceTime();

  expect(getHistory(app)).toMatchObject([{ state: 'error', endReason: 'sensorFailed' }]);
});
