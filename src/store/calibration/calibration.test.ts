import { createConfig } from '@/domain/modes/modes';
import {
  advanceTime,
  countCommands,
  dispatchStart,
  getHistory,
  getSession,
  launchConnectedStore,
  launchRunningSession,
  relaunchStore,
  setInRange,
  STAR_TRAIL,
  type StoreHarness,
} from '@test/helpers/storeHarness';

import { measurementStarted } from './calibrationSlice';
import { closeCalibration, startCalibration } from './calibrationThunks';

const SOUND = createConfig('sound');

beforeEach(() => jest.useFakeTimers());

function getCalibration({ store }: StoreHarness) {
  return store.getState().calibration;
}

async function calibrateSensor(app: StoreHarness, config = SOUND): Promise<StoreHarness> {
  void app.store.dispatch(startCalibration(config));
  await advanceTime();
  return app;
}

function expectNoResidue(app: StoreHarness): void {
  expect(app.simulator.getSnapshot().state).toBe('stopped');
  expect(app.store.getState().sessions).toEqual([]);
  expect(getHistory(app)).toEqual([]);
}

describe.each([false, true])('a calibration with isBaseProtocol=%s', (isBaseProtocol) => {
  const launchApp = () => launchConnectedStore({ isBaseProtocol });

  it.each([
    SOUND,
    createConfig('laser'),
    createConfig('light'),
    createConfig('aux', { direction: 'low' }),
  ])('does not fire $mode at the end of the scale', async (config) => {
    const { simulator } = await calibrateSensor(await launchApp(), config);

    simulator.triggerSensor();
    await advanceTime();

    expect(simulator.getSnapshot()).toMatchObject({ state: 'running', shotCount: 0 });
  });

  it('ignores a peak after the measurement', async () => {
    const app = await calibrateSensor(await launchApp());
    app.simulator.triggerSensor({ reading: 30 });
    await advanceTime(3000);

    app.simulator.triggerSensor({ reading: 90 });
    await advanceTime(3000);

    expect(getCalibration(app).ambientRange?.maxLevel).toBe(30);
  });

  it('measures again from new readings only', async () => {
    const app = await calibrateSensor(await launchApp());
    app.simulator.triggerSensor({ reading: 90 });
    await advanceTime(3000);

    app.store.dispatch(measurementStarted());
    app.simulator.triggerSensor({ reading: 30 });
    await advanceTime(3000);

    expect(getCalibration(app).ambientRange?.maxLevel).toBe(30);
  });

  it('ends when the readings stop', async () => {
    const app = await calibrateSensor(await launchApp());
    await advanceTime(3000);

    app.simulator.setSilent(true);
    await advanceTime(3000);

    expect(getCalibration(app).endReason).toBe('noReadings');
  });

  it("keeps the device's reason for a refused start", async () => {
    const app = await launchApp();
    app.simulator.setBatteryPct(3);

    await calibrateSensor(app);

    expect(getCalibration(app)).toMatchObject({
      endReason: 'startFailed',
      errorCode: 'LOW_BATTERY',
    });
  });

  it('does not start during another session', async () => {
    const { app } = await launchRunningSession(STAR_TRAIL, { isBaseProtocol });

    await calibrateSensor(app);

    expect(countCommands(app.simulator, 'start')).toBe(1);
  });

  it.each([1, 200])('cleans up when it is closed after %d ms', async (durationMs) => {
    const app = await launchApp();
    void app.store.dispatch(startCalibration(SOUND));
    await advanceTime(durationMs);

    app.store.dispatch(closeCalibration());
    await advanceTime();

    expectNoResidue(app);
  });

  it('cleans up in the background', async () => {
    const app = await calibrateSensor(await launchApp());

    app.services.appLifecycle.setForeground(false);
    await advanceTime();

    expectNoResidue(app);
  });

  it('cleans up on the reconnect after a disconnect', async () => {
    const app = await calibrateSensor(await launchApp());
    await setInRange(app.simulator, false);

    await setInRange(app.simulator, true);

    expectNoResidue(app);
  });

  it('cleans up after a kill', async () => {
    const app = await calibrateSensor(await launchApp());

    expectNoResidue(await relaunchStore(app));
  });

  it.each([0, 1, 200])('is replaced by a session that starts after %d ms', async (durationMs) => {
    const app = await launchApp();
    void app.store.dispatch(startCalibration(SOUND));
    await advanceTime(durationMs);

    const sessionId = dispatchStart(app, SOUND);
    await advanceTime(4000);
    app.simulator.triggerSensor();
    await advanceTime();

    expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 1 });
  });
});
