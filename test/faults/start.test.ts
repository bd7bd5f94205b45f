import { createConfig } from '@/domain/modes/modes';
import { startSession } from '@/store/sessions/startSession';
import { abandonSession } from '@/store/sessions/stopSession';
import {
  advanceTime,
  countCommands,
  dispatchStart,
  getHistory,
  getSession,
  launchConnectedStore,
  launchRunningSession,
  setInRange,
  STAR_TRAIL,
} from '@test/helpers/storeHarness';

const BURST = createConfig('burst', { count: 2, gapMs: 50 });

beforeEach(() => jest.useFakeTimers());

it('stores the session before the first packet of its start', async () => {
  const app = await launchConnectedStore();
  const storedTexts: (string | undefined)[] = [];
  app.services.transport.onWrite(() => storedTexts.push(app.fileSystem.getFiles()['devices.json']));

  const sessionId = dispatchStart(app);
  await advanceTime();

  expect(storedTexts[0]).toContain(sessionId);
});

it('starts one session on a double tap', async () => {
  const { store, simulator } = await launchConnectedStore();

  store.dispatch(startSession(STAR_TRAIL));
  store.dispatch(startSession(STAR_TRAIL));
  await advanceTime();

  expect(store.getState().sessions).toHaveLength(1);
  expect(countCommands(simulator, 'start')).toBe(1);
});

it('sends no start for a session that ended while it was being stored', async () => {
  const app = await launchConnectedStore();

  app.store.dispatch(abandonSession(dispatchStart(app)));
  await advanceTime();

  expect(countCommands(app.simulator, 'start')).toBe(0);
});

describe.each([
  { protocol: 'extended', isBaseProtocol: false, commandByteCount: 236, replyByteCount: 186 },
  { protocol: 'base', isBaseProtocol: true, commandByteCount: 81, replyByteCount: 75 },
])('a device with the $protocol protocol', (options) => {
  it('confirms a start whose reply is lost, without sending it again', async () => {
    const app = await launchConnectedStore(options);
    app.simulator.dropNextReply('start');

    const sessionId = dispatchStart(app, createConfig('timer', { delayS: 60 }));
    await advanceTime(4000);

    expect(getSession(app, sessionId)).toMatchObject({ state: 'armed', isStartConfirmed: true });
    expect(countCommands(app.simulator, 'start')).toBe(1);
  });

  it('does not take an earlier result for that of a start that never arrived', async () => {
    const { app } = await launchRunningSession(BURST, options);
    app.simulator.disconnectAfterBytes('command', 30);

    const sessionId = dispatchStart(app);
    await advanceTime();

    expect(getSession(app, sessionId)).toMatchObject({ endReason: 'startFailed', shotsTaken: 0 });
  });

  it('does not apply a status reply that was pending at the tap', async () => {
    const { app } = await launchRunningSession(BURST, options);
    app.services.appLifecycle.setForeground(true);

    const sessionId = dispatchStart(app);
    await advanceTime();

    expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 1 });
  });

  it('records the code of a refused start', async () => {
    const app = await launchConnectedStore(options);
    app.simulator.setValveConnected(false);

    dispatchStart(app, createConfig('droplet'));
    await advanceTime();

    expect(getHistory(app)).toMatchObject([{ state: 'error', errorCode: 'NO_VALVE' }]);
  });

  it('agrees with the device after a disconnect at any byte of the commands', async () => {
    for (let byteCount = 0; byteCount <= options.commandByteCount; byteCount++) {
      jest.clearAllTimers();
      const app = await launchConnectedStore(options);
      app.simulator.disconnectAfterBytes('command', byteCount);

      const sessionId = dispatchStart(app);
      await advanceTime();

      const states = [getSession(app, sessionId)?.state, app.simulator.getSnapshot().state];
      const isComplete = byteCount === options.commandByteCount;
      const expectedStates = isComplete ? ['running', 'running'] : ['error', 'idle'];
      expect({ byteCount, states }).toEqual({ byteCount, states: expectedStates });
    }
  });

  it('resumes after a disconnect at any byte of the status reply', async () => {
    for (let byteCount = 0; byteCount <= options.replyByteCount; byteCount++) {
      jest.clearAllTimers();
      const { app, sessionId } = await launchRunningSession(STAR_TRAIL, options);
      await setInRange(app.simulator, false);
      await advanceTime(100_000);
      app.simulator.disconnectAfterBytes('event', byteCount);

      await setInRange(app.simulator, true);

      expect(app.services.transport.getConnectAttemptCount()).toBe(3);
      expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 2 });
    }
  });
});
