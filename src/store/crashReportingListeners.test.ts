import { encodeText } from '@test/helpers/simulatorClient';
import {
  advanceTime,
  connectDevice,
  dispatchStart,
  launchRunningSession,
  launchStore,
  relaunchStore,
  type StoreHarness,
} from '@test/helpers/storeHarness';

import { settingsChanged } from './settingsSlice';

beforeEach(() => jest.useFakeTimers());

async function launchOptedInSession() {
  const app = await launchStore();
  app.store.dispatch(settingsChanged({ crashReporting: true }));
  await connectDevice(app, app.simulator);
  dispatchStart(app);
  await advanceTime();
  return app;
}

async function receiveText({ simulator }: StoreHarness, text: string) {
  simulator.sendRawBytes(encodeText(text));
  await advanceTime();
}

it('reports nothing before the user opts in', async () => {
  const { app } = await launchRunningSession();

  await receiveText(app, '???\n');

  expect(app.services.crashReporter.isEnabled()).toBe(false);
  expect(app.services.crashReporter.getErrors()).toEqual([]);
});

it('is enabled at launch if the user has opted in', async () => {
  const app = await relaunchStore(await launchOptedInSession());

  expect(app.services.crashReporter.isEnabled()).toBe(true);
});

it('is disabled when the user opts out', async () => {
  const { store, services } = await launchOptedInSession();

  store.dispatch(settingsChanged({ crashReporting: false }));

  expect(services.crashReporter.isEnabled()).toBe(false);
});

it('tags reports with the mode, firmware and connection state', async () => {
  const { services } = await launchOptedInSession();

  expect(services.crashReporter.getTags()).toEqual({
    mode: 'startrail',
    firmware: '1.4.0',
    connectionState: 'connected',
  });
});

it('adds a breadcrumb for each state change, and none for a shot', async () => {
  const { services } = await launchOptedInSession();

  await advanceTime(1_000_000);

  expect(services.crashReporter.getBreadcrumbs()).toEqual([
    { category: 'connection', message: 'connecting' },
    { category: 'connection', message: 'connected' },
    { category: 'session', message: 'startrail armed' },
    { category: 'session', message: 'startrail running' },
    { category: 'session', message: 'startrail done' },
  ]);
});

it('reports each kind of dropped line once a minute', async () => {
  const app = await launchOptedInSession();

  await receiveText(app, `${'???\n'.repeat(100)}${'x'.repeat(5000)}\n`);
  await advanceTime(60_000);
  await receiveText(app, '???\n');

  expect(app.services.crashReporter.getErrors()).toMatchObject([
    { code: 'malformedLine' },
    { code: 'oversizedLine' },
    { code: 'malformedLine' },
  ]);
});

it('leaves the received text out of a report', async () => {
  const app = await launchOptedInSession();

  await receiveText(app, 'serial 4F2A\n');

  expect(app.services.crashReporter.getErrors().map(String)).toEqual([
    'LinkError: dropped a malformed line, length=11',
  ]);
});

it('reports a file that repeatedly fails to save once', async () => {
  const { fileSystem, services } = await launchOptedInSession();

  fileSystem.setDiskFull(true);
  await advanceTime(300_000);

  expect(services.crashReporter.getErrors()).toHaveLength(1);
});
