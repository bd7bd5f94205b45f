import { createConfig } from '@/domain/modes/modes';
import { selectSelectedDevice } from '@/store/device/deviceSelectors';
import { stopForeignSession } from '@/store/sessions/stopSession';
import { encodeText } from '@test/helpers/simulatorClient';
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
  STAR_TRAIL,
} from '@test/helpers/storeHarness';

const FOREIGN_TIMELAPSE = createConfig('timelapse', { intervalS: 5 });

beforeEach(() => jest.useFakeTimers());

describe.each([
  { protocol: 'extended', isBaseProtocol: false },
  { protocol: 'base', isBaseProtocol: true },
])('a device with the $protocol protocol', (options) => {
  it('resumes an active session with its count', async () => {
    const { app, sessionId } = await launchRunningSession(STAR_TRAIL, options);
    await setInRange(app.simulator, false);
    await advanceTime(400_000);

    await setInRange(app.simulator, true);

    expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 5 });
  });

  it('records a session that finished while the phone was away, with its real end', async () => {
    jest.setSystemTime(0);
    const { app } = await launchRunningSession(STAR_TRAIL, options);
    await setInRange(app.simulator, false);
    await advanceTime(3_600_000);

    await setInRange(app.simulator, true);

    expect(getHistory(app)).toMatchObject([
      { endReason: 'completed', shotsTaken: 10, startedAt: 200, endedAt: 945_200 },
    ]);
  });

  it('keeps the count and does not start again after the device restarts', async () => {
    const { app } = await launchRunningSession(STAR_TRAIL, options);
    await advanceTime(200_000);
    await setInRange(app.simulator, false);

    app.simulator.restart();
    await setInRange(app.simulator, true);

    expect(getHistory(app)).toMatchObject([
      { state: 'error', endReason: 'deviceRestarted', shotsTaken: 3 },
    ]);
    expect(countCommands(app.simulator, 'start')).toBe(1);
  });

  it('fails a start that a foreign session makes the device refuse', async () => {
    const app = await launchConnectedStore(options);
    app.simulator.setSilent(true);
    app.simulator.startFromOtherPhone(FOREIGN_TIMELAPSE);
    await advanceTime();
    app.simulator.setSilent(false);

    dispatchStart(app);
    await advanceTime();

    expect(getHistory(app)).toMatchObject([{ endReason: 'startFailed', errorCode: 'BUSY' }]);
    expect(getConnection(app).foreignSession).toEqual({ shotCount: 1 });
  });

  it('shows a session that takes over during the connection as foreign', async () => {
    const { app } = await launchRunningSession(STAR_TRAIL, options);

    app.simulator.startFromOtherPhone(FOREIGN_TIMELAPSE);
    await advanceTime(11_000);

    expect(getHistory(app)).toMatchObject([{ state: 'stopped', shotsTaken: 1 }]);
    expect(getConnection(app).foreignSession).toEqual({ shotCount: 3 });
  });
});

describe('a session that another phone started while this one was away', () => {
  async function launchReplacedSession(awayMs: number) {
    const { app } = await launchRunningSession();
    await setInRange(app.simulator, false);
    app.simulator.startFromOtherPhone(FOREIGN_TIMELAPSE);
    await advanceTime(awayMs);
    await setInRange(app.simulator, true);
    return app;
  }

  it('ends ours in error, with our count', async () => {
    const app = await launchReplacedSession(20_000);

    expect(getHistory(app)).toMatchObject([
      { state: 'error', endReason: 'replaced', shotsTaken: 1 },
    ]);
  });

  it('is shown while it is active', async () => {
    const app = await launchReplacedSession(20_000);

    expect(getConnection(app).foreignSession).toEqual({ shotCount: 5 });
  });

  it('does not give its result to ours once it has finished', async () => {
    const app = await launchReplacedSession(3_600_000);

    expect(getHistory(app)).toMatchObject([{ endReason: 'replaced', shotsTaken: 1 }]);
    expect(getConnection(app).foreignSession).toBeNull();
  });

  it('stops when the user confirms', async () => {
    const app = await launchReplacedSession(20_000);

    app.store.dispatch(stopForeignSession());
    await advanceTime();

    expect(app.simulator.getSnapshot().state).toBe('stopped');
    expect(getConnection(app).foreignSession).toBeNull();
  });
});

describe('protocol detection', () => {
  it('sends no configure to a base-protocol device', async () => {
    const { app } = await launchRunningSession(STAR_TRAIL, { isBaseProtocol: true });

    expect(countCommands(app.simulator, 'configure')).toBe(0);
    expect(selectSelectedDevice(app.store.getState())).toMatchObject({
      firmware: null,
      outputMethod: null,
    });
  });

  it('recognizes an extended device whose first info is lost', async () => {
    const app = await launchStore();
    const unsubscribe = app.simulator.onCommand(() => {
      unsubscribe();
      app.simulator.sendRawBytes(encodeText('?'));
    });

    await connectDevice(app, app.simulator);

    expect(selectSelectedDevice(app.store.getState())?.firmware).toBe('1.4.0');
  });
});
