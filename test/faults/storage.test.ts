import { createConfig } from '@/domain/modes/modes';
import { createAppStore } from '@/store/createAppStore';
import { launchApp } from '@/store/launchApp';
import { loadHistory } from '@/store/storage/persistence';
import {
  advanceTime,
  dispatchStart,
  getHistory,
  getSession,
  launchConnectedStore,
  launchRunningSession,
  relaunchStore,
} from '@test/helpers/storeHarness';
import { createTestEnvironment } from '@test/helpers/testEnvironment';

const BULB = createConfig('bulb', { exposureS: 1 });
const EMPTY_HISTORY_FILES = { 'history.json': '{"version":1,"sessions":[]}' };

/** A write and two moves, of two steps each. */
const STEPS_PER_SAVE = 6;

beforeEach(() => jest.useFakeTimers());

it('makes one History entry after a crash at any step of the three saves that end a session', async () => {
  for (let stepCount = 0; stepCount <= 3 * STEPS_PER_SAVE; stepCount++) {
    const { app } = await launchRunningSession(BULB);
    app.fileSystem.crashAfterSteps(stepCount);
    await advanceTime(1000);

    const relaunchedApp = await relaunchStore(app);

    expect(getHistory(relaunchedApp)).toMatchObject([{ endReason: 'completed', shotsTaken: 1 }]);
    expect(relaunchedApp.store.getState()).toMatchObject({
      sessions: [],
      storage: { loadProblems: [] },
    });
  }
});

describe('a full disk', () => {
  it('is shown, and does not prevent a session', async () => {
    const app = await launchConnectedStore();
    app.fileSystem.setDiskFull(true);

    dispatchStart(app);
    await advanceTime();

    expect(app.store.getState().storage.unsavedNames).toEqual(['devices']);
    expect(app.simulator.getSnapshot().state).toBe('running');
  });

  it('loses no History entry if the user frees space and returns', async () => {
    const { app } = await launchRunningSession(BULB);
    app.fileSystem.setDiskFull(true);
    await advanceTime(1000);
    app.simulator.restart();

    app.fileSystem.setDiskFull(false);
    app.services.appLifecycle.setForeground(true);
    await advanceTime();

    expect(app.store.getState().storage.unsavedNames).toEqual([]);
    expect(getHistory(await relaunchStore(app))).toMatchObject([{ endReason: 'completed' }]);
  });
});

it('resumes a session from the backup of a truncated file, and says so', async () => {
  const { app, sessionId } = await launchRunningSession();
  app.fileSystem.setFile('devices.json', '{"version":1,"devi');

  const relaunchedApp = await relaunchStore(app, 100_000);

  expect(getSession(relaunchedApp, sessionId)).toMatchObject({ state: 'running', shotsTaken: 2 });
  expect(relaunchedApp.store.getState().storage.loadProblems).toEqual([
    { name: 'devices', problem: 'unreadable' },
  ]);
});

it('keeps the valid History entries beside an invalid one, and says so', async () => {
  const { app, sessionId } = await launchRunningSession(BULB);
  await advanceTime(1000);
  const sessions = [{ id: 'invalid' }, ...getHistory(app)];
  app.fileSystem.setFile('history.json', JSON.stringify({ version: 1, sessions }));

  const relaunchedApp = await relaunchStore(app);

  expect(getHistory(relaunchedApp)).toMatchObject([{ id: sessionId }]);
  expect(relaunchedApp.store.getState().storage.loadProblems).toEqual([
    { name: 'history', problem: 'partlyInvalid' },
  ]);
});

it('preserves the History of a newer version, and says so', async () => {
  const newerText = '{"version":2,"entries":[]}';
  const { app } = await launchRunningSession(BULB, { files: { 'history.json': newerText } });

  await advanceTime(1000);

  expect(app.fileSystem.getFiles()['history.json.preserved-1']).toBe(newerText);
  expect(app.store.getState().storage.loadProblems).toEqual([
    { name: 'history', problem: 'newerVersion' },
  ]);
});

it('does not read History at launch', async () => {
  const { services, fileSystem } = createTestEnvironment({ files: EMPTY_HISTORY_FILES });

  await createAppStore(services).dispatch(launchApp());

  expect(fileSystem.getReadFileNames()).toEqual([]);
});

it('applies only the first of two concurrent History loads', async () => {
  const store = createAppStore(createTestEnvironment({ files: EMPTY_HISTORY_FILES }).services);
  const firstLoad = store.dispatch(loadHistory());
  const secondLoad = store.dispatch(loadHistory());
  await firstLoad;
  const { history } = store.getState();

  await secondLoad;

  expect(store.getState().history).toBe(history);
});
