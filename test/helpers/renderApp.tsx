import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '@/screens/navigation/AppProviders';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { launchApp } from '@/store/launchApp';

import { createTestEnvironment, restartProcess, type TestEnvironment } from './testEnvironment';
import { advanceTime, fillFields, pressButton } from './userActions';

export interface TestApp extends TestEnvironment {
  store: AppStore;
}

// Each test starts at noon, local time. `renderRouter` is not used, because it would install new
// fake timers at a relaunch and so stop the simulator.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
});

/** Launches the real screens, store and link on fake services. */
export async function renderApp(environment = createTestEnvironment()): Promise<TestApp> {
  const store = createAppStore(environment.services);
  await store.dispatch(launchApp());
  await render(
    <AppProviders services={environment.services} store={store}>
      <ExpoRoot context={getMockContext('./src/app')} location="/" />
    </AppProviders>,
  );
  await advanceTime(100);
  return { ...environment, store };
}

/** Scans and connects to the first simulator, which leaves the Modes screen showing. */
export async function renderConnectedApp(environment?: TestEnvironment): Promise<TestApp> {
  const app = await renderApp(environment);
  await pressButton('Scan');
  await pressButton(/^Trigger 4F2A/);
  return app;
}

/** Connects, opens the mode whose tile is `title`, and types `textByLabel` into its fields. */
export async function renderModeSetup(
  title: string,
  textByLabel: Record<string, string> = {},
): Promise<TestApp> {
  const app = await renderConnectedApp();
  await pressButton(title);
  await fillFields(textByLabel);
  return app;
}

export async function renderRunningSession(
  title: string,
  textByLabel?: Record<string, string>,
): Promise<TestApp> {
  const app = await renderModeSetup(title, textByLabel);
  await pressButton('Start');
  return app;
}

/** Kills the app and launches it again on the same files and devices. */
export async function relaunchApp(app: TestApp): Promise<TestApp> {
  const environment = await act(() => restartProcess(app));
  await screen.unmount();
  return renderApp(environment);
}
