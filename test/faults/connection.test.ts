import { createConfig } from '@/domain/modes/modes';
import { selectBluetoothProblem } from '@/store/device/deviceSelectors';
import { deviceDeselected, deviceForgotten } from '@/store/device/deviceSlice';
import { startScan } from '@/store/device/scanListener';
import { selectIsSessionConnected } from '@/store/sessions/sessionSelectors';
import {
  advanceTime,
  connectDevice,
  countCommands,
  dispatchStart,
  getConnection,
  getHistory,
  getSession,
  launchConnectedStore,
  launchRunningSession,
  launchStore,
  setInRange,
} from '@test/helpers/storeHarness';

beforeEach(() => jest.useFakeTimers());

describe('out of range', () => {
  it('keeps the session and its confirmed count', async () => {
    const { app, sessionId } = await launchRunningSession();

    await setInRange(app.simulator, false);
    await advanceTime(300_000);

    expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 1 });
    expect(selectIsSessionConnected(app.store.getState(), sessionId)).toBe(false);
  });

  it('resumes at shot 9 after a disconnect at shot 4, and ends as one session', async () => {
    const { app, sessionId } = await launchRunningSession();
    await advanceTime(3 * 95_000);
    await setInRange(app.simulator, false);
    await advanceTime(5 * 95_000);

    await setInRange(app.simulator, true);

    expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 9 });
    await advanceTime(2 * 95_000);
    expect(countCommands(app.simulator, 'start')).toBe(1);
    expect(getHistory(app)).toMatchObject([{ id: sessionId, state: 'done', shotsTaken: 10 }]);
  });

  it('waits for the device with no timer pending', async () => {
    const { app } = await launchRunningSession(createConfig('lock'));
    await setInRange(app.simulator, false);
    await advanceTime(60_000);
    expect(jest.getTimerCount()).toBe(0);

    await setInRange(app.simulator, true);

    expect(getConnection(app).status).toBe('connected');
  });

  it('makes no further attempt after the user cancels the reconnect', async () => {
    const { app } = await launchRunningSession();
    await setInRange(app.simulator, false);

    app.store.dispatch(deviceDeselected());
    await setInRange(app.simulator, true);
    await advanceTime(60_000);

    expect(app.services.transport.getConnectAttemptCount()).toBe(2);
    expect(app.simulator.getSnapshot().isConnected).toBe(false);
  });

  it('delays further attempts after four have failed at once', async () => {
    const { app } = await launchRunningSession();
    app.services.transport.failNextConnects(4);

    app.simulator.dropConnection();
    await advanceTime(4000);
    expect(getConnection(app).status).toBe('reconnecting');
    await advanceTime(2000);

    expect(getConnection(app).status).toBe('connected');
  });

  it('reports a failure when a device that the user has just selected is absent', async () => {
    const app = await launchStore();
    app.simulator.setInRange(false);

    await connectDevice(app, app.simulator);
    await advanceTime(10_000);

    expect(getConnection(app)).toMatchObject({ status: 'disconnected', problem: 'connectFailed' });
  });
});

it('resumes the session after Bluetooth is switched off and on', async () => {
  const { app, sessionId } = await launchRunningSession();
  app.services.transport.setBluetoothState('off');
  await advanceTime(200_000);
  expect(selectBluetoothProblem(app.store.getState())).toBe('off');

  app.services.transport.setBluetoothState('on');
  await advanceTime();

  expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 3 });
});

it('names location services when they make a scan fail', async () => {
  const { store, services } = await launchStore();
  services.transport.setLocationServicesEnabled(false);

  await store.dispatch(startScan());
  await advanceTime();

  expect(store.getState().scan.errorCode).toBe('locationServicesOff');
});

it('disconnects and deselects a device that the user forgets', async () => {
  const { store, simulator } = await launchConnectedStore();

  store.dispatch(deviceForgotten('device-1'));

  expect(store.getState().device.selectedDeviceId).toBeNull();
  expect(simulator.getSnapshot().isConnected).toBe(false);
});

describe('a second device', () => {
  it('replaces the connection to the first', async () => {
    const app = await launchConnectedStore();

    await connectDevice(app, app.secondSimulator);

    expect(app.simulator.getSnapshot().isConnected).toBe(false);
    expect(app.secondSimulator.getSnapshot().isConnected).toBe(true);
  });

  it('runs a session of its own while that of the first continues', async () => {
    const { app, sessionId } = await launchRunningSession();
    await connectDevice(app, app.secondSimulator);
    const secondSessionId = dispatchStart(app, createConfig('burst', { count: 7 }));
    await advanceTime(100_000);

    await connectDevice(app, app.simulator);

    expect(getSession(app, secondSessionId)).toMatchObject({ state: 'done', shotsTaken: 7 });
    expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 2 });
  });
});
