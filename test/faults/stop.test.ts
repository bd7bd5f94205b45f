import { createConfig } from '@/domain/modes/modes';
import { abandonSession, stopSession } from '@/store/sessions/stopSession';
import {
  advanceTime,
  connectDevice,
  countCommands,
  dispatchStart,
  getHistory,
  getReceivedOps,
  getSession,
  launchConnectedStore,
  launchRunningSession,
  relaunchStore,
  setInRange,
} from '@test/helpers/storeHarness';

beforeEach(() => jest.useFakeTimers());

it('releases a lock that is stopped 10 ms after its start, at 100 ms write latency', async () => {
  const app = await launchConnectedStore();
  app.services.transport.setWriteLatencyMs(100);
  const sessionId = dispatchStart(app, createConfig('lock'));
  await advanceTime(10);

  app.store.dispatch(stopSession(sessionId));
  await advanceTime(3000);

  const ops = getReceivedOps(app.simulator).filter((op) => op !== 'status');
  expect(ops).toEqual(['configure', 'start', 'stop']);
  expect(app.simulator.getSnapshot()).toMatchObject({ state: 'stopped', isShutterOpen: false });
});

it('ends the session when the reply to stop is lost', async () => {
  const { app, sessionId } = await launchRunningSession();
  app.simulator.dropNextReply('stop');

  app.store.dispatch(stopSession(sessionId));
  await advanceTime(4000);

  expect(getHistory(app)).toMatchObject([{ endReason: 'stopped', shotsTaken: 1 }]);
});

it('stops the device after a disconnect at any byte of stop', async () => {
  for (let byteCount = 0; byteCount <= 14; byteCount++) {
    const { app, sessionId } = await launchRunningSession();
    app.simulator.disconnectAfterBytes('command', byteCount);

    app.store.dispatch(stopSession(sessionId));
    await advanceTime();

    expect(app.simulator.getSnapshot().state).toBe('stopped');
    expect(getHistory(app)).toMatchObject([{ endReason: 'stopped' }]);
  }
});

describe('Stop while out of range', () => {
  async function stopOutOfRange() {
    const { app, sessionId } = await launchRunningSession();
    await setInRange(app.simulator, false);
    app.store.dispatch(stopSession(sessionId));
    await advanceTime(100_000);
    return { app, sessionId };
  }

  it('leaves the session running until the device confirms', async () => {
    const { app, sessionId } = await stopOutOfRange();

    expect(getSession(app, sessionId)).toMatchObject({ state: 'running', isStopRequested: true });
  });

  it('is sent on reconnect', async () => {
    const { app } = await stopOutOfRange();

    await setInRange(app.simulator, true);

    expect(app.simulator.getSnapshot().state).toBe('stopped');
    expect(getHistory(app)).toMatchObject([{ endReason: 'stopped', shotsTaken: 2 }]);
  });

  it('survives a relaunch', async () => {
    const { app } = await stopOutOfRange();

    await relaunchStore(app);
    await setInRange(app.simulator, true);

    expect(app.simulator.getSnapshot().state).toBe('stopped');
  });

  it('is not sent to a session that another phone has started since', async () => {
    const { app } = await stopOutOfRange();
    app.simulator.startFromOtherPhone(createConfig('timelapse'));

    await setInRange(app.simulator, true);

    expect(countCommands(app.simulator, 'stop')).toBe(0);
  });
});

it("does not send one device's Stop to another", async () => {
  const { app, sessionId } = await launchRunningSession();
  await connectDevice(app, app.secondSimulator);
  dispatchStart(app);
  await advanceTime();

  app.store.dispatch(stopSession(sessionId));
  await advanceTime();

  expect(app.secondSimulator.getSnapshot().state).toBe('running');
});

describe('a session whose device is gone', () => {
  it('can be ended by the user', async () => {
    const { app, sessionId } = await launchRunningSession();
    await setInRange(app.simulator, false);

    app.store.dispatch(abandonSession(sessionId));
    await advanceTime();

    expect(getHistory(app)).toMatchObject([{ endReason: 'abandoned', shotsTaken: 1 }]);
  });

  it('is stopped if the device returns after all', async () => {
    const { app, sessionId } = await launchRunningSession();
    await setInRange(app.simulator, false);
    app.store.dispatch(abandonSession(sessionId));

    await setInRange(app.simulator, true);

    expect(app.simulator.getSnapshot().state).toBe('stopped');
    expect(getHistory(app)).toHaveLength(1);
  });
});
