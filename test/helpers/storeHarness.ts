import { createConfig, type ModeConfig } from '@/domain/modes/modes';
import type { Session } from '@/domain/sessions/session';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { deviceSelected } from '@/store/device/deviceSlice';
import { launchApp } from '@/store/launchApp';
import { selectSessionById } from '@/store/sessions/sessionSelectors';
import { startSession } from '@/store/sessions/startSession';
import { loadHistory } from '@/store/storage/persistence';
import type { Simulator } from '@dev/simulator/simulator';

import {
  createTestEnvironment,
  restartProcess,
  type TestEnvironment,
  type TestEnvironmentOptions,
} from './testEnvironment';

/** Longer than a connect, a start or a stop takes when nothing fails. */
const SETTLE_MS = 200;

/** Shot n starts (n - 1) × 95 s after the start, and the last exposure ends at 945 s. */
export const STAR_TRAIL = createConfig('startrail', { exposureS: 90, frames: 10, gapS: 5 });

/** The real store, link and storage of one app process, without screens. Needs fake timers. */
export interface StoreHarness extends TestEnvironment {
  store: AppStore;
}

export function advanceTime(durationMs = SETTLE_MS): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function launchStore(environment = createTestEnvironment()): Promise<StoreHarness> {
  const store = createAppStore(environment.services);
  await store.dispatch(launchApp());
  await store.dispatch(loadHistory());
  return { ...environment, store };
}

/** Kills the app, leaves it closed for `downtimeMs`, launches it and lets it reconnect. */
export async function relaunchStore(app: StoreHarness, downtimeMs = 0): Promise<StoreHarness> {
  const environment = restartProcess(app);
  await advanceTime(downtimeMs);
  const relaunchedApp = await launchStore(environment);
  await advanceTime();
  return relaunchedApp;
}

export async function connectDevice({ store }: StoreHarness, { id, name }: Simulator) {
  store.dispatch(deviceSelected({ id, name }));
  await advanceTime();
}

export async function launchConnectedStore(options?: TestEnvironmentOptions) {
  const app = await launchStore(createTestEnvironment(options));
  await connectDevice(app, app.simulator);
  return app;
}

/** Taps Start and returns the session's ID without advancing the timers. */
export function dispatchStart({ store }: StoreHarness, config: ModeConfig = STAR_TRAIL): string {
  const sessionId = store.dispatch(startSession(config));
  if (sessionId === null) throw new Error(`the device is not free for mode=${config.mode}`);
  return sessionId;
}

export async function launchRunningSession(config = STAR_TRAIL, options?: TestEnvironmentOptions) {
  const app = await launchConnectedStore(options);
  const sessionId = dispatchStart(app, config);
  await advanceTime();
  return { app, sessionId };
}

export async function setInRange(simulator: Simulator, isInRange: boolean) {
  simulator.setInRange(isInRange);
  await advanceTime();
}

export function getSession({ store }: StoreHarness, sessionId: string): Session | undefined {
  return selectSessionById(store.getState(), sessionId);
}

export function getHistory({ store }: StoreHarness): Session[] {
  return store.getState().history.sessions;
}

export function getConnection({ store }: StoreHarness) {
  return store.getState().device.connection;
}

/** The `op` of each command that the device has received, oldest first. */
export function getReceivedOps(simulator: Simulator): string[] {
  return simulator.getReceivedLines().map((line) => JSON.parse(line).op);
}

export function countCommands(simulator: Simulator, op: string): number {
  return getReceivedOps(simulator).filter((receivedOp) => receivedOp === op).length;
}
