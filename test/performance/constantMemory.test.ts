import { getEventListeners } from 'node:events';

import { createConfig } from '@/domain/modes/modes';
import {
  advanceTime,
  getSession,
  launchRunningSession,
  type StoreHarness,
} from '@test/helpers/storeHarness';

const LASER = createConfig('laser');

beforeEach(() => jest.useFakeTimers());

function countResources({ store, fileSystem, services }: StoreHarness, signals: AbortSignal[]) {
  const activeSignals = [...new Set(signals)].filter(({ aborted }) => !aborted);
  return {
    // Digits are left out because the shot count gains some.
    stateLength: JSON.stringify(store.getState()).replaceAll(/\d/g, '').length,
    readingCount: services.deviceReadings.getSnapshot().length,
    fileCount: Object.keys(fileSystem.getFiles()).length,
    timerCount: jest.getTimerCount(),
    abortListenerCount: activeSignals.flatMap((signal) => getEventListeners(signal, 'abort'))
      .length,
  };
}

/** Reconnects, then receives 10,000 readings and 100 shots. */
async function runPeriod({ simulator }: StoreHarness) {
  simulator.dropConnection();
  await advanceTime();
  for (let shotIndex = 0; shotIndex < 100; shotIndex++) {
    simulator.triggerSensor();
    await advanceTime(5000);
  }
}

it('holds constant memory through a session of 100,000 events', async () => {
  const addAbortListener = jest.spyOn(AbortSignal.prototype, 'addEventListener');
  const { app, sessionId } = await launchRunningSession(LASER);
  let eventCount = 0;
  app.services.link.onEvent(() => eventCount++);
  const subscribeToEvents = jest.spyOn(app.services.link, 'onEvent');

  const resourceCounts = [];
  for (let periodIndex = 0; periodIndex < 10; periodIndex++) {
    await runPeriod(app);
    resourceCounts.push(countResources(app, addAbortListener.mock.contexts));
  }

  expect(eventCount).toBeGreaterThan(100_000);
  expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 1000 });
  expect(resourceCounts).toEqual(Array(10).fill(resourceCounts[0]));
  expect(subscribeToEvents).not.toHaveBeenCalled();
});

it('dispatches nothing for a reading', async () => {
  const { app } = await launchRunningSession(LASER);
  const onDispatch = jest.fn();
  app.store.subscribe(onDispatch);

  await advanceTime(50_000);

  expect(onDispatch).not.toHaveBeenCalled();
});
